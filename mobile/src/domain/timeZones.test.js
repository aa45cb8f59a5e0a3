import { execFileSync } from "node:child_process";

const SCRIPT = `
  const { estimateDate } = require("./mobile/src/domain/ingredientDates");
  const spinach = { foodId: "spinach", category: "produce", storage: "fridge" };
  estimateDate({ ...spinach, purchasedOn: "2027-11-05" }).dateValue;
`;

// Jest cannot change the time zone of its own process. New York's clocks go back on 7 November.
test.each(["America/New_York", "Asia/Seoul"])(
  "an estimate counts calendar days in %s",
  (timeZone) => {
    const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--print", SCRIPT], {
      encoding: "utf8",
      env: { ...process.env, TSX_TSCONFIG_PATH: "jsconfig.json", TZ: timeZone },
    });

    expect(output.trim()).toBe("2027-11-10");
  },
);
