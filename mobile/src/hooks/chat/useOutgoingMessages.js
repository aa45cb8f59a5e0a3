import { useMutation } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useProfile } from "@/contexts/ProfileContext";

/** The queue of `outbox` as chat messages. An unsent one has `status` "sending" or "failed". */
export function useOutgoingMessages(outbox, chatQuery) {
  const senderId = useProfile().id;
  const queuedMessages = useStore(outbox, (state) => state.messages);
  const isSending = useStore(outbox, (state) => state.isSending);
  const { queueDraft, sendQueuedMessages, removeMessages } = outbox.getState();
  const { messages: storedMessages, isOpen } = chatQuery.data;

  useEffect(() => removeMessages(storedMessages), [removeMessages, storedMessages]);

  // A closed chat has no input, so its draft becomes an unsent message that can still be copied.
  useEffect(() => {
    if (!isOpen) {
      queueDraft();
    }
  }, [isOpen, queueDraft]);

  const messages = useMemo(() => {
    const status = isSending ? "sending" : "failed";
    return queuedMessages.map((message) => ({
      ...message,
      senderId,
      status: message.isSent ? undefined : status,
    }));
  }, [queuedMessages, isSending, senderId]);

  const { mutate: sendMessages, error } = useMutation({
    mutationFn: sendQueuedMessages,
    onSettled() {
      chatQuery.refetch();
    },
  });

  return {
    messages,
    error: messages.some(({ status }) => status === "failed") ? error : null,
    sendDraft() {
      queueDraft();
      sendMessages();
    },
    retryFailed: () => sendMessages(),
    discardMessage: (message) => removeMessages([message]),
  };
}
