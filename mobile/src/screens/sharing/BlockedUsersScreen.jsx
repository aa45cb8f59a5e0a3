import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { PagedList } from "@/components/lists/PagedList";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { CardSlice } from "@/components/themed/Card";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { formatTimeAgo } from "@/domain/dateText";
import { useBlocksQuery, useSharingAction } from "@/hooks/queries/sharing";

export function BlockedUsersScreen() {
  return (
    <Screen header={<StackHeader title={translate("sharing.blocks.title")} />}>
      <BlockList />
    </Screen>
  );
}

function BlockList() {
  const query = useBlocksQuery();
  if (!query.data) {
    return <QueryFallback query={query} offlineMessage={translate("sharing.blocks.offline")} />;
  }
  if (query.data.length === 0) {
    return (
      <StateView
        pose="happy"
        icon="account-check-outline"
        title={translate("sharing.blocks.emptyTitle")}
        message={translate("sharing.blocks.emptyMessage")}
      />
    );
  }
  return (
    <PagedList
      query={query}
      keyExtractor={(block) => block.blocked.id}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === query.data.length - 1}>
          <BlockRow block={item} />
        </CardSlice>
      )}
    />
  );
}

function BlockRow({ block }) {
  const { id, displayName: name } = block.blocked;
  const { showSuccess } = useFeedback();
  const unblockUser = useSharingAction("unblockUser", {
    onSuccess: () => showSuccess(translate("sharing.blocks.unblocked", { name })),
  });
  return (
    <ListRow
      leading={<InitialAvatar name={name} />}
      title={name}
      subtitle={translate("sharing.blocks.since", { timeAgo: formatTimeAgo(block.createdAt) })}
      trailing={
        <Button
          label={translate("sharing.blocks.unblock")}
          aria-label={translate("sharing.blocks.unblockName", { name })}
          variant="tonal"
          isSmall
          isLoading={unblockUser.isPending}
          onPress={() => unblockUser.mutate(id)}
        />
      }
    />
  );
}
