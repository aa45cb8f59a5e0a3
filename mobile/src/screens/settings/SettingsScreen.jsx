import { StyleSheet } from "react-native";

import { NotificationPermissionNotice } from "@/components/alerts/NotificationPermissionNotice";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { DietSettings } from "@/components/recipes/DietSettings";
import { AccountSettings } from "@/components/settings/AccountSettings";
import { AlertSettings } from "@/components/settings/AlertSettings";
import { ButlerSettings } from "@/components/settings/ButlerSettings";
import { DeleteAccountCard } from "@/components/settings/DeleteAccountCard";
import { SharingAndDisplaySettings } from "@/components/settings/SharingAndDisplaySettings";
import { OfflineNotice } from "@/components/states/OfflineState";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useIsOnline } from "@/hooks/useIsOnline";

export function SettingsScreen({ navigation }) {
  const { email } = useProfile();
  const isOnline = useIsOnline();

  return (
    <Screen header={<StackHeader title={translate("settings.title")} />}>
      <ScreenScrollView>
        {!isOnline && <OfflineNotice message={translate("settings.offline")} />}
        <GroupLabel title={translate("settings.butler")} />
        <ButlerSettings />
        <GroupLabel title={translate("settings.alerts")} />
        <NotificationPermissionNotice />
        <AlertSettings />
        <GroupLabel title={translate("settings.recipes")} />
        <DietSettings />
        <GroupLabel title={translate("settings.sharingAndDisplay")} />
        <SharingAndDisplaySettings />
        <GroupLabel title={translate("settings.account")} />
        <AccountSettings />
        <GroupLabel title={translate("settings.about")} />
        <RowCard>
          <ListRow
            icon="shield-lock-outline"
            title={translate("privacy.title")}
            onPress={() => navigation.navigate("Privacy")}
          />
          <ListRow
            icon="heart-outline"
            title={translate("credits.title")}
            onPress={() => navigation.navigate("Credits")}
          />
        </RowCard>
        <DeleteAccountCard style={styles.deleteCard} />
        {email && (
          <Text variant="bodySmall" color="onSurfaceVariant" align="center">
            {translate("settings.signedInAs", { email })}
          </Text>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deleteCard: { marginTop: 10 },
});
