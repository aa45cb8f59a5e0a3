import { StyleSheet, View } from "react-native";

import { Button } from "@/components/themed/Button";
import { translate } from "@/constants/i18n";
import { usePutAway } from "@/hooks/shopping/usePutAway";

export function BasketButtons({ items, onClear }) {
  const { putAway, isSaving } = usePutAway();
  return (
    <View style={styles.buttons}>
      <Button
        isSmall
        label={translate("shopping.putAway", { count: items.length })}
        icon="fridge-outline"
        isLoading={isSaving}
        onPress={() => putAway(items)}
      />
      <Button
        isSmall
        variant="text"
        label={translate("shopping.clearBasket")}
        onPress={() => onClear(items)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 6 },
});
