import clamp from "lodash/clamp";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ButlerIdEnum } from "@/api/enums";
import { Butler, BUTLER_BACKGROUNDS } from "@/components/artwork/Butler";
import { CheckMark } from "@/components/themed/Checkbox";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";

// The two rows of butlers shrink on a short screen, so that the lead time below them shows.
const OTHER_CONTENT_HEIGHT = 520;

export function ButlerGrid({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={translate("onboarding.butlerTitle")} style={styles.grid}>
      {ButlerIdEnum.map((butlerId) => (
        <ButlerCard
          key={butlerId}
          butlerId={butlerId}
          isSelected={butlerId === value}
          onPress={() => onChange(butlerId)}
        />
      ))}
    </View>
  );
}

function ButlerCard({ butlerId, isSelected, onPress }) {
  const { name, character } = translate(`butlers.${butlerId}`);
  const background = BUTLER_BACKGROUNDS[butlerId];
  const butlerSize = clamp((useWindowDimensions().height - OTHER_CONTENT_HEIGHT) / 2, 56, 124);

  return (
    <Touchable
      role="radio"
      label={`${name}, ${character}`}
      aria-checked={isSelected}
      background={background}
      border={isSelected ? "primary" : background}
      onPress={onPress}
      style={styles.card}
    >
      <Butler butlerId={butlerId} pose={isSelected ? "happy" : "neutral"} size={butlerSize} />
      <Text variant="titleLarge">{name}</Text>
      <Text variant="bodySmall" color="onSurfaceVariant" align="center">
        {character}
      </Text>
      {isSelected && (
        <View style={styles.checkMark}>
          <CheckMark isChecked isRound />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  card: {
    flexGrow: 1,
    flexBasis: "40%",
    alignItems: "center",
    paddingTop: 6,
    paddingBottom: 10,
    borderWidth: 2,
    borderRadius: 20,
  },
  checkMark: { position: "absolute", top: 10, left: 10 },
});
