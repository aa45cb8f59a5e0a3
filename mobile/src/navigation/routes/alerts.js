import { AlertsScreen } from "@/screens/alerts/AlertsScreen";
import { DigestScreen } from "@/screens/alerts/DigestScreen";

export const ALERTS_ROUTES = {
  Alerts: { component: AlertsScreen, path: "alerts" },
  Digest: { component: DigestScreen, getId: ({ params }) => params.localDate },
};
