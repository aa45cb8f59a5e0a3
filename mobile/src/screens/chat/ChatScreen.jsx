import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { ChatComposer } from "@/components/chat/ChatComposer";
import { ChatHeader } from "@/components/chat/ChatHeader";
import { ChatPlaceholder } from "@/components/chat/ChatPlaceholder";
import { MessageList } from "@/components/chat/MessageList";
import { Screen } from "@/components/layout/Screen";
import { ReportSheet } from "@/components/moderation/ReportSheet";
import { UnavailableScreen } from "@/components/sharing/UnavailableScreen";
import { Button } from "@/components/themed/Button";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { useOutgoingMessages } from "@/hooks/chat/useOutgoingMessages";
import { useChatOutbox, useChatQuery, useMarkChatReadMutation } from "@/hooks/queries/chat";
import { useAccessibleData } from "@/hooks/sharing/useAccessibleData";

export function ChatScreen({ route }) {
  const { requestId } = route.params;
  const isFocused = useIsFocused();
  const query = useChatQuery(requestId, { isPolling: isFocused });
  const outbox = useChatOutbox(requestId);

  if (!useAccessibleData(query) || !outbox) {
    return <UnavailableChat query={query} requestId={requestId} />;
  }
  return <Conversation query={query} outbox={outbox} />;
}

/** A chat is also not found after the other party blocks the user, who may still report them. */
function UnavailableChat({ query, requestId }) {
  const [isReporting, setIsReporting] = useState(false);
  const reportButton = (
    <Button
      label={translate("report.title.user")}
      icon="flag-outline"
      variant="text"
      onPress={() => setIsReporting(true)}
    />
  );
  return (
    <>
      <UnavailableScreen
        query={query}
        placeholder={<ChatPlaceholder />}
        notFoundTitle={translate("chat.notFound")}
        notFoundAction={reportButton}
      />
      {isReporting && (
        <ReportSheet
          target={{ targetType: "user", requestId }}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}

function Conversation({ query, outbox }) {
  const chat = query.data;
  const outgoing = useOutgoingMessages(outbox, query);
  useMarkAsRead(chat);

  const footer = chat.isOpen ? (
    <ChatComposer
      request={chat.request}
      outbox={outbox}
      error={outgoing.error}
      onSend={outgoing.sendDraft}
    />
  ) : (
    <Notice tone="neutral" icon="lock-outline" message={translate("chat.readOnly")} />
  );
  return (
    <Screen background="surface" header={<ChatHeader request={chat.request} />} footer={footer}>
      <MessageList chat={chat} outgoing={outgoing} />
    </Screen>
  );
}

function useMarkAsRead({ request, messages }) {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkChatReadMutation();
  const { id: requestId, unreadCount } = request;
  const sequence = messages.at(-1)?.sequence ?? 0;
  const listingState = request.listing.state;

  useEffect(() => {
    if (isFocused && unreadCount > 0) {
      markRead({ requestId, sequence });
    }
  }, [isFocused, unreadCount, requestId, sequence, listingState, markRead]);
}
