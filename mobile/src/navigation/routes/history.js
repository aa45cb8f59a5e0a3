import { HistoryScreen } from "@/screens/history/HistoryScreen";

export const HISTORY_ROUTES = { History: { component: HistoryScreen, path: "history" } };
