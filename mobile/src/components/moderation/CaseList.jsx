import { ScreenScrollView } from "@/components/layout/Screen";
import { QueryFallback } from "@/components/states/QueryFallback";
import { QueryRefreshControl } from "@/components/states/QueryRefreshControl";
import { StateView } from "@/components/states/StateView";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useCasesQuery } from "@/hooks/queries/moderation";

import { CaseCard } from "./CaseCard";

export function CaseList({ filter }) {
  const query = useCasesQuery(filter);
  if (!query.data) {
    return (
      <QueryFallback
        query={query}
        offlineMessage={translate("moderation.offline")}
        hasButler={false}
      />
    );
  }

  const { cases, counts } = query.data;
  if (cases.length === 0) {
    return (
      <StateView
        icon="shield-check-outline"
        hasButler={false}
        title={translate("moderation.emptyTitle")}
        message={translate("moderation.emptyMessage")}
      />
    );
  }
  return (
    <ScreenScrollView refreshControl={<QueryRefreshControl query={query} />}>
      {cases.map((reportCase) => (
        <CaseCard key={`${reportCase.targetType}:${reportCase.targetId}`} reportCase={reportCase} />
      ))}
      {cases.length < counts[filter] && (
        <Text color="onSurfaceVariant" align="center">
          {translate("moderation.moreCases")}
        </Text>
      )}
    </ScreenScrollView>
  );
}
