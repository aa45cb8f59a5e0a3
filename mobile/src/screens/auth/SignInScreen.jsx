import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SessionEndNotice } from "@/components/auth/SessionEndNotice";
import { SocialSignInButtons } from "@/components/auth/SocialSignInButtons";
import { WelcomeHero } from "@/components/auth/WelcomeHero";
import { FormTextField } from "@/components/inputs/TextField";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { OfflineNotice } from "@/components/states/OfflineState";
import { Button } from "@/components/themed/Button";
import { Icon } from "@/components/themed/Icon";
import { Text } from "@/components/themed/Text";
import { Touchable } from "@/components/themed/Touchable";
import { translate } from "@/constants/i18n";
import { useServices } from "@/contexts/ServicesContext";
import { getErrorMessage } from "@/domain/errorText";
import { useRequestCodeMutation } from "@/hooks/queries/auth";
import { useIsOnline } from "@/hooks/useIsOnline";

// Keeps the button below the field visible above the keyboard.
const KEYBOARD_OFFSET = 100;

export function SignInScreen({ navigation }) {
  const { SignInFooter } = useServices();
  const isOnline = useIsOnline();
  const requestCode = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: "" } });

  const submitEmail = handleSubmit((values) => {
    const email = values.email.trim();
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate("CodeEntry", { email }),
      onError(error) {
        const message = error.fields?.email
          ? translate("signIn.emailInvalid")
          : getErrorMessage(error);
        setError("email", { message });
      },
    });
  });

  return (
    <Screen background="surface" isFullBleed>
      <ScreenScrollView bottomOffset={KEYBOARD_OFFSET} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.form}>
          <Text role="heading" variant="displaySmall" align="center">
            {translate("common.appName")}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant" align="center">
            {translate("signIn.tagline")}
          </Text>
          <SessionEndNotice />
          {!isOnline && <OfflineNotice message={translate("signIn.offline")} />}
          <FormTextField
            control={control}
            name="email"
            rules={{ required: translate("signIn.emailInvalid") }}
            label={translate("signIn.email")}
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submitEmail}
          />
          <Button
            label={translate("signIn.sendCode")}
            disabled={!isOnline}
            isLoading={requestCode.isPending}
            onPress={submitEmail}
          />
          <SocialSignInButtons />
          <PrivacyLink onPress={() => navigation.navigate("Privacy")} />
          {SignInFooter && <SignInFooter />}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function PrivacyLink({ onPress }) {
  const text = translate("signIn.privacy");
  return (
    <Touchable role="link" label={text} onPress={onPress} style={styles.privacyNote}>
      <Icon name="lock-outline" size={16} />
      <Text variant="bodySmall" color="onSurfaceVariant" style={styles.privacyText}>
        {text}
      </Text>
      <Icon name="chevron-right" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24, paddingHorizontal: 0, paddingTop: 0 },
  form: { flexGrow: 1, gap: 12, paddingHorizontal: 24 },
  privacyNote: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 48,
    marginTop: "auto",
  },
  privacyText: { flexShrink: 1 },
});
