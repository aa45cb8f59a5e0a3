import { StyleSheet } from "react-native";

import { Box } from "@/components/themed/Box";
import { CATEGORY_TILE_COLORS } from "@/constants/colors";
import { getPictureName } from "@/domain/pictures";

import { FoodPicture } from "./Artwork";
import { RemotePhoto } from "./RemotePhoto";

/** `food` has a `category` and optionally a `foodId`. A `photoKey` covers the picture once loaded. */
export function FoodTile({ food, photoKey, size = 40 }) {
  return (
    <Box
      background={CATEGORY_TILE_COLORS[food.category]}
      style={[styles.tile, { width: size, height: size, borderRadius: size > 48 ? 16 : 12 }]}
    >
      <FoodPicture name={getPictureName(food)} size={Math.round(size * 0.68)} />
      {photoKey && <RemotePhoto photoKey={photoKey} style={StyleSheet.absoluteFill} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
