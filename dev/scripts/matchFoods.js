// Reads JSON Lines of { text } on stdin and prints the app's match and shelf life for each.
import { createInterface } from "node:readline";

import { matchFood } from "@/domain/foodMatching";
import { getShelfLifeDays } from "@/domain/shelfLife";

const STORAGES = ["fridge", "freezer", "pantry"];

function describeMatch(text) {
  const { food, category } = matchFood(text);
  const ingredient = { foodId: food?.id ?? null, category };
  const shelfLifeDays = Object.fromEntries(
    STORAGES.map((storage) => [storage, getShelfLifeDays(ingredient, storage)]),
  );
  return { ...ingredient, shelfLifeDays };
}

createInterface({ input: process.stdin }).on("line", (line) => {
  if (line.trim() !== "") {
    console.log(JSON.stringify(describeMatch(JSON.parse(line).text)));
  }
});
