import { StyleSheet } from "react-native";

import { Notice } from "@/components/themed/Notice";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";

export function RetryNotice({ error, onRetry }) {
  return (
    <Notice tone="error" icon="alert-circle-outline" message={getErrorMessage(error)}>
      <TextButton
        label={translate("common.tryAgain")}
        icon="refresh"
        color="error"
        onPress={() => onRetry()}
        style={styles.retryButton}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: "flex-start" },
});
