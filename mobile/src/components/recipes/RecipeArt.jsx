import { StyleSheet } from "react-native";

import { FoodPicture } from "@/components/artwork/Artwork";
import { PictureHero } from "@/components/artwork/FoodHero";
import { Box } from "@/components/themed/Box";
import { getFood } from "@/domain/catalog";

const BACKGROUNDS = ["tileYellow", "tileGreen", "tileOrange", "tileBlue", "tileRed"];

const INGREDIENT_POSITIONS = [
  { left: "10%", top: "30%", transform: [{ rotate: "-12deg" }] },
  { right: "10%", top: "30%", transform: [{ rotate: "10deg" }] },
  { left: "8%", top: "62%", transform: [{ rotate: "-8deg" }] },
  { right: "8%", top: "62%", transform: [{ rotate: "14deg" }] },
];

/** Fills its parent with the dish and up to four of its ingredients. */
export function RecipeArt({ recipe, ingredientSize }) {
  const pictureNames = recipe.lines
    .filter((line) => !line.isStaple)
    .map((line) => getFood(line.foodId)?.picture)
    .filter((pictureName) => pictureName && pictureName !== recipe.picture);

  return (
    <PictureHero pictureName={recipe.picture} background={getBackground(recipe)}>
      {[...new Set(pictureNames)].slice(0, INGREDIENT_POSITIONS.length).map((name, index) => (
        <FoodPicture
          key={name}
          name={name}
          size={ingredientSize}
          style={[styles.ingredient, INGREDIENT_POSITIONS[index]]}
        />
      ))}
    </PictureHero>
  );
}

export function RecipeTile({ recipe }) {
  return (
    <Box background={getBackground(recipe)} style={styles.tile}>
      <FoodPicture name={recipe.picture} size={27} />
    </Box>
  );
}

/** Varies between dishes, and is the same for one dish on every screen. */
function getBackground({ title }) {
  return BACKGROUNDS[title.length % BACKGROUNDS.length];
}

const styles = StyleSheet.create({
  ingredient: { position: "absolute" },
  tile: { width: 40, height: 40, borderRadius: 12, alignItems: "center", justifyContent: "center" },
});
