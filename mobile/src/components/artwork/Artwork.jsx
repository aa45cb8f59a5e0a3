import { memo } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";

import ARTWORK from "@/constants/generated/artwork.json";
import PICTURES from "@/constants/generated/pictures.json";

const DecorativeSvg = memo(function DecorativeSvg({ style, ...svgProps }) {
  return (
    <View aria-hidden style={style}>
      <SvgXml {...svgProps} />
    </View>
  );
});

/** `name` is a file of assets/artwork. */
export function Artwork({ name, ...props }) {
  return <DecorativeSvg xml={ARTWORK[name]} {...props} />;
}

/** `name` is one of the catalog's picture names, such as "leafy-green". */
export function FoodPicture({ name, size, style }) {
  return <DecorativeSvg xml={PICTURES[name]} width={size} height={size} style={style} />;
}
