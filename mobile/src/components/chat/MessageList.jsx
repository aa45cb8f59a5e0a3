import { useEffect, useRef } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ButlerNote } from "@/components/sharing/ButlerNote";
import { Box } from "@/components/themed/Box";
import { Button } from "@/components/themed/Button";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { buildChatRows, hasOlderMessages } from "@/domain/chatMessages";
import { formatDayHeading } from "@/domain/dateText";
import { getOtherParty } from "@/domain/listings";
import { useLoadOlderMessagesMutation } from "@/hooks/queries/chat";
import { useIsOnline } from "@/hooks/useIsOnline";

import { MessageBubble } from "./MessageBubble";

/** `outgoing` is the result of `useOutgoingMessages`. */
export function MessageList({ chat, outgoing }) {
  const { request, messages } = chat;
  const loadOlder = useLoadOlderMessagesMutation(request.id);
  const listRef = useRef(null);
  const newestOutgoingId = outgoing.messages.at(-1)?.id;

  useEffect(() => {
    if (newestOutgoingId) {
      listRef.current.scrollToOffset({ offset: 0 });
    }
  }, [newestOutgoingId]);

  function loadOlderMessages() {
    if (hasOlderMessages(messages) && !loadOlder.isPending) {
      loadOlder.mutate(messages[0].sequence);
    }
  }

  const olderButton = (
    <Button
      label={translate(loadOlder.isError ? "common.tryAgain" : "chat.showOlder")}
      variant="text"
      isSmall
      isLoading={loadOlder.isPending}
      onPress={loadOlderMessages}
    />
  );

  return (
    <Box background="background" style={styles.list}>
      <FlatList
        ref={listRef}
        inverted
        data={buildChatRows(chat, outgoing.messages).reverse()}
        renderItem={({ item }) => <ChatRow row={item} chat={chat} outgoing={outgoing} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={loadOlderMessages}
        ListFooterComponent={hasOlderMessages(messages) ? olderButton : null}
        contentContainerStyle={styles.content}
      />
      <KeyboardSpacer />
    </Box>
  );
}

/** Shortens the list by as much as the screen's footer rises with the keyboard. */
function KeyboardSpacer() {
  const bottomInset = useSafeAreaInsets().bottom;
  // `height` is the keyboard's translation, so it is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(0, -height.get() - bottomInset) }));
  return <Animated.View style={style} />;
}

function ChatRow({ row, chat: { request, isOpen }, outgoing }) {
  const isOnline = useIsOnline();
  const userId = useProfile().id;
  const today = useToday();
  if (row.type === "day") {
    return (
      <Text variant="labelMedium" color="onSurfaceVariant" align="center" style={styles.day}>
        {formatDayHeading(row.date, today)}
      </Text>
    );
  }
  if (row.type === "introduction") {
    const role = request.receiver.id === userId ? "receiver" : "sharer";
    const name = getOtherParty(request, userId).displayName;
    const message = translate(`chat.introduction.${role}`, { name });
    return <ButlerNote pose="happy" message={message} style={styles.introduction} />;
  }
  return (
    <MessageBubble
      message={row.message}
      isOwn={row.message.senderId === userId}
      isGroupEnd={row.isGroupEnd}
      onRetry={isOpen && isOnline ? outgoing.retryFailed : undefined}
      onDiscard={() => outgoing.discardMessage(row.message)}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: 16, paddingVertical: 8 },
  day: { paddingVertical: 10 },
  introduction: { marginBottom: 14 },
});
