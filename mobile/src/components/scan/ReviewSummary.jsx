import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { RemotePhoto } from "@/components/artwork/RemotePhoto";
import { Notice } from "@/components/themed/Notice";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";

export function ReviewSummary({ draft: { rows, photoKey, isMostlyUnsure } }) {
  const hint = useButlerLine("scanReview.hint");
  const foundCount = rows.filter((row) => row.mark !== "added").length;
  return (
    <>
      <View style={styles.summary}>
        <ButlerAvatar pose={isMostlyUnsure ? "searching" : "happy"} size={52} />
        <View style={styles.texts}>
          <Text role="heading" variant="titleLarge">
            {translate("scanReview.found", { count: foundCount })}
          </Text>
          <Text color="onSurfaceVariant">{hint}</Text>
        </View>
        <RemotePhoto
          photoKey={photoKey}
          label={translate("scanReview.photo")}
          style={styles.photo}
        />
      </View>
      {isMostlyUnsure && (
        <Notice
          icon="lightbulb-on-outline"
          title={translate("scanReview.mostlyUnsure.title")}
          message={translate("scanReview.mostlyUnsure.message")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 4 },
  texts: { flex: 1 },
  photo: { width: 52, height: 52, borderRadius: 12 },
});
