import { StyleSheet, useWindowDimensions } from "react-native";

import { FoodPicture } from "@/components/artwork/Artwork";
import { Butler } from "@/components/artwork/Butler";
import { Sticker } from "@/components/artwork/ButlerScene";
import { Box } from "@/components/themed/Box";

const STICKERS = [
  { name: "broccoli", angle: -12, position: { top: "30%", left: "7%" } },
  { name: "tomato", angle: 8, position: { top: "66%", left: "5%" } },
  { name: "cheese-wedge", angle: 10, position: { top: "24%", right: "8%" } },
  { name: "lemon", angle: -8, position: { top: "52%", right: "4%" } },
];

export function WelcomeHero() {
  const height = Math.min(360, useWindowDimensions().height * 0.4);
  return (
    <Box background="primaryContainer" style={[styles.hero, { height }]}>
      <Box background="surface" style={[styles.disc, { width: height, bottom: -height * 0.18 }]} />
      <Box background="surface" style={[styles.disc, { width: height * 0.7, bottom: 0 }]} />
      {STICKERS.map(({ name, angle, position }) => (
        <Sticker key={name} angle={angle} style={position}>
          <FoodPicture name={name} size={height * 0.09} />
        </Sticker>
      ))}
      <Butler size={height * 0.74} />
    </Box>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    justifyContent: "flex-end",
    paddingBottom: 16,
    borderBottomLeftRadius: 40,
    borderBottomRightRadius: 40,
    overflow: "hidden",
  },
  disc: { position: "absolute", aspectRatio: 1, borderRadius: 999, opacity: 0.35 },
});
