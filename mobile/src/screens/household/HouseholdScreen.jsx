import { HouseholdHero } from "@/components/household/HouseholdHero";
import { HouseholdPlaceholder } from "@/components/household/HouseholdPlaceholder";
import { InviteCard } from "@/components/household/InviteCard";
import { MemberList } from "@/components/household/MemberList";
import { MembershipActions } from "@/components/household/MembershipActions";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { OfflineNotice } from "@/components/states/OfflineState";
import { QueryFallback } from "@/components/states/QueryFallback";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { translate } from "@/constants/i18n";
import { useHouseholdQuery } from "@/hooks/queries/household";
import { useIsOnline } from "@/hooks/useIsOnline";

export function HouseholdScreen() {
  const householdQuery = useHouseholdQuery();
  const household = householdQuery.data;
  const isOnline = useIsOnline();

  return (
    <Screen header={<StackHeader title={translate("household.title")} />}>
      {household ? (
        <ScreenScrollView>
          {!isOnline && <OfflineNotice message={translate("household.offline")} />}
          <HouseholdHero members={household.members} />
          <GroupLabel title={translate("household.members.title")} />
          <MemberList household={household} isDisabled={!isOnline} />
          <GroupLabel title={translate("household.invite.title")} />
          <InviteCard household={household} isDisabled={!isOnline} />
          <MembershipActions household={household} />
        </ScreenScrollView>
      ) : (
        <QueryFallback
          query={householdQuery}
          offlineMessage={translate("household.offline")}
          placeholder={<HouseholdPlaceholder />}
        />
      )}
    </Screen>
  );
}
