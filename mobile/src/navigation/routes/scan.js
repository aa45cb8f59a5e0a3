import { ScanReviewScreen } from "@/screens/scan/ScanReviewScreen";
import { ScanScreen } from "@/screens/scan/ScanScreen";

export const SCAN_ROUTES = {
  Scan: { component: ScanScreen, path: "scan", isModal: true },
  ScanReview: { component: ScanReviewScreen },
};
