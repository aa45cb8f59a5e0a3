import { StyleSheet } from "react-native";

import { Box } from "./Box";
import { Text } from "./Text";

const BACKGROUNDS = ["tilePurple", "tileOrange", "tileYellow", "tileBlue", "tileGreen"];

export function InitialAvatar({ name, size = 40 }) {
  const [initial] = name.toUpperCase();
  return (
    <Box
      aria-hidden
      background={BACKGROUNDS[initial.codePointAt(0) % BACKGROUNDS.length]}
      style={[styles.avatar, { width: size, height: size }]}
    >
      <Text
        variant={size > 48 ? "headlineSmall" : "titleMedium"}
        weight="bold"
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: 999, alignItems: "center", justifyContent: "center" },
});
