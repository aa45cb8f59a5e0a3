import { useState } from "react";
import { Keyboard } from "react-native";
import { v4 as generateUuid } from "uuid";

import { TextField } from "@/components/inputs/TextField";
import { UnsavedChangesDialog } from "@/components/overlays/UnsavedChangesDialog";
import { DisplayNameSheet } from "@/components/settings/DisplayNameSheet";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useFeedback } from "@/contexts/FeedbackContext";
import { getFieldErrorMessage } from "@/domain/errorText";
import { MAX_REQUEST_MESSAGE_LENGTH } from "@/domain/listings";
import { getLengthError } from "@/domain/text";
import { useSharingAction } from "@/hooks/queries/sharing";
import { useDisplayNameGuard } from "@/hooks/sharing/useDisplayNameGuard";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";

export function RequestForm({ listingId }) {
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  const [id] = useState(() => generateUuid());
  const [message, setMessage] = useState("");
  const guard = useUnsavedChangesGuard(message.trim() !== "");
  const { runWithDisplayName, nameSheetProps } = useDisplayNameGuard();
  const requestListing = useSharingAction("requestListing", {
    onSuccess: () => showSuccess(translate("sharing.detail.requested")),
  });
  const errorCode = getLengthError(message, { maxLength: MAX_REQUEST_MESSAGE_LENGTH });

  function sendRequest() {
    Keyboard.dismiss();
    runWithDisplayName(() => requestListing.mutate({ listingId, id, message }));
  }

  return (
    <>
      <TextField
        label={translate("sharing.detail.message")}
        value={message}
        onChangeText={setMessage}
        characterLimit={message === "" ? undefined : MAX_REQUEST_MESSAGE_LENGTH}
        error={errorCode && getFieldErrorMessage(errorCode)}
      />
      <Button
        label={translate("sharing.detail.request")}
        icon="hand-wave-outline"
        disabled={!isOnline || errorCode !== null}
        isLoading={requestListing.isPending}
        onPress={sendRequest}
      />
      {nameSheetProps && <DisplayNameSheet {...nameSheetProps} />}
      <UnsavedChangesDialog guard={guard} />
    </>
  );
}
