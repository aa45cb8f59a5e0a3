import { StyleSheet, View } from "react-native";

import { FoodPicture } from "@/components/artwork/Artwork";
import { Box } from "@/components/themed/Box";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { getPictureName } from "@/domain/pictures";
import { useColors } from "@/hooks/useColors";

/** A translucent disc that stands for an area, with `children` at its centre. */
export function AreaDisc({ size, children }) {
  const { brand } = useColors();
  const discStyle = {
    width: size,
    height: size,
    borderColor: brand,
    backgroundColor: `${brand}38`,
  };
  return <View style={[styles.disc, styles.areaDisc, discStyle]}>{children}</View>;
}

/** The marker of one cell's `listings`. Android clips a marker to its bounds, so they are padded. */
export function FoodPin({ listings, isSelected }) {
  return (
    <View style={[styles.disc, styles.bounds]}>
      <Box
        background="surface"
        border={isSelected ? "primary" : "outline"}
        style={[styles.disc, styles.pin, isSelected && styles.selectedPin]}
      >
        <FoodPicture name={getPictureName(listings[0])} size={isSelected ? 34 : 27} />
      </Box>
      {listings.length > 1 && (
        <Box background="primary" style={[styles.disc, styles.count]}>
          <Text variant="labelMedium" color="onPrimary" allowFontScaling={false}>
            {listings.length}
          </Text>
        </Box>
      )}
    </View>
  );
}

export function HomePin() {
  return (
    <View style={styles.home}>
      <Box background="primary" border="surface" style={[styles.disc, styles.homeDot]} />
      <Box background="surface" style={[styles.disc, styles.homeLabel]}>
        <Text variant="labelMedium" allowFontScaling={false}>
          {translate("sharing.area.yours")}
        </Text>
      </Box>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: 999 },
  areaDisc: { borderWidth: 2 },
  bounds: { width: 60, height: 60 },
  pin: {
    width: 44,
    height: 44,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: "0 2px 5px rgba(9, 22, 30, 0.22)",
  },
  selectedPin: { width: 56, height: 56, borderWidth: 3 },
  count: { position: "absolute", top: 1, right: 1, minWidth: 21, height: 21, paddingHorizontal: 4 },
  // The top padding equals the label's height, which puts the dot at the centre.
  home: { alignItems: "center", paddingTop: 28 },
  homeDot: { width: 20, height: 20, borderWidth: 3 },
  homeLabel: { height: 24, marginTop: 4, paddingHorizontal: 10 },
});
