import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
import { Card } from "@/components/themed/Card";
import { IconButton } from "@/components/themed/IconButton";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { Text } from "@/components/themed/Text";
import { joinDetails, translate } from "@/constants/i18n";
import { formatTimeAgo } from "@/domain/dateText";
import { getRequestStatus } from "@/domain/listings";
import { useSharingAction } from "@/hooks/queries/sharing";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ActionButton } from "./ActionButton";
import { ButtonRow } from "./ButtonRow";
import { ChatButton } from "./ChatButton";
import { SafetyActions } from "./SafetyActions";

/** One request, as the sharer of `listing` sees it. */
export function RequestCard({ request, listing }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { receiver, message } = request;
  const status = getRequestStatus(request, listing);
  const statusText = status !== "pending" && translate(`sharing.status.${status}`);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <InitialAvatar name={receiver.displayName} />
        <View style={styles.texts}>
          <Text variant="titleMedium">{receiver.displayName}</Text>
          <Text variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(statusText, formatTimeAgo(request.createdAt))}
          </Text>
        </View>
        <IconButton
          label={translate("sharing.detail.moreOptions", { name: receiver.displayName })}
          aria-expanded={isExpanded}
          icon="dots-horizontal"
          color="onSurfaceVariant"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && (
        <SafetyActions
          neighbour={receiver}
          reportTarget={{ targetType: "user", requestId: request.id }}
        />
      )}
      {request.state === "pending" && (
        <>
          {message !== "" && <Text>{message}</Text>}
          <AnswerButtons request={request} canAccept={listing.state === "open"} />
        </>
      )}
      {request.acceptedAt && <ChatButton request={request} variant="tonal" isSmall />}
    </Card>
  );
}

function AnswerButtons({ request, canAccept }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const acceptRequest = useSharingAction("acceptRequest", {
    onSuccess() {
      if (navigation.isFocused()) {
        navigation.navigate("Chat", { requestId: request.id });
      }
    },
  });
  return (
    <ButtonRow>
      <ActionButton
        action="declineRequest"
        targetId={request.id}
        name={request.receiver.displayName}
        variant="neutral"
        isSmall
      />
      <Button
        label={translate("sharing.detail.accept")}
        icon="check"
        isSmall
        disabled={!canAccept || !isOnline}
        isLoading={acceptRequest.isPending}
        onPress={() => acceptRequest.mutate(request.id)}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: 12 },
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginRight: -8 },
  texts: { flex: 1 },
});
