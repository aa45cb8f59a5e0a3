import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Artwork, FoodPicture } from "@/components/artwork/Artwork";
import { Butler } from "@/components/artwork/Butler";
import { Box } from "@/components/themed/Box";

import { ViewfinderCorners } from "./Viewfinder";

const FRIDGE_ASPECT_RATIO = 200 / 240;
const SHELF_FOODS = [
  { name: "glass-of-milk", position: { left: "12%", bottom: "69%" } },
  { name: "egg", position: { left: "30%", bottom: "69%" } },
  { name: "jar", position: { left: "48%", bottom: "69%" } },
  { name: "cheese-wedge", position: { left: "17%", bottom: "48%" } },
  { name: "butter", position: { left: "43%", bottom: "47%" } },
  { name: "broccoli", position: { left: "12%", bottom: "28.5%" } },
  { name: "tomato", position: { left: "30%", bottom: "28.5%" } },
  { name: "carrot", position: { left: "48%", bottom: "28.5%" } },
];

/** The butler beside a stocked fridge, seen through a viewfinder. */
export function ScanIllustration() {
  const windowHeight = useWindowDimensions().height;
  // On a small phone the picture gives way to the tips below it.
  const height = Math.min(310, Math.max(130, windowHeight - 540));
  const fridgeHeight = height * 0.78;

  return (
    <Box background="primaryContainer" style={[styles.frame, { height }]}>
      <Box background="surface" style={[styles.disc, { height: fridgeHeight }]} />
      <View style={styles.scene}>
        <Butler pose="happy" size={height * 0.44} />
        <View>
          <Artwork
            name="empty-fridge"
            width={fridgeHeight * FRIDGE_ASPECT_RATIO}
            height={fridgeHeight}
          />
          {SHELF_FOODS.map(({ name, position }) => (
            <FoodPicture
              key={name}
              name={name}
              size={fridgeHeight * 0.14}
              style={[styles.food, position]}
            />
          ))}
        </View>
      </View>
      <ViewfinderCorners />
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: 28, overflow: "hidden" },
  disc: { position: "absolute", aspectRatio: 1, borderRadius: 999, opacity: 0.5 },
  scene: { flexDirection: "row", alignItems: "flex-end" },
  food: { position: "absolute" },
});
