import { ModerationScreen } from "@/screens/moderation/ModerationScreen";

export const MODERATION_ROUTES = {
  Moderation: { component: ModerationScreen, path: "moderation" },
};
