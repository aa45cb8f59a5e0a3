import { useEffect, useState } from "react";

import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";

const DOUBLE_TAP_DURATION_MS = 350;

/**
 * A sheet's main button lies over this one. It therefore stays disabled for a moment after
 * `isCovered` turns false, so that a double tap does not save an unfinished review.
 */
export function SaveReviewButton({ review, isCovered }) {
  const [wasCovered, setWasCovered] = useState(isCovered);
  useEffect(() => {
    const delayMs = isCovered ? 0 : DOUBLE_TAP_DURATION_MS;
    const timer = setTimeout(() => setWasCovered(isCovered), delayMs);
    return () => clearTimeout(timer);
  }, [isCovered]);

  const checkedCount = review.draft.rows.filter((row) => row.isChecked).length;
  return (
    <Button
      label={translate("scanReview.save", { count: checkedCount })}
      disabled={checkedCount === 0 || wasCovered}
      isLoading={review.isSaving}
      onPress={review.saveDraft}
    />
  );
}
