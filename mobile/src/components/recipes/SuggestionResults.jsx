import { RowCard } from "@/components/themed/Card";
import { ListRow } from "@/components/themed/ListRow";
import { Notice } from "@/components/themed/Notice";
import { translate } from "@/constants/i18n";

import { CardArt } from "./RecipeArt";
import { CarouselPlaceholder, SuggestionCarousel } from "./SuggestionCarousel";

/** `suggestions` is the result of `useSuggestions`. */
export function SuggestionResults({ suggestions, usableIngredients }) {
  const { suggestion, recipes } = suggestions.latestQuery.data ?? {};

  if (suggestions.isSuggesting || suggestions.latestQuery.isLoading) {
    return <CarouselPlaceholder />;
  }
  if (!suggestion) {
    return (
      <RowCard dividerInset={0}>
        <CardArt
          dishPicture="fork-and-knife-with-plate"
          background="tileYellow"
          foodIds={usableIngredients.map(({ foodId }) => foodId)}
        />
        <ListRow
          title={translate("recipes.intro.title")}
          subtitle={translate("recipes.intro.message")}
        />
      </RowCard>
    );
  }
  return (
    <>
      {suggestion.shortfallReason && (
        <Notice
          title={translate("recipes.shortfall.title", { count: recipes.length })}
          message={translate(`recipes.shortfall.${suggestion.shortfallReason}`)}
        />
      )}
      {recipes.length > 0 && (
        <SuggestionCarousel
          key={suggestion.id}
          recipes={recipes}
          usableIngredients={usableIngredients}
        />
      )}
    </>
  );
}
