import { format } from "date-fns";
import { useState } from "react";

import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { Badge } from "@/components/themed/Badge";
import { RowCard } from "@/components/themed/Card";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useSnackbar } from "@/contexts/SnackbarContext";
import { useRemoveMemberMutation } from "@/hooks/queries/household";

export function MemberList({ household, isDisabled }) {
  const profile = useProfile();
  const [memberToRemove, setMemberToRemove] = useState(null);

  function renderTrailing(member) {
    if (member.id === household.ownerId) {
      return <Badge icon="key-variant" label={translate("household.members.owner")} />;
    }
    return (
      profile.id === household.ownerId && (
        <TextButton
          label={translate("household.remove.action")}
          aria-label={translate("household.remove.confirm", { name: member.displayName })}
          color="error"
          disabled={isDisabled}
          onPress={() => setMemberToRemove(member)}
        />
      )
    );
  }

  return (
    <>
      <RowCard dividerInset={66}>
        {household.members.map((member) => (
          <ListRow
            key={member.id}
            leading={<InitialAvatar name={member.displayName} />}
            title={member.displayName}
            subtitle={describeMember(member, profile)}
            trailing={renderTrailing(member)}
          />
        ))}
      </RowCard>
      {memberToRemove && (
        <RemoveMemberDialog member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </>
  );
}

function RemoveMemberDialog({ member, onClose }) {
  const removeMember = useRemoveMemberMutation();
  const { showSuccess } = useSnackbar();
  const name = member.displayName;

  function handleSuccess() {
    onClose();
    showSuccess(translate("household.remove.success", { name }));
  }

  return (
    <ConfirmDialog
      icon="account-remove-outline"
      title={translate("household.remove.title", { name })}
      message={translate("household.remove.message")}
      confirmLabel={translate("household.remove.confirm", { name })}
      isLoading={removeMember.isPending}
      error={removeMember.error}
      onConfirm={() => removeMember.mutate(member.id, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}

function describeMember(member, profile) {
  if (member.id === profile.id) {
    return translate("household.members.you");
  }
  const date = format(member.joinedAt, translate("dates.dayWithYearFormat"));
  return translate("household.members.joined", { date });
}
