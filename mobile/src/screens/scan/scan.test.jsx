import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "@tests/builders/profile";
import { buildScanItem } from "@tests/builders/scan";
import { listSyncedChanges, listSyncedRows } from "@tests/fakes/sync";
import { listRequestBodies, renderApp } from "@tests/renderApp";

import { createAccountStorage } from "@/storage/accountStorage";

async function takePhoto(scanResults, options) {
  const app = await renderApp({ route: ["Scan"], scanResults, ...options });
  const pressButton = async (name) => app.user.press(await screen.findByLabelText(name));
  await pressButton("Take a photo");
  return { ...app, pressButton };
}

test("a denied camera leaves the gallery, manual entry and a link to settings", async () => {
  await takePhoto([], {
    configure: ({ services }) => services.photos.requestCameraPermission.mockResolvedValue(false),
  });

  expect(await screen.findByText("Open phone settings")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Choose from gallery" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Add manually" })).toBeEnabled();
  expect(screen.queryByText("Take a photo")).not.toBeOnTheScreen();
});

test.each([
  ["You’re offline", { isOnline: false }],
  ["No scans left today", { scanQuota: { remaining: 0 } }],
])("%s replaces the camera button", async (title, options) => {
  await renderApp({ route: ["Scan"], ...options });

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryByText("Take a photo")).not.toBeOnTheScreen();
});

test("signing out with an unsaved review asks first", async () => {
  const { pressButton } = await takePhoto([{}]);
  await screen.findByText("I found 2 items");
  await pressButton("Back");
  await pressButton("Profile");
  await pressButton(/^Settings/);

  await pressButton("Sign out");

  expect(screen.getByText("A scan isn’t saved yet")).toBeOnTheScreen();
});

test("a photo without food asks for more light", async () => {
  await takePhoto([{ error: "no_food" }]);

  expect(await screen.findByText("I couldn’t see any food — try more light")).toBeOnTheScreen();
});

test("a retry after the timeout scans the same photo without uploading it again", async () => {
  const { api, pressButton } = await takePhoto([{ error: "scan_timeout" }, {}]);

  await pressButton("Try again");

  expect(await screen.findByText("I found 2 items")).toBeOnTheScreen();
  expect(api.history.post.filter(({ url }) => url === "/media")).toHaveLength(1);
});

test("a retry after a failed request repeats the scan ID, so it counts once", async () => {
  const { api, pressButton } = await takePhoto([], {
    configure: (app) => app.api.onPost("/scans").reply(400, { code: "photo_not_found" }),
  });

  await pressButton("Try again");

  await waitFor(() => expect(listRequestBodies(api, "post", "/scans")).toHaveLength(2));
  const [first, second] = listRequestBodies(api, "post", "/scans");
  expect(second.id).toBe(first.id);
});

test.each(["Cancel", "Close"])("%s cancels the running scan on the server", async (label) => {
  const { api, pressButton } = await takePhoto([{ state: "processing" }]);
  await screen.findByText("Uploaded");

  await pressButton(label);

  const [{ id }] = listRequestBodies(api, "post", "/scans");
  await waitFor(() => expect(api.history.delete).toMatchObject([{ url: `/scans/${id}` }]));
});

test("ticking an unknown barcode asks for its name, which is saved with it", async () => {
  const barcode = "02001234567893";
  const item = buildScanItem({ name: "", foodId: null, barcode, confidence: 0.3 });
  const { pressButton } = await takePhoto([{ items: [item] }]);

  await pressButton("Unknown product");
  fireEvent.changeText(screen.getByLabelText("Name"), "Kefir");
  await pressButton("Keep this item");
  await waitFor(() => expect(screen.getByLabelText("Save 1 item")).toBeEnabled());
  await pressButton("Save 1 item");

  await waitFor(() =>
    expect(listSyncedRows("ingredients")).toMatchObject([{ name: "Kefir", barcode }]),
  );
});

test("a draft that outlives its save adds nothing when it is saved again", async () => {
  const storage = createAccountStorage(buildProfile().id);
  const { pressButton } = await takePhoto([{}]);
  await screen.findByText("I found 2 items");
  const draft = await storage.readValue("scanDraft");
  await pressButton("Save 2 items");
  await waitFor(() => expect(listSyncedRows("ingredients")).toHaveLength(2));
  screen.unmount();
  await storage.writeValue("scanDraft", draft);
  await renderApp({ route: ["ScanReview"], ingredients: listSyncedRows("ingredients") });

  await pressButton("Save 2 items");

  await waitFor(() => expect(listSyncedChanges()).toHaveLength(2));
  expect(listSyncedRows("ingredients")).toHaveLength(2);
});

test("a new scan first offers the unfinished review", async () => {
  const { pressButton } = await takePhoto([{}]);
  await pressButton("Back");

  await pressButton("Scan my fridge");

  expect(await screen.findByText("Your last scan is waiting")).toBeOnTheScreen();
});

test("Undo after saving brings the review back", async () => {
  const { pressButton } = await takePhoto([{}]);
  await pressButton("Save 2 items");

  await pressButton("Undo");

  expect(await screen.findByText("2 items aren’t saved yet")).toBeOnTheScreen();
});

test("a missed food's name stays when its sheet is dismissed and reopened", async () => {
  const { pressButton } = await takePhoto([{}]);
  await pressButton("Add something I missed");
  fireEvent.changeText(screen.getByLabelText("Name"), "spinach, 4 eg");

  await pressButton("Close");
  await pressButton("Add something I missed");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("spinach, 4 eg");
});

test("dismissing an invalid correction asks first", async () => {
  const { pressButton } = await takePhoto([{}]);
  await pressButton(/^Edit Milk/);
  fireEvent.changeText(screen.getByLabelText("Quantity"), "1,2,3");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a review of mostly unsure rows says which photos work better", async () => {
  await takePhoto([{ items: [buildScanItem({ confidence: 0.4 })] }]);

  expect(await screen.findByText(/one shelf up close/)).toBeOnTheScreen();
});

test("a row whose date has passed is marked", async () => {
  await takePhoto([{ items: [buildScanItem({ printedDate: "2020-01-01" })] }]);

  expect(await screen.findByText("Past date")).toBeOnTheScreen();
});
