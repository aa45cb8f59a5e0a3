import { StyleSheet, useWindowDimensions, View } from "react-native";

import { FoodPicture } from "@/components/artwork/Artwork";
import { PictureHero } from "@/components/artwork/FoodHero";
import { Box } from "@/components/themed/Box";
import { getFood } from "@/domain/catalog";

export const CARD_ART_HEIGHT = 136;

// Indexed by `recipe.rank`, so that the cards of one suggestion differ.
const BACKGROUNDS = ["tileYellow", "tileGreen", "tileOrange"];

const FOOD_POSITIONS = [
  { left: "10%", top: "38%", transform: [{ rotate: "-12deg" }] },
  { right: "10%", top: "38%", transform: [{ rotate: "10deg" }] },
  { left: "7%", top: "63%", transform: [{ rotate: "-8deg" }] },
  { right: "7%", top: "63%", transform: [{ rotate: "14deg" }] },
];

/** Returns the props of DishArt and CardArt. */
export function describeRecipeArt(recipe) {
  return {
    dishPicture: recipe.picture,
    background: BACKGROUNDS[recipe.rank],
    foodIds: recipe.lines.filter((line) => !line.isStaple).map((line) => line.foodId),
  };
}

/** Fills its parent with a dish and up to four foods. */
export function DishArt({ dishPicture, background, foodIds, maxFoodSize = 42, foodStyle }) {
  // The header of the detail screen shrinks with the screen's height.
  const foodSize = Math.min(maxFoodSize, useWindowDimensions().height / 18);
  const foodPictures = [...new Set(foodIds.map((foodId) => getFood(foodId)?.picture))]
    .filter((picture) => picture && picture !== dishPicture)
    .slice(0, FOOD_POSITIONS.length);

  return (
    <PictureHero pictureName={dishPicture} background={background}>
      {foodPictures.map((picture, index) => (
        <FoodPicture
          key={picture}
          name={picture}
          size={foodSize}
          style={[styles.food, FOOD_POSITIONS[index], foodStyle]}
        />
      ))}
    </PictureHero>
  );
}

/** DishArt, cropped at the top and the bottom to head a card. */
export function CardArt(props) {
  return (
    <View style={styles.cardFrame}>
      <View style={styles.cardContent}>
        <DishArt {...props} maxFoodSize={34} foodStyle={styles.cardFood} />
      </View>
    </View>
  );
}

export function RecipeTile({ recipe }) {
  return (
    <Box background={BACKGROUNDS[recipe.rank]} style={styles.tile}>
      <FoodPicture name={recipe.picture} size={27} />
    </Box>
  );
}

const styles = StyleSheet.create({
  food: { position: "absolute" },
  cardFrame: { height: CARD_ART_HEIGHT, overflow: "hidden" },
  cardContent: { flex: 1, marginVertical: -24 },
  // FOOD_POSITIONS leave room for the back button of the detail screen.
  cardFood: { marginTop: -18 },
  tile: { width: 40, height: 40, borderRadius: 12, alignItems: "center", justifyContent: "center" },
});
