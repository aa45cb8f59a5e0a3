import { StyleSheet, View } from "react-native";

import { ButlerScene } from "@/components/artwork/ButlerScene";
import { Screen } from "@/components/layout/Screen";
import { NotificationExample } from "@/components/onboarding/NotificationExample";
import { StepHeader } from "@/components/onboarding/StepHeader";
import { DoubleTapGuard } from "@/components/overlays/DoubleTapGuard";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { formatHour } from "@/domain/dateText";
import { useNotificationPermission } from "@/hooks/notifications/useNotificationPermission";
import { useUpdateProfileMutation } from "@/hooks/queries/profile";

export function AllowNotificationsScreen({ route }) {
  const { butlerId, leadDays } = route.params;
  const { requestPermission } = useNotificationPermission();
  const time = formatHour(useProfile().alertHour);
  const updateProfile = useUpdateProfileMutation();

  function finishOnboarding() {
    updateProfile.mutate({ butlerId, leadDays, onboarded: true });
  }

  const buttons = (
    <View style={styles.buttons}>
      <ErrorNotice error={updateProfile.error} />
      <Button
        label={translate("onboarding.allow")}
        icon="bell-ring-outline"
        isLoading={updateProfile.isPending}
        onPress={() => requestPermission(undefined, { onSettled: finishOnboarding })}
      />
      <Button
        label={translate("onboarding.notNow")}
        variant="text"
        disabled={updateProfile.isPending}
        onPress={finishOnboarding}
      />
      <DoubleTapGuard />
    </View>
  );

  return (
    <Screen
      background="surface"
      header={<StepHeader step={2} />}
      footer={buttons}
      hasFooterDivider={false}
    >
      <StateView
        illustration={
          <>
            <ButlerScene butlerId={butlerId} pose="happy" />
            <View style={styles.example}>
              <NotificationExample time={time} />
            </View>
          </>
        }
        title={translate("onboarding.notificationsTitle")}
        message={translate("onboarding.notificationsMessage", { time })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  example: { alignSelf: "stretch", marginBottom: 16 },
  buttons: { gap: 6, marginHorizontal: 8 },
});
