import cases from "@tests/cases/area-cells.json";
import * as fc from "fast-check";

import { getAreaCell, getCellCenter } from "./areaCell";

test.each(cases)("$name is in cell $expectedCell", ({ latitude, longitude, expectedCell }) => {
  expect(getAreaCell({ latitude, longitude })).toBe(expectedCell);
});

test.each(cases)(
  "cell $expectedCell has the server's centre",
  ({ expectedCell, expectedCenter }) => {
    const { latitude, longitude } = getCellCenter(expectedCell);

    expect([latitude, longitude]).toEqual(expectedCenter.map((value) => expect.closeTo(value, 5)));
  },
);

test("the centre of every cell lies in that cell", () => {
  const coordinates = fc.record({
    latitude: fc.double({ min: -90, max: 90, noNaN: true }),
    longitude: fc.double({ min: -360, max: 360, noNaN: true }),
  });

  fc.assert(
    fc.property(coordinates.map(getAreaCell), (cell) => getAreaCell(getCellCenter(cell)) === cell),
    { seed: 1 },
  );
});
