import { translate } from "@/constants/i18n";

const ICONS = {
  usedUp: "check",
  usedSome: "circle-slice-3",
  buyAgain: "basket-plus-outline",
  discard: "delete-variant",
  share: "hand-heart-outline",
  freeze: "snowflake",
  thaw: "snowflake-melt",
  move: "swap-horizontal",
  opened: "package-variant",
  edit: "pencil-outline",
  delete: "trash-can-outline",
};

/** Gives an action the same label and icon in a swipe, on a tile and on a button. */
export function buildAction(name, onPress) {
  return { label: translate(`fridge.actions.${name}`), icon: ICONS[name], onPress };
}
