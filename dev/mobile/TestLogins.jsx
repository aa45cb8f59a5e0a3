import { apiClient } from "@/api/client";
import { saveSession } from "@/api/session";
import { Chip } from "@/components/themed/Chip";
import { Text } from "@/components/themed/Text";
import { useFeedback } from "@/contexts/FeedbackContext";
import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";

const TEST_ACCOUNTS = [
  { label: "Alex (stocked fridge)", email: "alex@example.com" },
  { label: "Priya (neighbour)", email: "priya@example.com" },
  { label: "Morgan (moderator)", email: "morgan@example.com" },
];

async function signInAs(email) {
  const response = await apiClient.post("/dev/login", { email });
  await saveSession(response.data);
}

export function TestLogins() {
  const { showError } = useFeedback();
  const signIn = useMutation({ mutationFn: signInAs, onError: showError });

  return (
    <View style={styles.container}>
      <Text variant="labelMedium" color="onSurfaceVariant" align="center" style={styles.title}>
        Test logins (development only)
      </Text>
      {TEST_ACCOUNTS.map(({ label, email }) => (
        <Chip key={email} label={label} onPress={() => signIn.mutate(email)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 8 },
  title: { width: "100%" },
});
