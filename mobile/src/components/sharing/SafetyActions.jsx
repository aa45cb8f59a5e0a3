import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ReportSheet } from "@/components/moderation/ReportSheet";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ActionButton } from "./ActionButton";

/** Reports `reportTarget`, the `target` of a ReportSheet, or blocks `neighbour`. */
export function SafetyActions({ neighbour, reportTarget, onBlocked }) {
  const isOnline = useIsOnline();
  const [isReporting, setIsReporting] = useState(false);
  return (
    <View style={styles.actions}>
      <TextButton
        label={translate("report.open")}
        icon="flag-outline"
        color="onSurfaceVariant"
        disabled={!isOnline}
        onPress={() => setIsReporting(true)}
      />
      <ActionButton
        action="blockUser"
        targetId={neighbour.id}
        name={neighbour.displayName}
        component={TextButton}
        icon="cancel"
        color="onSurfaceVariant"
        onDone={onBlocked}
      />
      {isReporting && <ReportSheet target={reportTarget} onClose={() => setIsReporting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", justifyContent: "flex-end", gap: 14 },
});
