import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Artwork } from "@/components/artwork/Artwork";
import { Butler } from "@/components/artwork/Butler";
import { AddFoodButtons } from "@/components/scan/AddFoodButtons";
import { StateView } from "@/components/states/StateView";
import { Box } from "@/components/themed/Box";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";

export function EmptyFridge() {
  return (
    <StateView
      illustration={<EmptyFridgeScene />}
      title={translate("fridge.empty.title")}
      message={useButlerLine("fridge.empty.line")}
    >
      <AddFoodButtons />
    </StateView>
  );
}

function EmptyFridgeScene() {
  const size = Math.min(250, useWindowDimensions().height * 0.4 - 100);
  return (
    <View style={[styles.scene, { width: size * 1.24, height: size }]}>
      <Box background="primaryContainer" style={[styles.disc, { width: size, height: size }]} />
      <Artwork name="empty-fridge" width={size * 0.77} height={size * 0.92} style={styles.fridge} />
      <Butler pose="searching" size={size * 0.7} style={styles.butler} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: "center" },
  disc: { borderRadius: 999 },
  fridge: { position: "absolute", right: 0, bottom: "3%" },
  butler: { position: "absolute", left: "-3%", bottom: 0 },
});
