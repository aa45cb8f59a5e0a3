import { useState } from "react";
import { Keyboard } from "react-native";
import { v4 as generateUuid } from "uuid";

import { TextField } from "@/components/inputs/TextField";
import { UnsavedChangesDialog } from "@/components/overlays/UnsavedChangesDialog";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useSnackbar } from "@/contexts/SnackbarContext";
import { getFieldErrorMessage } from "@/domain/errorText";
import { MAX_REQUEST_MESSAGE_LENGTH } from "@/domain/listings";
import { countCodePoints } from "@/domain/text";
import { useSharingAction } from "@/hooks/queries/sharing";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";

import { useDisplayNameGuard } from "./useDisplayNameGuard";

export function RequestForm({ listingId }) {
  const isOnline = useIsOnline();
  const { showSuccess } = useSnackbar();
  const [id] = useState(() => generateUuid());
  const [message, setMessage] = useState("");
  const guard = useUnsavedChangesGuard(message.trim() !== "");
  const { runWithDisplayName, displayNameSheet } = useDisplayNameGuard();
  const requestListing = useSharingAction("requestListing", {
    onSuccess: () => showSuccess(translate("sharing.detail.requested")),
  });
  const isTooLong = countCodePoints(message) > MAX_REQUEST_MESSAGE_LENGTH;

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
        error={isTooLong ? getFieldErrorMessage("max_length") : undefined}
      />
      <Button
        label={translate("sharing.detail.request")}
        icon="hand-wave-outline"
        disabled={!isOnline || isTooLong}
        isLoading={requestListing.isPending}
        onPress={sendRequest}
      />
      {displayNameSheet}
      <UnsavedChangesDialog guard={guard} />
    </>
  );
}
