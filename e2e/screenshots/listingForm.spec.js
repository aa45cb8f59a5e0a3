import { getButton } from "../support/actions";
import { expect, test } from "../support/fixtures";
import { addIngredients } from "../support/ingredients";
import { createNeighbourhood, postListing } from "../support/sharing";
import { captureState } from "../support/sharingScreens";

test("listing form", async ({ createAccount, openApp }) => {
  const account = await createNeighbourhood(createAccount)("Alex");
  await addIngredients(account, [
    { name: "Sourdough loaf", category: "bakery", storage: "pantry", dateKind: "best_before" },
    { name: "Onions", foodId: "onion", category: "produce", quantity: "6" },
  ]);
  const page = await openApp(account, { path: "/share" });
  await getButton(page, "Offer food").click();
  await captureState(page, "form-blank", "What can you spare?");
  await getButton(page, "Post listing").click();
  await captureState(page, "form-errors", "Please fill this in.");
  await getButton(page, "Sourdough loaf").click();
  await page.getByLabel("Description").fill("Unsliced and still in its paper bag.");
  await captureState(page, "form", "From your pantry");
  await getButton(page, "Change").click();
  const map = page.getByTestId("map").last();
  await map.dragTo(map, { targetPosition: { x: 20, y: 20 } });
  await getButton(page, "Use this area").click();
  await page.evaluate(() => localStorage.setItem("cameraPermission", "denied"));
  await getButton(page, "Add a photo").click();
  await captureState(page, "form-camera-denied", "The camera is switched off");
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Choose from gallery").click();
  await (await fileChooser).setFiles("dev/samples/shelf.jpg");
  await expect(getButton(page, "Remove photo")).toBeVisible();
  await page.route("**/media", (route) =>
    route.fulfill({ status: 503, json: { code: "storage_unavailable" } }),
  );
  await getButton(page, "Post listing").click();
  await captureState(page, "form-upload-failed", "The photo couldn’t be saved");
  await page.unroute("**/media");
  await getButton(page, "Post listing").click();
  await getButton(page, "Edit listing").click();
  await page.getByLabel("Title").fill("Seeded sourdough");
  await getButton(page, "Save changes").click();
  await captureState(page, "sharer-posted", "Listing updated");
  await Promise.all(Array.from({ length: 9 }, () => postListing(account)));
  await getButton(page, "Back").click();
  await getButton(page, "Offer food").click();
  await captureState(page, "form-limit", "10 active listings");
});
