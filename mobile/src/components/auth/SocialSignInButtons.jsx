import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ErrorNotice } from "@/components/states/ErrorNotice";
import { Divider } from "@/components/themed/Divider";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { useProvidersQuery, useSocialSignInMutation } from "@/hooks/queries/auth";
import { useIsOnline } from "@/hooks/useIsOnline";

/** Shows a button for each provider that both the server and this device support. */
export function SocialSignInButtons() {
  const navigation = useNavigation();
  const { isProviderAvailable, ProviderButton } = useServices().socialSignIn;
  const providers = useProvidersQuery().data?.filter(isProviderAvailable) ?? [];
  const signIn = useSocialSignInMutation({
    onCodeRequired: (params) => navigation.navigate("CodeEntry", params),
  });
  const isDisabled = !useIsOnline() || signIn.isPending;
  if (providers.length === 0) {
    return null;
  }

  return (
    <View aria-disabled={isDisabled} style={[styles.buttons, isDisabled && styles.disabledButtons]}>
      <View style={styles.separator}>
        <Divider style={styles.line} />
        <Text color="onSurfaceVariant">{translate("signIn.or")}</Text>
        <Divider style={styles.line} />
      </View>
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          label={translate(`signIn.providers.${provider}`)}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <ErrorNotice error={signIn.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  // Apple's native button has no disabled state.
  disabledButtons: { opacity: 0.4, pointerEvents: "none" },
  separator: { flexDirection: "row", alignItems: "center", gap: 12, marginVertical: 4 },
  line: { flex: 1 },
});
