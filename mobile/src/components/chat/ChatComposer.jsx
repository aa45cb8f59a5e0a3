import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { BareInput } from "@/components/inputs/BareInput";
import { FieldError } from "@/components/inputs/FieldError";
import { ErrorNotice } from "@/components/states/ErrorNotice";
import { OfflineNotice } from "@/components/states/OfflineState";
import { Box } from "@/components/themed/Box";
import { IconButton } from "@/components/themed/IconButton";
import { TONES } from "@/constants/colors";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { MAX_MESSAGE_LENGTH } from "@/domain/chatMessages";
import { getOtherParty } from "@/domain/listings";
import { getLengthError } from "@/domain/text";
import { useFontScale } from "@/hooks/useFontScale";
import { useIsOnline } from "@/hooks/useIsOnline";

const INPUT_PADDING = 14;
const LINE_HEIGHT = 20;

export function ChatComposer({ request, outbox, error, onSend }) {
  const isOnline = useIsOnline();
  const { draft, setDraft } = useStore(outbox);
  const name = getOtherParty(request, useProfile().id).displayName;
  const label = translate("chat.input", { name });
  const errorCode = getLengthError(draft, { minLength: 1, maxLength: MAX_MESSAGE_LENGTH });
  const isTooLong = errorCode === "max_length";
  const canSend = isOnline && errorCode === null;
  // Keeps the empty input at one line, even if a long name makes the placeholder wrap.
  const emptyStyle = {
    maxHeight: 2 * INPUT_PADDING + LINE_HEIGHT * useFontScale(),
  };
  const { foreground, background } = TONES[canSend ? "accent" : "neutral"];

  return (
    <>
      {!isOnline && <OfflineNotice message={translate("chat.offline")} />}
      {isOnline && error?.code !== "offline" && <ErrorNotice error={error} />}
      <FieldError message={isTooLong && translate("chat.tooLong", { limit: MAX_MESSAGE_LENGTH })}>
        <View style={styles.row}>
          <Box background="surfaceVariant" style={styles.field}>
            <BareInput
              label={label}
              placeholder={label}
              value={draft}
              onChangeText={setDraft}
              multiline
              style={[styles.input, draft === "" && emptyStyle]}
            />
          </Box>
          <IconButton
            label={translate("chat.send")}
            icon="send"
            color={foreground}
            background={background}
            disabled={!canSend}
            onPress={onSend}
            style={styles.sendButton}
          />
        </View>
      </FieldError>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  field: { flex: 1, borderRadius: 16 },
  input: {
    minHeight: 48,
    maxHeight: 128,
    paddingHorizontal: 16,
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
  },
  sendButton: { width: 48, height: 48, borderRadius: 16 },
});
