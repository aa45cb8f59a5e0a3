import { StyleSheet } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { FLOATING_SHADOW, TONES } from "@/constants/colors";

/** The bottom padding with which a list's last row scrolls clear of the floating buttons. */
export const FLOATING_BUTTON_CLEARANCE = 88;

const VARIANTS = {
  extended: { tone: "accent", textVariant: "titleMedium" },
  stacked: { tone: "accent", textVariant: "labelMedium" },
  iconOnly: { tone: "primary" },
};

/** One of a Screen's `floatingActions`. `variant` puts the label beside or below the icon. */
export function FloatingButton({ label, icon, variant = "extended", disabled, ...props }) {
  const { tone, textVariant } = VARIANTS[variant];
  const { foreground, background } = TONES[disabled ? "neutral" : tone];

  return (
    <Touchable
      label={label}
      disabled={disabled}
      background={background}
      border={disabled ? "outline" : background}
      style={[styles.button, styles[variant], !disabled && styles.raised]}
      {...props}
    >
      <Icon name={icon} size={26} color={foreground} />
      {textVariant && (
        <Text variant={textVariant} weight="bold" color={foreground} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: 20 },
  raised: { boxShadow: FLOATING_SHADOW },
  extended: { minHeight: 56, flexDirection: "row", gap: 6, paddingLeft: 16, paddingRight: 20 },
  stacked: { minWidth: 64, minHeight: 64, padding: 6 },
  iconOnly: { width: 48, height: 48, borderRadius: 16 },
});
