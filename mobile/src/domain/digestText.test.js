import cases from "@tests/cases/digest-text.json";

import { buildDigestText } from "./digestText";
import { listDueFoods } from "./dueFoods";

test.each(cases)("$description", ({ foods, butlerId, today, expected }) => {
  const text = buildDigestText(listDueFoods(foods, today, 2), { butlerId, today });

  expect(text).toMatchObject(expected);
});
