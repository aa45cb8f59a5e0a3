import { StyleSheet } from "react-native";

import { Box } from "@/components/themed/Box";
import { useButlerId } from "@/hooks/useButler";

import { Artwork } from "./Artwork";

const PORTRAIT_VIEW_BOX = "37 19 166 166";

export const BUTLER_BACKGROUNDS = {
  butler1: "primaryContainer",
  butler2: "tileGreen",
  butler3: "tileYellow",
  butler4: "tilePurple",
};

/** `pose` is "neutral", "happy", "concerned" or "searching". `butlerId` defaults to the user's. */
export function Butler({ butlerId, pose = "neutral", size, ...props }) {
  const ownButlerId = useButlerId();
  return (
    <Artwork name={`${butlerId ?? ownButlerId}-${pose}`} width={size} height={size} {...props} />
  );
}

export function ButlerAvatar({
  butlerId,
  pose,
  size = 48,
  background,
  viewBox = PORTRAIT_VIEW_BOX,
}) {
  const ownButlerId = useButlerId();
  return (
    <Box
      background={background ?? BUTLER_BACKGROUNDS[butlerId ?? ownButlerId]}
      style={[styles.avatar, { width: size, height: size }]}
    >
      <Butler butlerId={butlerId} pose={pose} size={size} viewBox={viewBox} />
    </Box>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: 999, overflow: "hidden" },
});
