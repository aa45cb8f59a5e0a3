import { EXPIRY_APPEARANCES } from "@/components/ingredients/ExpiryBadge";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";
import { getExpiryStatus, isPastDate } from "@/domain/expiry";

/** A reservation outlasts its pickup window by a day, so even a use-by date can have passed. */
export function PastDateNotice({ listing }) {
  const status = getExpiryStatus(listing, useToday(), 0);
  if (!listing.isLive || !isPastDate(status)) {
    return null;
  }
  return (
    <Notice {...EXPIRY_APPEARANCES[status]} message={translate(`sharing.pastDate.${status}`)} />
  );
}
