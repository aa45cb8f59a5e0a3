import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { ButlerGrid } from "@/components/onboarding/ButlerGrid";
import { StepHeader } from "@/components/onboarding/StepHeader";
import { LeadTimeStepper } from "@/components/settings/LeadTimeStepper";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { ListRow } from "@/components/themed/ListRow";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";

export function ChooseButlerScreen({ navigation }) {
  const profile = useProfile();
  const [butlerId, setButlerId] = useState(profile.butlerId);
  const [leadDays, setLeadDays] = useState(profile.leadDays);

  const continueButton = (
    <Button
      label={translate("onboarding.continueWith", { name: translate(`butlers.${butlerId}.name`) })}
      onPress={() => navigation.navigate("AllowNotifications", { butlerId, leadDays })}
      style={styles.continueButton}
    />
  );

  return (
    <Screen
      background="surface"
      header={<StepHeader step={1} />}
      footer={continueButton}
      hasFooterDivider={false}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View>
          <Text role="heading" variant="headlineMedium">
            {translate("onboarding.butlerTitle")}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {translate("onboarding.butlerSubtitle")}
          </Text>
        </View>
        <ButlerGrid value={butlerId} onChange={setButlerId} />
        <Text role="heading" variant="titleLarge" style={styles.leadTimeTitle}>
          {translate("onboarding.leadTimeTitle")}
        </Text>
        <Box background="background" style={styles.leadTime}>
          <ListRow
            title={translate("onboarding.alertMe")}
            subtitle={translate("onboarding.beforeDue")}
            trailing={<LeadTimeStepper leadDays={leadDays} onChange={setLeadDays} />}
          />
        </Box>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: 24 },
  leadTimeTitle: { marginTop: 8 },
  leadTime: { paddingVertical: 4, borderRadius: 16 },
  continueButton: { marginHorizontal: 8 },
});
