import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchChatPage, markChatRead, sendMessage } from "@/api/chat";
import { mergeMessages } from "@/domain/chatMessages";
import { loadChatOutbox } from "@/hooks/store/chatOutbox";
import { useAccountStorage } from "@/hooks/useAccountStorage";

import { CHAT_QUERY_KEY, useMarkReadMutation } from "./sharing";

const POLL_INTERVAL_MS = 3000;

function getChatQueryKey(requestId) {
  return [...CHAT_QUERY_KEY, requestId];
}

/** The data is a ChatPage with every message loaded so far. Each poll fetches only newer ones. */
export function useChatQuery(requestId, { isPolling }) {
  const queryClient = useQueryClient();
  const queryKey = getChatQueryKey(requestId);
  const getKnownMessages = () => queryClient.getQueryData(queryKey)?.messages ?? [];

  async function fetchNewMessages({ signal }) {
    const after = getKnownMessages().at(-1)?.sequence;
    const page = await fetchChatPage(requestId, { after, signal });
    return { ...page, messages: mergeMessages(getKnownMessages(), page.messages) };
  }

  return useQuery({
    queryKey,
    queryFn: fetchNewMessages,
    // An ended request gets no more messages, and without data a poll would hide the error state.
    refetchInterval: ({ state }) =>
      isPolling && state.data?.request.isLive ? POLL_INTERVAL_MS : false,
  });
}

/** Call `mutate` with the sequence of the oldest loaded message. */
export function useLoadOlderMessagesMutation(requestId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before) => fetchChatPage(requestId, { before }),
    onSuccess(page) {
      queryClient.setQueryData(getChatQueryKey(requestId), (chat) => ({
        ...chat,
        messages: mergeMessages(chat.messages, page.messages),
      }));
    },
  });
}

export function useMarkChatReadMutation() {
  return useMarkReadMutation(markChatRead);
}

/** Returns undefined while loading. The cache keeps one outbox per chat, so it outlives a screen. */
export function useChatOutbox(requestId) {
  const storage = useAccountStorage();
  const { data } = useQuery({
    queryKey: ["chatOutbox", requestId],
    queryFn: () =>
      loadChatOutbox({
        storage,
        storageName: `chatOutbox:${requestId}`,
        sendMessage: (message) => sendMessage(requestId, message),
      }),
    staleTime: "static",
    gcTime: Infinity,
    networkMode: "always",
  });
  return data;
}
