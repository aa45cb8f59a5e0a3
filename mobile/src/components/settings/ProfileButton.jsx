import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { Sheet } from "@/components/overlays/Sheet";
import { RowCard } from "@/components/themed/Card";
import { IconButton } from "@/components/themed/IconButton";
import { InitialAvatar } from "@/components/themed/InitialAvatar";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";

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
          subtitle={translate("profileMenu.historyHint")}
          onPress={() => openScreen("History")}
        />
        <ListRow
          icon="home-heart"
          title={translate("profileMenu.household")}
          subtitle={translate("profileMenu.householdHint")}
          onPress={() => openScreen("Household")}
        />
        <ListRow
          icon="cog-outline"
          title={translate("settings.title")}
          subtitle={translate("profileMenu.settingsHint")}
          onPress={() => openScreen("Settings")}
        />
        {role === "moderator" && (
          <ListRow
            icon="shield-account-outline"
            title={translate("profileMenu.moderation")}
            subtitle={translate("profileMenu.moderationHint")}
            onPress={() => openScreen("Moderation")}
          />
        )}
      </RowCard>
    </Sheet>
  );
}
