import { FoodTile } from "@/components/artwork/FoodTile";
import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { translate } from "@/constants/i18n";

export function MostDiscardedCard({ foods }) {
  return (
    <RowCard dividerInset={14}>
      <ListRow
        title={translate("history.mostDiscarded.title")}
        subtitle={translate("history.mostDiscarded.hint")}
      />
      {foods.map((food) => (
        <ListRow
          key={food.foodId ?? food.name}
          leading={<FoodTile food={food} />}
          title={food.name}
          value={translate("history.mostDiscarded.count", { count: food.discardedCount })}
        />
      ))}
    </RowCard>
  );
}
