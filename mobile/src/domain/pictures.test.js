import { getPictureName } from "./pictures";

test("a food keeps its picture in another category", () => {
  expect(getPictureName({ foodId: "carrot", category: "frozen" })).toBe("carrot");
});

test("an unknown food has its category's picture", () => {
  expect(getPictureName({ foodId: null, category: "seafood" })).toBe("fish");
});
