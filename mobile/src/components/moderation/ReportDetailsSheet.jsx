import { StyleSheet, View } from "react-native";

import { RemotePhoto } from "@/components/artwork/RemotePhoto";
import { Sheet } from "@/components/overlays/Sheet";
import { Badge } from "@/components/themed/Badge";
import { Box } from "@/components/themed/Box";
import { Card } from "@/components/themed/Card";
import { Text } from "@/components/themed/Text";
import { joinDetails, translate } from "@/constants/i18n";
import { formatTimeAgo } from "@/domain/dateText";

import { Quote } from "./Quote";

export function ReportDetailsSheet({ reports, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {reports.map((report) => (
        <ReportDetails key={report.id} report={report} />
      ))}
    </Sheet>
  );
}

function ReportDetails({ report }) {
  const { listing, messages } = report.snapshot;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Badge
          label={translate(`moderation.reasons.${report.reason}`)}
          icon="flag"
          tone="warning"
        />
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatTimeAgo(report.createdAt)}
        </Text>
      </View>
      <Quote text={report.comment} />
      <Text variant="labelMedium" color="onSurfaceVariant">
        {translate("moderation.reportedListing")}
      </Text>
      <Text>{joinDetails(listing.title, listing.quantityText, listing.description)}</Text>
      {report.photoKey && (
        <RemotePhoto photoKey={report.photoKey} label={listing.title} style={styles.photo} />
      )}
      {messages.length > 0 && (
        <Text variant="labelMedium" color="onSurfaceVariant">
          {translate("moderation.reportedChat")}
        </Text>
      )}
      {messages.map((message, index) => (
        <ReportedMessage key={index} message={message} />
      ))}
    </Card>
  );
}

function ReportedMessage({ message: { senderName: name, isFromSubject, body } }) {
  return (
    <Box background={isFromSubject ? "warningContainer" : "background"} style={styles.message}>
      <Text variant="labelMedium" color={isFromSubject ? "warning" : "onSurfaceVariant"}>
        {isFromSubject ? translate("moderation.reportedName", { name }) : name}
      </Text>
      <Text>{body}</Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  message: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: 12 },
  photo: { aspectRatio: 1, borderRadius: 12 },
});
