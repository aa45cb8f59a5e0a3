// Prints how long the app's web build takes for its most frequent actions. It asserts no limit.
import { listFoods } from "@/domain/catalog";

import { getButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { addIngredients } from "../support/ingredients";

const INGREDIENT_COUNTS = [200, 2000];
const REPEAT_COUNT = 5;
// Lets the sync and the animations of one action finish before the next is timed.
const IDLE_DURATION_MS = 1000;

function buildIngredients(count) {
  const foods = listFoods();
  return Array.from({ length: count }, (_, index) => {
    const { id, name, category, storage } = foods[(index * 7) % foods.length];
    return { name, foodId: id, category, storage, daysLeft: (index % 40) - 2 };
  });
}

/** Runs in the page. A role locator would add its own work to the time. */
function hasElement(selector) {
  return document.querySelector(selector) !== null;
}

/** Resolves to the milliseconds from `runAction` until the CSS `selector` matches. */
async function measureAction(page, runAction, selector) {
  await page.waitForTimeout(IDLE_DURATION_MS);
  const startTime = performance.now();
  await runAction();
  await page.waitForFunction(hasElement, selector);
  return performance.now() - startTime;
}

async function measureSession(page, ingredientCount) {
  const launch = await measureAction(
    page,
    () => page.reload({ waitUntil: "commit" }),
    '[role="button"][aria-label*="days over"]',
  );

  await page.getByLabel("Search your food").focus();
  const search = await measureAction(
    page,
    () => page.keyboard.press("c"),
    `[aria-label^="All "]:not([aria-label="All ${ingredientCount}"])`,
  );

  const { x, y, width, height } = await getButton(page, "Add manually").boundingBox();
  const form = await measureAction(
    page,
    () => page.mouse.click(x + width / 2, y + height / 2),
    '[aria-label^="Suggestion: "]',
  );
  const name = await measureAction(
    page,
    () => page.keyboard.insertText("spinach"),
    '[aria-label="Category: Produce"]',
  );

  await page.goto("/");
  return {
    "Launch to list": launch,
    "First search keystroke": search,
    "Open the form": form,
    "Type a name in the form": name,
  };
}

function getMedian(values) {
  return Math.round(values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)]);
}

function formatTable(sessionsByCount) {
  const headings = INGREDIENT_COUNTS.map((count) => `${count.toLocaleString("en-GB")} ingredients`);
  const rows = Object.keys(sessionsByCount[0][0]).map((action) => [
    action,
    ...sessionsByCount.map((sessions) => getMedian(sessions.map((session) => session[action]))),
  ]);
  const header = ["Median, ms", ...headings];
  return [header, header.map(() => "---"), ...rows]
    .map((cells) => `| ${cells.join(" | ")} |`)
    .join("\n");
}

test("launch, search and the ingredient form", async ({ createAccount, openApp }) => {
  const sessionsByCount = [];
  for (const ingredientCount of INGREDIENT_COUNTS) {
    const account = await createAccount();
    await addIngredients(account, buildIngredients(ingredientCount));
    const page = await openApp(account);
    await expect(page.getByRole("radio", { name: `All ${ingredientCount}` })).toBeVisible();

    const sessions = [];
    while (sessions.length < REPEAT_COUNT) {
      sessions.push(await measureSession(page, ingredientCount));
    }
    sessionsByCount.push(sessions);
    await page.close();
  }
  console.log(formatTable(sessionsByCount));
});
