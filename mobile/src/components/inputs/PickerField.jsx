import { Keyboard, StyleSheet } from "react-native";

import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";

import { FieldError } from "./FieldError";
import { FieldOutline } from "./FieldOutline";

/** Looks like a TextField, shows `text`, and opens a picker through `onPress`. */
export function PickerField({
  label,
  text,
  placeholder,
  icon,
  leading,
  trailing,
  error,
  onPress,
  style,
}) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldError message={error} style={style}>
      <Touchable
        label={translate("common.fieldValue", { label, value: text })}
        onPress={handlePress}
      >
        <FieldOutline label={label} accentColor={error ? "error" : undefined}>
          {leading}
          <Text
            variant="bodyLarge"
            color={text ? "onSurface" : "onSurfaceVariant"}
            style={styles.text}
          >
            {text || placeholder}
          </Text>
          {trailing}
          <Icon name={icon} size={20} />
        </FieldOutline>
      </Touchable>
    </FieldError>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 8 },
});
