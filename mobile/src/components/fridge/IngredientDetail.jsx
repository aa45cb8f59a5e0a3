import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { FoodHero } from "@/components/artwork/FoodHero";
import { ExpiryBadge } from "@/components/ingredients/ExpiryBadge";
import { DetailScreen, DetailTitle } from "@/components/layout/DetailScreen";
import { ConfirmDialog } from "@/components/overlays/ConfirmDialog";
import { RecipePrompt } from "@/components/recipes/RecipePrompt";
import { LiveListingRow } from "@/components/sharing/LiveListingRow";
import { Button } from "@/components/themed/Button";
import { IconButton } from "@/components/themed/IconButton";
import { Text } from "@/components/themed/Text";
import { joinDetails, translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { getExpiryStatus } from "@/domain/expiry";
import { getThawStorage } from "@/domain/ingredientDates";
import { getListingRestriction } from "@/domain/listingEligibility";
import { formatQuantity } from "@/domain/quantity";
import { useEstimateOffers } from "@/hooks/fridge/useEstimateOffers";
import { useIngredientActions } from "@/hooks/fridge/useIngredientActions";
import { useListedFoodGuard } from "@/hooks/sharing/useListedFoodGuard";
import { useIsOnline } from "@/hooks/useIsOnline";

import { ActionTiles } from "./ActionTiles";
import { EstimateOffer } from "./EstimateOffer";
import { buildAction } from "./ingredientActions";
import { IngredientFacts } from "./IngredientFacts";
import { IngredientNotices } from "./IngredientNotices";
import { ShelfLifeCard } from "./ShelfLifeCard";
import { UsedSomeSheet } from "./UsedSomeSheet";

/** `onRemove` gets a function that takes the ingredient off the list, and must call it. */
export function IngredientDetail({ ingredient, onRemove }) {
  const today = useToday();
  const status = getExpiryStatus(ingredient, today, useProfile().leadDays);
  const restriction = getListingRestriction(ingredient, today);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { offers, setOffers } = useEstimateOffers();
  const { confirmRemoval, dialogProps } = useListedFoodGuard();
  const actions = useIngredientActions({ setOffers, confirmRemoval });
  const controls = useControls({ ingredient, restriction, actions, onRemove });
  const { share, move, buyAgain, usedUp, discard } = controls;
  const usedSome = buildAction("usedSome", () => setIsSheetOpen(true));
  const isExpired = status === "expired";

  function handleRemainder(remainder) {
    return remainder === "0" ? usedUp.onPress() : actions.setRemainder(ingredient, remainder);
  }

  function renderFooter() {
    if (offers.length > 0) {
      return (
        <EstimateOffer
          offers={offers}
          onAccept={actions.acceptOffers}
          onDismiss={() => setOffers([])}
        />
      );
    }
    if (isExpired) {
      return <Button variant="danger" {...discard} />;
    }
    return (
      <View style={styles.footerButtons}>
        <Button variant="tonal" style={styles.footerButton} {...usedSome} />
        <Button style={styles.footerButton} {...usedUp} />
      </View>
    );
  }

  return (
    <DetailScreen
      title={ingredient.name}
      hero={
        <FoodHero
          food={ingredient}
          photoKey={ingredient.cropKey}
          photoLabel={translate("fridge.detail.photo", { name: ingredient.name })}
        />
      }
      actions={
        <>
          <IconButton isOutlined {...controls.edit} />
          <IconButton isOutlined {...controls.delete} />
        </>
      }
      footer={renderFooter()}
    >
      <IngredientHeading ingredient={ingredient} status={status} />
      <ShelfLifeCard ingredient={ingredient} status={status} />
      <ActionTiles
        actions={isExpired ? [share, usedSome, usedUp, buyAgain] : [share, move, buyAgain, discard]}
      />
      <LiveListingRow ingredient={ingredient} />
      <IngredientNotices ingredient={ingredient} status={status} restriction={restriction} />
      <IngredientFacts
        ingredient={ingredient}
        onMarkOpened={!isExpired && (() => actions.markOpened(ingredient))}
      />
      <RecipePrompt ingredient={ingredient} />
      {isSheetOpen && (
        <UsedSomeSheet
          ingredient={ingredient}
          onConfirm={handleRemainder}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </DetailScreen>
  );
}

/** Returns the props of each control. Where a control appears depends on the expiry status. */
function useControls({ ingredient, restriction, actions, onRemove }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const params = { ingredientId: ingredient.id };
  const setStatus = (status) => onRemove(() => actions.setStatus([ingredient], status));
  const moveToStorage = (storage) => actions.moveToStorage([ingredient], storage);

  return {
    edit: buildAction("edit", () => navigation.navigate("IngredientForm", params)),
    delete: buildAction("delete", () => onRemove(() => actions.deleteIngredient(ingredient))),
    usedUp: buildAction("usedUp", () => setStatus("used")),
    discard: buildAction("discard", () => setStatus("discarded")),
    buyAgain: buildAction("buyAgain", () => actions.buyAgain([ingredient])),
    move:
      ingredient.storage === "freezer"
        ? buildAction("thaw", () => moveToStorage(getThawStorage(ingredient)))
        : buildAction("freeze", () => moveToStorage("freezer")),
    share: {
      ...buildAction("share", () => navigation.navigate("ListingForm", params)),
      disabled: restriction !== null || !isOnline,
    },
  };
}

function IngredientHeading({ ingredient, status }) {
  return (
    <View style={styles.heading}>
      <DetailTitle title={ingredient.name} />
      <View style={styles.subheading}>
        <Text variant="bodyLarge" color="onSurfaceVariant">
          {joinDetails(
            formatQuantity(ingredient.quantity, ingredient.unit),
            translate(`category.${ingredient.category}`),
          )}
        </Text>
        <ExpiryBadge status={status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: 4, paddingBottom: 4 },
  subheading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 4,
  },
  footerButtons: { flexDirection: "row", gap: 10 },
  footerButton: { minWidth: "44%", flexGrow: 1, flexShrink: 1 },
});
