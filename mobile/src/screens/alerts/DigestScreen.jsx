import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { DigestFoodRow } from "@/components/alerts/DigestFoodRow";
import { DigestHeader } from "@/components/alerts/DigestHeader";
import { Screen } from "@/components/layout/Screen";
import { StackHeader } from "@/components/layout/StackHeader";
import { QueryFallback } from "@/components/states/QueryFallback";
import { StateView } from "@/components/states/StateView";
import { Button } from "@/components/themed/Button";
import { CardSlice } from "@/components/themed/Card";
import { translate } from "@/constants/i18n";
import { useProfile } from "@/contexts/ProfileContext";
import { useToday } from "@/contexts/TodayContext";
import { buildDigestText } from "@/domain/digestText";
import { buildRecipeParams, listDueFoods } from "@/domain/dueFoods";
import { useDigestFoods } from "@/hooks/notifications/useDigestFoods";
import { useSyncStatus } from "@/hooks/sync/useSyncStatus";
import { useButlerLine } from "@/hooks/useButler";

/** The foods that a notification names. It is worded for today, however old the notification is. */
export function DigestScreen({ navigation, route }) {
  const { butlerId, leadDays } = useProfile();
  const today = useToday();
  const { isSyncing } = useSyncStatus();
  const { foods, activeFoods, query } = useDigestFoods(route.params);
  const dueFoods = listDueFoods(activeFoods, today, leadDays);
  const recipeParams = buildRecipeParams(dueFoods, today);
  const header = <StackHeader title={translate("alerts.foods.title")} />;

  if (dueFoods.length === 0) {
    const isInboxCurrent = query.isSuccess && query.fetchStatus === "idle";
    const isComplete = !isSyncing && (foods.length > 0 || isInboxCurrent);
    return (
      <Screen header={header}>
        {isComplete ? (
          <NothingDueState onClose={() => navigation.popTo("Tabs", { screen: "Fridge" })} />
        ) : (
          <QueryFallback query={query} offlineMessage={translate("alerts.offline")} />
        )}
      </Screen>
    );
  }

  const recipeButton = recipeParams && (
    <Button
      label={translate("alerts.findRecipe")}
      icon="pot-steam-outline"
      onPress={() => navigation.popTo("Tabs", { screen: "Recipes", params: recipeParams })}
    />
  );
  return (
    <Screen header={header} footer={recipeButton}>
      <FlashList
        data={foods}
        keyExtractor={(food) => food.id}
        ListHeaderComponent={
          <CardSlice isFirst>
            <DigestHeader pose="concerned" {...buildDigestText(dueFoods, { butlerId, today })} />
          </CardSlice>
        }
        renderItem={({ item, index }) => (
          <CardSlice isLast={index === foods.length - 1} dividerInset={14}>
            <DigestFoodRow food={item} />
          </CardSlice>
        )}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

function NothingDueState({ onClose }) {
  const message = useButlerLine("alerts.foods.nothingDueMessage");
  return (
    <StateView pose="happy" title={translate("alerts.foods.nothingDueTitle")} message={message}>
      <Button label={translate("alerts.foods.openFridge")} onPress={onClose} />
    </StateView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 10 },
});
