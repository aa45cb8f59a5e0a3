import { Badge } from "@/components/themed/Badge";
import { translate } from "@/constants/i18n";

export const OUTCOME_APPEARANCES = {
  used: { icon: "check-circle", tone: "success" },
  shared: { icon: "hand-heart", tone: "primary" },
  discarded: { icon: "delete-variant", tone: "error" },
};

export function OutcomeBadge({ status, ...props }) {
  const label = translate(`history.outcomes.${status}`);
  return <Badge label={label} {...OUTCOME_APPEARANCES[status]} {...props} />;
}
