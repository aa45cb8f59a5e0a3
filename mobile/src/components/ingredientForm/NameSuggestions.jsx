import { useMemo } from "react";
import { StyleSheet } from "react-native";

import { FoodPicture } from "@/components/artwork/Artwork";
import { ChipRow } from "@/components/themed/Chip";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { suggestNames } from "@/domain/nameSuggestions";
import { getPictureName } from "@/domain/pictures";
import { useEntryHistory } from "@/hooks/sync/useEntryHistory";
import { useFontScale } from "@/hooks/useFontScale";

const MAX_NAME_WIDTH = 200;

/** `onSelect` receives the whole of `text` with its last name completed. */
export function NameSuggestions({ text, margin, onSelect }) {
  const { entries } = useEntryHistory();
  const suggestions = useMemo(() => suggestNames(text, entries), [text, entries]);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ChipRow margin={margin}>
      {suggestions.map((suggestion, index) => (
        <Touchable
          key={suggestion.name}
          label={translate("ingredientForm.suggestion", { name: suggestion.name })}
          hitSlop={4}
          background={index === 0 && suggestion.query ? "primaryContainer" : "surfaceVariant"}
          onPress={() => onSelect(suggestion.completedText)}
          style={styles.chip}
        >
          <FoodPicture name={getPictureName(suggestion)} size={24} />
          <HighlightedName name={suggestion.name} query={suggestion.query} />
        </Touchable>
      ))}
    </ChipRow>
  );
}

function HighlightedName({ name, query }) {
  const maxWidth = MAX_NAME_WIDTH * useFontScale();
  const matchIndex = name.toLowerCase().indexOf(query.toLowerCase());
  const [start, end] = matchIndex < 0 ? [0, 0] : [matchIndex, matchIndex + query.length];
  return (
    <Text weight="medium" numberOfLines={1} style={{ maxWidth }}>
      {name.slice(0, start)}
      <Text weight="extraBold">{name.slice(start, end)}</Text>
      {name.slice(end)}
    </Text>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 40,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 8,
    paddingRight: 12,
    borderRadius: 12,
  },
});
