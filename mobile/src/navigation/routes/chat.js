import { ChatScreen } from "@/screens/chat/ChatScreen";

export const CHAT_ROUTES = {
  Chat: {
    component: ChatScreen,
    path: "chats/:requestId",
    getId: ({ params }) => params.requestId,
  },
};
