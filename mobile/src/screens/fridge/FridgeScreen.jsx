import { useNavigation } from "@react-navigation/native";

import { AddFoodFloatingButtons } from "@/components/fridge/AddFoodFloatingButtons";
import { EmptyFridge } from "@/components/fridge/EmptyFridge";
import { EstimateOffer } from "@/components/fridge/EstimateOffer";
import { FridgePlaceholder } from "@/components/fridge/FridgePlaceholder";
import { IngredientList } from "@/components/fridge/IngredientList";
import { SelectionFooter, SelectionHeader } from "@/components/fridge/SelectionBars";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { EmptyListState } from "@/components/lists/EmptyListState";
import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { ScanDraftNotice } from "@/components/scan/ScanDraftNotice";
import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { useEstimateOffers } from "@/hooks/fridge/useEstimateOffers";
import { useFridgeView } from "@/hooks/fridge/useFridgeView";
import { useIngredientActions } from "@/hooks/fridge/useIngredientActions";
import { useSelection } from "@/hooks/fridge/useSelection";
import { useListedFoodGuard } from "@/hooks/sharing/useListedFoodGuard";
import { useIngredients } from "@/hooks/sync/rows";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";
import { useIsOnline } from "@/hooks/useIsOnline";

export function FridgeScreen() {
  const ingredients = useIngredients();
  return ingredients.length > 0 ? (
    <StockedFridgeScreen ingredients={ingredients} />
  ) : (
    <EmptyFridgeScreen />
  );
}

function StockedFridgeScreen({ ingredients }) {
  const view = useFridgeView(ingredients);
  const selection = useSelection(ingredients);
  const { offers, setOffers } = useEstimateOffers();
  const { confirmRemoval, dialogProps } = useListedFoodGuard();
  const actions = useIngredientActions({ setOffers, confirmRemoval });

  const frame = selection.isSelecting
    ? {
        header: (
          <SelectionHeader selection={selection} visibleRows={view.rowsByFilter[view.filter]} />
        ),
        footer: <SelectionFooter selection={selection} actions={actions} />,
      }
    : {
        header: <TabHeader title={translate("tabs.Fridge")} />,
        footer: offers.length > 0 && (
          <EstimateOffer
            offers={offers}
            onAccept={actions.acceptOffers}
            onDismiss={() => setOffers([])}
          />
        ),
        floatingActions: view.groups.length > 0 && <AddFoodFloatingButtons />,
      };

  return (
    <Screen {...frame}>
      <IngredientList view={view} selection={selection} actions={actions} />
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </Screen>
  );
}

function EmptyFridgeScreen() {
  const navigation = useNavigation();
  const { hasSynced, error } = useSyncStatus();
  const isLoading = useIsOnline() && !hasSynced && !error;
  const addButton = (
    <Button
      variant="text"
      label={translate("scan.addManually")}
      icon="plus"
      onPress={() => navigation.navigate("IngredientForm")}
    />
  );

  return (
    <Screen
      header={<TabHeader title={translate("tabs.Fridge")} />}
      floatingActions={isLoading && <AddFoodFloatingButtons />}
    >
      <EmptyListState
        notice={<ScanDraftNotice />}
        placeholder={<FridgePlaceholder />}
        alternativeAction={addButton}
      >
        <EmptyFridge />
      </EmptyListState>
    </Screen>
  );
}
