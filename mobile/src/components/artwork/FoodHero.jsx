import { StyleSheet, View } from "react-native";

import { Box } from "@/components/themed/Box";
import { CATEGORY_TILE_COLORS } from "@/constants/colors";
import { getPictureName } from "@/domain/pictures";

import { FoodPicture } from "./Artwork";
import { RemotePhoto } from "./RemotePhoto";

/** The `hero` of a DetailScreen: the photo if there is one, otherwise the food's picture. */
export function FoodHero({ food, photoKey, photoLabel }) {
  return (
    <PictureHero
      pictureName={getPictureName(food)}
      background={CATEGORY_TILE_COLORS[food.category]}
    >
      {photoKey && (
        <RemotePhoto photoKey={photoKey} label={photoLabel} style={StyleSheet.absoluteFill} />
      )}
    </PictureHero>
  );
}

/** Fills its parent with a picture on two concentric discs. `children` are drawn over it. */
export function PictureHero({ pictureName, background, children }) {
  return (
    <Box background={background} style={styles.hero}>
      <Box background="surface" style={[styles.disc, styles.outerDisc]} />
      <Box background="surface" style={[styles.disc, styles.innerDisc]} />
      <View style={styles.picture}>
        <FoodPicture name={pictureName} size="100%" style={StyleSheet.absoluteFill} />
      </View>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  hero: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  disc: { position: "absolute", aspectRatio: 1, borderRadius: 999 },
  outerDisc: { height: "88%", opacity: 0.4 },
  innerDisc: { height: "60%" },
  picture: { height: "42%", aspectRatio: 1 },
});
