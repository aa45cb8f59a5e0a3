import { getButton } from "./actions";

/** Presses a button that opens the camera or the gallery, and answers it with `file`. */
export async function submitPhoto(page, file, buttonName = "Choose from gallery") {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** Opens the date field whose name starts with `label`, and picks `date` ("YYYY-MM-DD"). */
export async function pickDate(page, label, date) {
  await getButton(page, new RegExp(`^${label}[:,]`)).click();
  await page.locator("input[type=date]").fill(date);
  await getButton(page, "Done").click();
}

export function getNameField(page) {
  return page.getByRole("textbox", { name: "Name", exact: true });
}

export async function submitBarcode(page, digits) {
  await page.getByLabel("Number under the barcode").fill(digits);
  await getButton(page, "Look it up").click();
}
