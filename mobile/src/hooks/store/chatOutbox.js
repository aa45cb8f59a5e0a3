import { v4 as generateUuid } from "uuid";
import { createStore } from "zustand";

/**
 * Resolves to a store of what the user typed in one chat that the server has not returned yet: the
 * `draft` and the queued `messages`. Both are stored, so they survive a restart.
 */
export async function loadChatOutbox({ storage, storageName, sendMessage }) {
  const storedValue = await storage.readValue(storageName);
  const outbox = createOutbox(storedValue, sendMessage);
  outbox.subscribe(({ draft, messages }) => {
    const isEmpty = draft === "" && messages.length === 0;
    const write = isEmpty
      ? storage.removeValue(storageName)
      : storage.writeValue(storageName, { draft, messages });
    // If the storage is full, the text is still in memory and can be sent.
    Promise.allSettled([write]);
  });
  return outbox;
}

function createOutbox(storedValue, sendMessage) {
  return createStore((set, get) => {
    const findUnsentMessage = () => get().messages.find((message) => !message.isSent);

    function markSent(id) {
      const messages = get().messages.map((message) =>
        message.id === id ? { ...message, isSent: true } : message,
      );
      set({ messages });
    }

    return {
      draft: "",
      messages: [],
      ...storedValue,
      isSending: false,

      setDraft: (draft) => set({ draft }),

      queueDraft() {
        const { draft, messages } = get();
        const body = draft.trim();
        if (body) {
          const message = { id: generateUuid(), body, createdAt: new Date().toISOString() };
          set({ draft: "", messages: [...messages, message] });
        }
      },

      /** Sends one message at a time and rejects at the first failure, which keeps their order. */
      async sendQueuedMessages() {
        if (get().isSending) {
          return;
        }
        set({ isSending: true });
        try {
          for (let message = findUnsentMessage(); message; message = findUnsentMessage()) {
            await sendMessage(message);
            markSent(message.id);
          }
        } finally {
          set({ isSending: false });
        }
      },

      removeMessages(removedMessages) {
        const ids = new Set(removedMessages.map((message) => message.id));
        set({ messages: get().messages.filter((message) => !ids.has(message.id)) });
      },
    };
  });
}
