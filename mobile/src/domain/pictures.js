const CATEGORY_PICTURES = {
  produce: "broccoli",
  meat: "cut-of-meat",
  seafood: "fish",
  dairy: "glass-of-milk",
  eggs: "egg",
  bakery: "bread",
  cooked: "pot-of-food",
  condiment: "jar",
  drink: "beverage-box",
  frozen: "ice",
  dry: "sheaf-of-rice",
  other: "basket",
};

/** Returns the picture name for anything that has a `category` and optionally a `foodId`. */
export function getPictureName({ category }) {
  return CATEGORY_PICTURES[category];
}
