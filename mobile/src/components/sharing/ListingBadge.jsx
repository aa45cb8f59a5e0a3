import { Badge } from "@/components/themed/Badge";
import { translate } from "@/constants/i18n";

export const STATUS_APPEARANCES = {
  open: { icon: "door-open", tone: "success" },
  reserved: { icon: "bookmark-check", tone: "primary" },
  given: { icon: "gift-outline", tone: "success" },
  cancelled: { icon: "close-circle-outline", tone: "neutral" },
  expired: { icon: "timer-off-outline", tone: "neutral" },
  hidden: { icon: "eye-off-outline", tone: "error" },
  pending: { icon: "timer-sand", tone: "warning" },
  queued: { icon: "account-clock-outline", tone: "warning" },
  accepted: { icon: "check-circle", tone: "success" },
  collected: { icon: "gift-outline", tone: "success" },
  declined: { icon: "close-circle-outline", tone: "neutral" },
  withdrawn: { icon: "undo-variant", tone: "neutral" },
  closed: { icon: "door-closed", tone: "neutral" },
};

/** `status` is a listing's state or a result of `getRequestStatus`. */
export function ListingBadge({ status }) {
  return <Badge label={translate(`sharing.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
