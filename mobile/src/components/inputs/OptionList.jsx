import { StyleSheet, View } from "react-native";

import { Divider } from "@/components/themed/Divider";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";

/** Radio rows for `options`: `{ value, label, leading? }`. */
export function OptionList({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <View key={option.value}>
          {index > 0 && <Divider inset={option.leading ? 36 : 0} />}
          <OptionRow
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );
}

function OptionRow({ option, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {option.leading}
      <Text variant="bodyLarge" weight={isSelected ? "bold" : "medium"} style={styles.label}>
        {option.label}
      </Text>
      <Icon
        name={isSelected ? "radiobox-marked" : "radiobox-blank"}
        size={26}
        color={isSelected ? "primary" : "outline"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12 },
  label: { flex: 1 },
});
