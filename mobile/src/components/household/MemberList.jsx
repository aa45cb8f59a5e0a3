import { format } from "date-fns/format";
import { useState } from "react";

import { Badge } from "@/components/themed/Badge";
import { RowCard } from "@/components/themed/Card";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";

import { RemoveMemberSheet } from "./DepartureSheets";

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
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </>
  );
}

function describeMember(member, profile) {
  if (member.id === profile.id) {
    return translate("household.members.you");
  }
  const date = format(member.joinedAt, translate("dates.dayWithYearFormat"));
  return translate("household.members.joined", { date });
}
