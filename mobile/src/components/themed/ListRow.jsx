import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { LARGE_FONT_SCALE } from "@/constants/typography";
import { useFontScale } from "@/hooks/useFontScale";

import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/**
 * A row of a RowCard. It starts with an `icon` tile or any `leading` element, and ends with a
 * `value` and any `trailing` element. With `onPress`, `trailing` defaults to a chevron.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  isDestructive,
  isLoading,
  onPress,
  trailing = onPress && !isDestructive && <Icon name="chevron-right" />,
  ...props
}) {
  const isTextLarge = useFontScale() > LARGE_FONT_SCALE;
  const rowStyle = [styles.row, isTextLarge && styles.wrappingRow];
  const valueText = Boolean(value) && (
    <Text color="onSurfaceVariant" numberOfLines={1}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? "error" : "primary"} />}
      {leading}
      <View style={isTextLarge ? styles.wideTexts : styles.texts}>
        <Text variant="titleMedium" color={isDestructive ? "error" : "onSurface"} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText && (
        <View style={[styles.value, trailing && styles.valueBeforeTrailing]}>{valueText}</View>
      )}
      {isLoading ? <ActivityIndicator size={20} /> : trailing}
    </>
  );

  if (!onPress) {
    return <View style={rowStyle}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(", ")}
      disabled={isLoading}
      onPress={onPress}
      style={rowStyle}
      {...props}
    >
      {content}
    </Touchable>
  );
}

/** A read-only "label … value" row of a detail screen. */
export function FactRow({ icon, label, value }) {
  return (
    <View accessible style={[styles.row, styles.factRow]}>
      <Icon name={icon} size={20} />
      <Text color="onSurfaceVariant">{label}</Text>
      <Text variant="labelLarge" align="right" style={styles.texts}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
  },
  wrappingRow: { flexWrap: "wrap", alignContent: "center", justifyContent: "flex-end" },
  factRow: { minHeight: 46 },
  texts: { flex: 1 },
  wideTexts: { flexGrow: 1, flexBasis: 164 },
  value: { maxWidth: "40%" },
  valueBeforeTrailing: { marginRight: -8 },
});
