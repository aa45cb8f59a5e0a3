import { assert, property, string } from "fast-check";

import { suggestNames } from "./nameSuggestions";

const LASAGNE = { name: "Nan’s spinach lasagne", foodId: null, category: "cooked" };

test("a suggestion completes the last name and keeps the rest of the text", () => {
  expect(suggestNames("milk, 200 g spin", [])[0].completedText).toBe("milk, 200 g Spinach");
});

test("the household's own names come before the catalog's", () => {
  const names = suggestNames("spin", [LASAGNE]).map(({ name }) => name);

  expect(names.slice(0, 2)).toEqual([LASAGNE.name, "Spinach"]);
});

test("a name in both the history and the catalog is offered once", () => {
  const suggestions = suggestNames("spin", [{ ...LASAGNE, name: "spinach" }]);

  expect(suggestions.filter(({ name }) => /^spinach$/i.test(name))).toHaveLength(1);
});

test("after a comma, recent names are offered for the next food", () => {
  expect(suggestNames("milk, ", [LASAGNE])[0].completedText).toBe(`milk, ${LASAGNE.name}`);
});

test("any text gives at most eight suggestions", () => {
  assert(
    property(string({ unit: "binary-ascii" }), (text) => suggestNames(text, [LASAGNE]).length <= 8),
  );
});

test("text that is too long to be saved gets no suggestions", () => {
  expect(suggestNames("milk, ".repeat(200), [])).toEqual([]);
});

test("text without a name gets the same suggestions as no text", () => {
  const listNames = (text) => suggestNames(text, []).map(({ name }) => name);

  expect(listNames("...")).toEqual(listNames(""));
});

test("a suggestion keeps the line breaks of a pasted list", () => {
  expect(suggestNames("milk\r\nspin", [])[0].completedText).toBe("milk\nSpinach");
});

test("an earlier name that reads as a list is completed in quotation marks", () => {
  const [{ completedText }] = suggestNames("chick", [{ ...LASAGNE, name: "Chicken and rice" }]);

  expect(completedText).toBe('"Chicken and rice"');
});

test("without text, food that is in stock is not offered", () => {
  const suggestions = suggestNames("", [{ ...LASAGNE, name: "Milk", status: "active" }]);

  expect(suggestions.map(({ name }) => name)).not.toContain("Milk");
});
