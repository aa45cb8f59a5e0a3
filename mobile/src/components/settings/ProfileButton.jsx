import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { RowCard } from "@/components/themed/Card";
import { IconButton } from "@/components/themed/IconButton";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { formatList, translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useHistorySummaryQuery } from "@/hooks/queries/history";
import { useHouseholdQuery } from "@/hooks/queries/household";
import { useCasesQuery } from "@/hooks/queries/moderation";

export function ProfileButton() {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        isOutlined
        icon="account-outline"
        label={translate("profileMenu.open")}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && <ProfileMenu onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

function ProfileMenu({ onClose }) {
  const navigation = useNavigation();
  const { displayName, email, role } = useProfile();
  const historyHint = useHistoryHint();
  const householdHint = useHouseholdHint();

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      title={displayName}
      subtitle={email}
      leading={<InitialAvatar name={displayName} size={56} />}
      onClose={onClose}
    >
      <RowCard>
        <ListRow
          icon="chart-bar"
          title={translate("profileMenu.history")}
          subtitle={historyHint}
          onPress={() => openScreen("History")}
        />
        <ListRow
          icon="home-heart"
          title={translate("profileMenu.household")}
          subtitle={householdHint}
          onPress={() => openScreen("Household")}
        />
        <ListRow
          icon="cog-outline"
          title={translate("settings.title")}
          subtitle={translate("profileMenu.settingsHint")}
          onPress={() => openScreen("Settings")}
        />
        {role === "moderator" && <ModerationRow onPress={() => openScreen("Moderation")} />}
      </RowCard>
    </Sheet>
  );
}

function ModerationRow({ onPress }) {
  const count = useCasesQuery("all").data?.counts.all ?? 0;
  return (
    <ListRow
      icon="shield-account-outline"
      title={translate("profileMenu.moderation")}
      subtitle={translate("profileMenu.moderationHint", { count })}
      onPress={onPress}
    />
  );
}

function useHistoryHint() {
  const percent = useHistorySummaryQuery().data?.savedPercent;
  return translate(percent ? "profileMenu.savedPercent" : "profileMenu.historyHint", { percent });
}

function useHouseholdHint() {
  const userId = useProfile().id;
  const members = useHouseholdQuery().data?.members ?? [];
  const otherNames = members
    .filter(({ id }) => id !== userId)
    .map(({ displayName }) => displayName);
  if (otherNames.length === 0) {
    return translate("profileMenu.householdHint");
  }
  return formatList([translate("profileMenu.you"), ...otherNames]);
}
