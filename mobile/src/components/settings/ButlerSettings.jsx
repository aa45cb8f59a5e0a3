import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ButlerIdEnum } from "@/api/enums";
import { ButlerAvatar } from "@/components/artwork/Butler";
import { Box } from "@/components/themed/Box";
import { Card } from "@/components/themed/Card";
import { CheckMark } from "@/components/themed/Checkbox";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useProfileSetting } from "@/hooks/useProfileSetting";

export function ButlerSettings() {
  const [selectedButlerId, setButlerId] = useProfileSetting("butlerId");
  return (
    <Card role="radiogroup" aria-label={translate("settings.butler")} style={styles.card}>
      {ButlerIdEnum.map((butlerId) => (
        <ButlerOption
          key={butlerId}
          butlerId={butlerId}
          isSelected={butlerId === selectedButlerId}
          onPress={() => setButlerId(butlerId)}
        />
      ))}
    </Card>
  );
}

function ButlerOption({ butlerId, isSelected, onPress }) {
  const avatarSize = Math.min(66, useWindowDimensions().width * 0.165);
  const name = translate(`butlers.${butlerId}.name`);

  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <Box border={isSelected ? "primary" : "surface"} style={styles.ring}>
        <ButlerAvatar
          butlerId={butlerId}
          pose={isSelected ? "happy" : "neutral"}
          size={avatarSize}
        />
        {isSelected && (
          <View style={styles.checkMark}>
            <CheckMark isChecked isRound />
          </View>
        )}
      </Box>
      <Text
        variant="labelLarge"
        color={isSelected ? "primary" : "onSurfaceVariant"}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: 8 },
  option: { flex: 1, alignItems: "center", gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: 999 },
  checkMark: { position: "absolute", right: -4, bottom: -2 },
});
