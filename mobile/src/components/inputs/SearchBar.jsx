import { StyleSheet } from "react-native";

import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";
import { IconButton } from "@/components/themed/IconButton";
import { translate } from "@/constants/i18n";

import { BareInput } from "./BareInput";

export function SearchBar({ label, icon = "magnify", value, onChangeText, ...props }) {
  return (
    <Box background="surfaceVariant" style={styles.bar}>
      <Icon name={icon} />
      <BareInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, props.multiline && styles.multilineInput]}
        {...props}
      />
      {value !== "" && (
        <IconButton
          label={translate("common.clear")}
          icon="close-circle"
          color="onSurfaceVariant"
          onPress={() => onChangeText("")}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: 8, paddingLeft: 14, borderRadius: 14 },
  input: { flex: 1, minHeight: 48 },
  multilineInput: { maxHeight: 120, paddingTop: 14, paddingBottom: 14 },
});
