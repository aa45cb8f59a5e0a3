import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { CodeInput } from "@/components/auth/CodeInput";
import { ResendCodeButton } from "@/components/auth/ResendCodeButton";
import { Screen, ScreenScrollView } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { OfflineNotice } from "@/components/states/OfflineState";
import { Button } from "@/components/themed/Button";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { translate } from "@/constants/i18n";
import { getErrorMessage } from "@/domain/errorText";
import { CODE_LENGTH } from "@/domain/signInCode";
import { useVerifyCodeMutation } from "@/hooks/queries/auth";
import { useIsOnline } from "@/hooks/useIsOnline";

export function CodeEntryScreen({ navigation, route }) {
  const { email } = route.params;
  const isOnline = useIsOnline();
  const verifyCode = useVerifyCodeMutation(route.params);
  const [code, setCode] = useState("");

  function handleCodeChange(newCode) {
    if (newCode === code) {
      return;
    }
    setCode(newCode);
    verifyCode.reset();
    if (newCode.length === CODE_LENGTH) {
      verifyCode.mutate(newCode);
    }
  }

  const submitButton = (
    <Button
      label={translate("codeEntry.submit")}
      disabled={code.length < CODE_LENGTH || !isOnline}
      isLoading={verifyCode.isPending}
      onPress={() => verifyCode.mutate(code)}
      style={styles.submitButton}
    />
  );

  return (
    <Screen
      background="surface"
      header={<StackHeader />}
      footer={submitButton}
      hasFooterDivider={false}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <ButlerAvatar pose={verifyCode.error ? "concerned" : "neutral"} size={72} />
        <Text role="heading" variant="headlineMedium">
          {translate("codeEntry.title")}
        </Text>
        <View style={styles.explanation}>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {translate("codeEntry.sentTo")}
          </Text>
          <Text variant="bodyLarge" weight="bold">
            {email}
          </Text>
          <Text variant="bodyLarge" color="onSurfaceVariant">
            {translate("codeEntry.validity")}
          </Text>
        </View>
        {!isOnline && <OfflineNotice message={translate("signIn.offline")} />}
        <CodeInput
          code={code}
          error={verifyCode.error && getSignInErrorMessage(verifyCode.error)}
          onChange={handleCodeChange}
        />
        <View style={styles.links}>
          <ResendCodeButton email={email} onSent={() => handleCodeChange("")} />
          <TextButton
            label={translate("codeEntry.changeEmail")}
            onPress={() => navigation.goBack()}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

function getSignInErrorMessage(error) {
  return error.code === "account_suspended"
    ? translate("signIn.suspended")
    : getErrorMessage(error);
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 24 },
  explanation: { marginBottom: 8 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 12 },
  submitButton: { marginHorizontal: 8 },
});
