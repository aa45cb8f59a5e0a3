import { parseISO } from "date-fns/parseISO";

import { DateField } from "@/components/inputs/DateField";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";
import { useToday } from "@/contexts/TodayContext";

/** Sets the purchase date of every row. */
export function PurchaseDateCard({ purchasedOn, onChange }) {
  return (
    <RowCard>
      <DateField
        component={DateRow}
        label={translate("scanReview.purchasedOn")}
        value={purchasedOn}
        maximumDate={parseISO(useToday())}
        onChange={onChange}
      />
    </RowCard>
  );
}

function DateRow({ label, text, icon, onPress }) {
  return <ListRow icon={icon} title={label} value={text} onPress={onPress} />;
}
