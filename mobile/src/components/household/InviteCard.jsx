import { StyleSheet, View } from "react-native";

import { DisplayNameSheet } from "@/components/settings/DisplayNameSheet";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { Card } from "@/components/themed/Card";
import { IconButton } from "@/components/themed/IconButton";
import { Notice } from "@/components/themed/Notice";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useServices } from "@/contexts/ServicesContext";
import { useToday } from "@/contexts/TodayContext";
import { formatDayAndTime } from "@/domain/dateText";
import { useCreateInviteMutation, useRevokeInviteMutation } from "@/hooks/queries/household";
import { useDisplayNameGuard } from "@/hooks/sharing/useDisplayNameGuard";

export function InviteCard({ household: { members, maxMemberCount, invite }, isDisabled }) {
  if (members.length >= maxMemberCount) {
    return (
      <Notice
        tone="neutral"
        icon="account-group-outline"
        message={translate("household.invite.full", { maxMemberCount })}
      />
    );
  }
  return (
    <Card style={styles.card}>
      {invite ? (
        <InviteDetails invite={invite} isDisabled={isDisabled} />
      ) : (
        <InvitePrompt isDisabled={isDisabled} />
      )}
    </Card>
  );
}

function InvitePrompt({ isDisabled }) {
  const createInvite = useCreateInviteMutation();
  const { showError } = useFeedback();
  const { runWithDisplayName, nameSheetProps } = useDisplayNameGuard();
  const requestCode = () => createInvite.mutate(undefined, { onError: showError });
  return (
    <>
      <Text color="onSurfaceVariant">{translate("household.invite.hint")}</Text>
      <Button
        label={translate("household.invite.create")}
        icon="account-plus-outline"
        disabled={isDisabled}
        isLoading={createInvite.isPending}
        onPress={() => runWithDisplayName(requestCode)}
      />
      {nameSheetProps && <DisplayNameSheet {...nameSheetProps} />}
    </>
  );
}

function InviteDetails({ invite: { code, expiresAt }, isDisabled }) {
  const { system } = useServices();
  const { showSuccess, showError } = useFeedback();
  const revokeInvite = useRevokeInviteMutation();
  const expiryText = formatDayAndTime(expiresAt, useToday());

  async function copyCode() {
    await system.copyText(code);
    showSuccess(translate("household.invite.copied"));
  }

  async function revokeCode() {
    await revokeInvite.mutateAsync();
    showSuccess(translate("household.invite.revoked"));
  }

  return (
    <>
      <Box background="background" style={styles.codeBox}>
        <Text
          selectable
          variant="headlineSmall"
          aria-label={translate("household.invite.codeLabel", { code: [...code].join(" ") })}
          style={styles.code}
        >
          {code}
        </Text>
        <IconButton
          label={translate("household.invite.copy")}
          icon="content-copy"
          color="primary"
          onPress={() => copyCode().catch(showError)}
        />
      </Box>
      <Button
        label={translate("household.invite.share")}
        icon="share-variant-outline"
        onPress={() => system.shareText(translate("household.invite.shareMessage", { code }))}
      />
      <View style={styles.footer}>
        <Text variant="bodySmall" color="onSurfaceVariant" style={styles.expiry}>
          {translate("household.invite.expiry", { time: expiryText })}
        </Text>
        <TextButton
          label={translate("household.invite.revoke")}
          color="error"
          disabled={isDisabled || revokeInvite.isPending}
          onPress={() => revokeCode().catch(showError)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  codeBox: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 16,
    paddingRight: 6,
    borderRadius: 16,
  },
  code: { flex: 1, letterSpacing: 3 },
  footer: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 2 },
  expiry: { flex: 1 },
});
