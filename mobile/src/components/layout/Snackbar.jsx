import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { Box } from "@/components/themed/Box";
import { Icon } from "@/components/themed/Icon";
import { FadeInView } from "@/components/themed/Motion";
import { Text } from "@/components/themed/Text";
import { TextButton } from "@/components/themed/TextButton";
import { FLOATING_SHADOW } from "@/constants/colors";
import { useFeedback, useFeedbackMessage } from "@/contexts/FeedbackContext";

/** Shows the current message on the focused screen, so a message outlives the screen that set it. */
export function Snackbar() {
  const message = useFeedbackMessage();
  const { hideSnackbar } = useFeedback();
  const isFocused = useIsFocused();
  if (!message || !isFocused) {
    return null;
  }

  function handleAction() {
    hideSnackbar();
    message.action.onPress();
  }

  return (
    <FadeInView>
      <Box role="status" background="inverseSurface" style={styles.snackbar}>
        <Icon name={message.icon} color="inverseOnSurface" />
        <Text color="inverseOnSurface" style={styles.text}>
          {message.text}
        </Text>
        {message.action && (
          <TextButton label={message.action.label} color="inversePrimary" onPress={handleAction} />
        )}
      </Box>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 16,
    boxShadow: FLOATING_SHADOW,
  },
  text: { flex: 1 },
});
