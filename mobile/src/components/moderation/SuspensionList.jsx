import { PagedList } from "@/components/lists/PagedList";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { CardSlice } from "@/components/themed/Card";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { formatTimeAgo } from "@/domain/dateText";
import { useSuspendedUsersQuery } from "@/hooks/queries/moderation";

import { ModerationButton } from "./ModerationButton";

export function SuspensionList() {
  const query = useSuspendedUsersQuery();
  const users = query.data;
  if (!users) {
    return (
      <QueryFallback
        query={query}
        offlineMessage={translate("moderation.offline")}
        hasButler={false}
      />
    );
  }
  if (users.length === 0) {
    return (
      <StateView
        icon="account-check-outline"
        hasButler={false}
        title={translate("moderation.noSuspensionsTitle")}
        message={translate("moderation.noSuspensionsMessage")}
      />
    );
  }
  return (
    <PagedList
      query={query}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === users.length - 1}>
          <SuspensionRow user={item} />
        </CardSlice>
      )}
    />
  );
}

function SuspensionRow({ user: { id, displayName: name, suspendedAt } }) {
  const subtitle = suspendedAt
    ? translate("moderation.suspendedSince", { timeAgo: formatTimeAgo(suspendedAt) })
    : translate("moderation.suspensionInherited");
  return (
    <ListRow
      leading={<InitialAvatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={
        <ModerationButton
          key={id}
          action="lift_suspension"
          target={{ targetType: "user", targetId: id }}
          name={name}
          label={translate("moderation.lift")}
          aria-label={translate("moderation.liftName", { name })}
        />
      }
    />
  );
}
