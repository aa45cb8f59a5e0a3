import { PagedList } from "@/components/lists/PagedList";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { CardSlice } from "@/components/themed/Card";
import { IconTile } from "@/components/themed/IconTile";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { useModerationActionMutation, useSuspendedUsersQuery } from "@/hooks/queries/moderation";

export function SuspensionList() {
  const query = useSuspendedUsersQuery();
  const { mutate: applyAction } = useModerationActionMutation();
  const users = query.data;
  if (!users) {
    return <QueryFallback query={query} offlineMessage={translate("moderation.offline")} />;
  }
  if (users.length === 0) {
    return (
      <StateView
        illustration={<IconTile icon="account-check-outline" tone="success" size={96} />}
        title={translate("moderation.noSuspensionsTitle")}
        message={translate("moderation.noSuspensionsMessage")}
      />
    );
  }

  function renderUser({ item: user, index }) {
    const liftSuspension = () =>
      applyAction({ action: "lift_suspension", targetType: "user", targetId: user.id });
    return (
      <CardSlice isFirst={index === 0} isLast={index === users.length - 1}>
        <ListRow
          leading={<InitialAvatar name={user.displayName} />}
          title={user.displayName}
          trailing={
            <TextButton
              label={translate("moderation.actions.lift_suspension")}
              onPress={liftSuspension}
            />
          }
        />
      </CardSlice>
    );
  }

  return <PagedList query={query} renderItem={renderUser} />;
}
