import { useNavigation } from "@react-navigation/native";

import { ButlerAvatar } from "@/components/artwork/Butler";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";

/** The illustration is small, because the search bar and the keyboard share the screen. */
export function NoResults({ view }) {
  const navigation = useNavigation();
  const cause = view.query === "" ? view.filter : "search";
  const hasSearchResults = view.rowsByFilter.all.length > 0;

  function addSearchedFood() {
    navigation.navigate("IngredientForm", { draft: { name: view.query } });
    view.setQuery("");
  }

  return (
    <StateView
      illustration={<ButlerAvatar pose={cause === "search" ? "searching" : "neutral"} size={88} />}
      title={translate(`fridge.noResults.${cause}.title`)}
      message={useButlerLine(`fridge.noResults.${cause}.line`)}
    >
      <Button
        label={translate(`fridge.noResults.${hasSearchResults ? "showAll" : "clearSearch"}`)}
        variant="tonal"
        onPress={() => (hasSearchResults ? view.setFilter("all") : view.setQuery(""))}
      />
      {!hasSearchResults && (
        <Button
          label={translate("fridge.noResults.add")}
          icon="plus"
          variant="text"
          onPress={addSearchedFood}
        />
      )}
    </StateView>
  );
}
