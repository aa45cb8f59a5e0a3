import { parseISO } from "date-fns/parseISO";

import { DateField } from "@/components/inputs/DateField";
import { Card } from "@/components/themed/Card";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";

/** Sets the purchase date of every row. */
export function PurchaseDateCard({ purchasedOn, onChange }) {
  return (
    <Card>
      <DateField
        label={translate("scanReview.purchasedOn")}
        value={purchasedOn}
        maximumDate={parseISO(useToday())}
        onChange={onChange}
      />
    </Card>
  );
}
