import countBy from "lodash/countBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FoodTile } from "@/components/artwork/FoodTile";
import { Badge } from "@/components/themed/Badge";
import { Card } from "@/components/themed/Card";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { joinDetails, translate } from "@/constants/i18n";
import { formatTimeAgo } from "@/domain/dateText";

import { ModerationButton } from "./ModerationButton";
import { Quote } from "./Quote";
import { ReportDetailsSheet } from "./ReportDetailsSheet";

const TARGET_ACTIONS = {
  listing: ["hide_listing", "suspend_user", "dismiss"],
  user: ["suspend_user", "dismiss"],
};

export function CaseCard({ reportCase }) {
  const { targetType, subject, isHidden, reports } = reportCase;
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const closeDetails = () => setAreDetailsOpen(false);
  const { snapshot, photoKey, comment, createdAt } = reports.at(-1);
  const isListing = targetType === "listing";
  const title = isListing ? snapshot.listing.title : subject.displayName;
  const kind = isListing
    ? translate("moderation.listingBy", { name: subject.displayName })
    : translate("moderation.user");

  return (
    <Card style={styles.card}>
      <ListRow
        label={translate("moderation.openCase", { title })}
        leading={
          isListing ? (
            <FoodTile food={snapshot.listing} photoKey={photoKey} size={44} />
          ) : (
            <InitialAvatar name={title} size={44} />
          )
        }
        title={title}
        subtitle={joinDetails(kind, formatTimeAgo(createdAt))}
        onPress={() => setAreDetailsOpen(true)}
      />
      <View style={styles.body}>
        <View style={styles.badges}>
          <ReasonBadges reports={reports} tone={isHidden ? "error" : "warning"} />
          {isHidden && (
            <Badge
              label={translate("moderation.hiddenAutomatically")}
              icon="eye-off-outline"
              tone="neutral"
            />
          )}
        </View>
        <Quote text={isListing ? snapshot.listing.description : comment} />
        <CaseActions reportCase={reportCase} />
      </View>
      {areDetailsOpen && (
        <ReportDetailsSheet
          title={title}
          subtitle={kind}
          reports={reports}
          // The sheet would cover the snackbar that shows the result.
          footer={<CaseActions reportCase={reportCase} onConfirmed={closeDetails} />}
          onClose={closeDetails}
        />
      )}
    </Card>
  );
}

function CaseActions({ reportCase: { targetType, targetId, subject }, onConfirmed }) {
  return (
    <View style={styles.buttons}>
      {TARGET_ACTIONS[targetType].map((action) => (
        <ModerationButton
          key={action}
          action={action}
          target={{ targetType, targetId }}
          name={subject.displayName}
          onConfirmed={onConfirmed}
          style={styles.button}
        />
      ))}
    </View>
  );
}

function ReasonBadges({ reports, tone }) {
  return Object.entries(countBy(reports, "reason")).map(([reason, count]) => {
    const label = joinDetails(
      translate(`moderation.reasons.${reason}`),
      translate("moderation.reportCount", { count }),
    );
    return <Badge key={reason} label={label} icon="flag" tone={tone} />;
  });
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingTop: 6 },
  body: { gap: 10, paddingHorizontal: 14, paddingTop: 2 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
});
