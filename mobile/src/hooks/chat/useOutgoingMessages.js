import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useProfile } from "@/contexts/ProfileContext";
import { useSnackbar } from "@/contexts/SnackbarContext";

/** The queue of `outbox` as chat messages. An unsent one has `status` "sending" or "failed". */
export function useOutgoingMessages(outbox, chatQuery) {
  const senderId = useProfile().id;
  const { showError } = useSnackbar();
  const queuedMessages = useStore(outbox, (state) => state.messages);
  const isSending = useStore(outbox, (state) => state.isSending);
  const { queueDraft, sendQueuedMessages, removeMessages } = outbox.getState();
  const storedMessages = chatQuery.data.messages;

  useEffect(() => removeMessages(storedMessages), [removeMessages, storedMessages]);

  const messages = useMemo(() => {
    const status = isSending ? "sending" : "failed";
    return queuedMessages.map((message) => ({
      ...message,
      senderId,
      status: message.isSent ? undefined : status,
    }));
  }, [queuedMessages, isSending, senderId]);

  async function sendMessages() {
    await sendQueuedMessages().catch(showError);
    chatQuery.refetch();
  }

  return {
    messages,
    sendDraft() {
      queueDraft();
      sendMessages();
    },
    retryFailed: sendMessages,
    discardMessage: (message) => removeMessages([message]),
  };
}
