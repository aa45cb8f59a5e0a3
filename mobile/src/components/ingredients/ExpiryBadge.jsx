import { Badge } from "@/components/themed/Badge";
import { translate } from "@/constants/i18n";

export const EXPIRY_APPEARANCES = {
  fresh: { icon: "check-circle", tone: "success" },
  soon: { icon: "clock-time-four", tone: "warning" },
  today: { icon: "alert", tone: "urgent" },
  expired: { icon: "close-octagon", tone: "error" },
  check_before_use: { icon: "eye", tone: "warning" },
};

/** `status` is a result of `getExpiryStatus`. Null renders nothing. */
export function ExpiryBadge({ status }) {
  return (
    status && <Badge label={translate(`expiry.status.${status}`)} {...EXPIRY_APPEARANCES[status]} />
  );
}

export function EstimatedBadge() {
  return <Badge label={translate("expiry.estimated")} icon="approximately-equal" />;
}
