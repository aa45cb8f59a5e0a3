export const STORAGE_ICONS = {
  fridge: "fridge-outline",
  freezer: "snowflake",
  pantry: "cupboard-outline",
};
