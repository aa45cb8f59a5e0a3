import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildIngredient } from "@tests/builders/ingredient";
import { listSyncedChanges, listSyncedRows } from "@tests/fakes/sync";
import { renderApp } from "@tests/renderApp";

const UNLISTED_BARCODE = "2001234567893";

async function openForm({ params, ...options } = {}) {
  const app = await renderApp({ route: ["IngredientForm", params], ...options });
  const pressButton = (name) => app.user.press(screen.getByRole("button", { name }));
  return { ...app, pressButton };
}

function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function expectSavedRows(expectedRows) {
  return waitFor(() => expect(listSyncedRows("ingredients")).toMatchObject(expectedRows));
}

test("the return key saves a name once, however often it is pressed", async () => {
  await openForm();
  fillField("Name", "6 eggs");

  fireEvent(screen.getByLabelText("Name"), "submitEditing");
  fireEvent(screen.getByLabelText("Name"), "submitEditing");

  await expectSavedRows([{ name: "Eggs", quantity: "6" }]);
});

test("an invalid quantity shows an error and keeps the form", async () => {
  const { pressButton } = await openForm();
  fillField("Name", "Rice");
  fillField("Quantity", "1,2,3");

  await pressButton("Save");

  expect(await screen.findByText(/^Enter a number/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Rice");
});

test("Save and add another leaves an empty form", async () => {
  const { pressButton } = await openForm();
  await pressButton("Suggestion: Milk");

  await pressButton("Save and add another");

  await expectSavedRows([{ name: "Milk" }]);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("a list that was kept as one item can be split again", async () => {
  const { pressButton } = await openForm();
  fillField("Name", "chicken and rice");
  await pressButton("It’s all one item");

  await pressButton("These are separate items");

  expect(screen.getByText("2 items")).toBeOnTheScreen();
});

test("food in the wrong storage gets a hint", async () => {
  const { user } = await openForm();
  fillField("Name", "Chicken");

  await user.press(screen.getByRole("radio", { name: "Pantry" }));

  expect(screen.getByText(/It belongs in the fridge/)).toBeOnTheScreen();
});

test("a past date is accepted with a hint", async () => {
  const { pressButton } = await openForm();
  fillField("Name", "Milk");
  await pressButton(/^Use by:/);

  fireEvent(screen.getByTestId("date-time-picker"), "confirm", new Date(2027, 2, 2));
  expect(screen.getByText(/That date was 7 days ago/)).toBeOnTheScreen();
  await pressButton("Save");

  await expectSavedRows([{ dateValue: "2027-03-02", dateEstimated: false }]);
});

test("a quick date stays when the name changes", async () => {
  const { user } = await openForm();
  await user.press(screen.getByRole("radio", { name: "In 3 days" }));

  fillField("Name", "Milk");

  expect(screen.getByLabelText("Use by: Fri 12 Mar")).toBeOnTheScreen();
});

test("leaving with typed text asks first", async () => {
  const { pressButton } = await openForm();
  fillField("Name", "Tofu");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("editing sends only the changed field", async () => {
  const milk = buildIngredient();
  const { pressButton } = await openForm({
    ingredients: [milk],
    params: { ingredientId: milk.id },
  });
  fillField("Note (optional)", "For the custard");

  await pressButton("Save");

  await waitFor(() => expect(listSyncedChanges()[0].fields).toEqual({ note: "For the custard" }));
});

test("a barcode read by the camera fills name and brand from the server", async () => {
  const { api, pressButton } = await openForm();
  const product = { name: "Smoked tofu", brand: "Hedgerow", size: "225 g" };
  api.onGet(/^\/products\//).reply(200, product);
  await pressButton("Scan barcode number");

  fireEvent(await screen.findByTestId("barcode-camera"), "read", UNLISTED_BARCODE);

  expect(await screen.findByDisplayValue("Smoked tofu")).toBeOnTheScreen();
  expect(screen.getByLabelText("Brand (optional)")).toHaveDisplayValue("Hedgerow");
});

test("a wrong check digit asks to check the number", async () => {
  const { pressButton } = await openForm();
  await pressButton("Scan barcode number");
  fillField("Number under the barcode", "036000291453");

  await pressButton("Look it up");

  expect(await screen.findByText(/^Check the number/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("036000291453")).toBeOnTheScreen();
});

test("without camera or connection, a typed barcode finds an earlier entry", async () => {
  const kefir = buildIngredient({ name: "Kefir", barcode: `0${UNLISTED_BARCODE}` });
  const { services, pressButton } = await openForm({ ingredients: [kefir], isOnline: false });
  services.photos.requestCameraPermission.mockResolvedValue(false);
  await pressButton("Scan barcode number");
  await screen.findByText("The camera is switched off");

  fillField("Number under the barcode", UNLISTED_BARCODE);
  await pressButton("Look it up");

  expect(await screen.findByDisplayValue("Kefir")).toBeOnTheScreen();
});

test("the form and the photographed date survive a restart while the camera is open", async () => {
  const { services, pressButton } = await openForm();
  const photo = await services.photos.takePhoto();
  services.photos.takePhoto.mockReturnValue(new Promise(() => {}));
  fillField("Name", "Spinach");
  await pressButton("Photograph the date");
  screen.unmount();

  await renderApp({
    scanResults: [{ printedDate: "2027-03-19", dateKind: "use_by" }],
    configure: (app) => app.services.photos.getPendingPhoto.mockResolvedValue(photo),
  });

  expect(await screen.findByLabelText("Use by: Fri 19 Mar")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Spinach");
});
