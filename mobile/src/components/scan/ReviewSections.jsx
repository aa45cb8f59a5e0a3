import { Fragment } from "react";

import { RowCard } from "@/components/themed/Card";
import { GroupLabel } from "@/components/themed/SectionTitle";
import { translate } from "@/constants/i18n";

import { ReviewRow } from "./ReviewRow";

// Rows are grouped by mark, not by checkbox, so that none moves under the user's finger.
const SECTIONS = [
  { mark: "sure" },
  { mark: "unsure", titleKey: "scanReview.sections.unsure" },
  { mark: "inStock", titleKey: "scanReview.sections.inStock" },
  { mark: "added", titleKey: "scanReview.sections.added" },
];

/** `review` is the result of `useScanReview`. */
export function ReviewSections({ review, onEditRow }) {
  return SECTIONS.map(({ mark, titleKey }) => {
    const rows = review.draft.rows.filter((row) => row.mark === mark);
    if (rows.length === 0) {
      return null;
    }
    return (
      <Fragment key={mark}>
        {titleKey && <GroupLabel title={translate(titleKey)} />}
        <RowCard dividerInset={48}>
          {rows.map((row) => (
            <ReviewRow
              key={row.id}
              row={row}
              ingredient={review.buildIngredient(row)}
              onToggle={() => review.toggleRow(row.id)}
              onEdit={() => onEditRow(row)}
            />
          ))}
        </RowCard>
      </Fragment>
    );
  });
}
