const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const COLOR_SCHEMES = ["light", "dark"];
const LAYOUT_DURATION_MS = 450;
const COLOR_CHANGE_DURATION_MS = 350;

/**
 * Writes screenshots/<name>.png: the current screen at both sizes, in light and dark. The optional
 * `subject` locator is scrolled into view at each size.
 */
export async function captureScreen(page, name, subject) {
  const images = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DURATION_MS);
    await subject?.evaluate((element) => element.scrollIntoView({ block: "center" }));
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(COLOR_CHANGE_DURATION_MS);
      const png = await page.screenshot();
      images.push(`<img src="data:image/png;base64,${png.toString("base64")}">`);
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await page.emulateMedia({ colorScheme: COLOR_SCHEMES[0] });

  const sheetPage = await page.context().browser().newPage();
  await sheetPage.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 12px; padding: 12px; background: #8fa1ad">${images.join("")}</main>`,
  );
  await sheetPage.getByRole("main").screenshot({ path: `screenshots/${name}.png` });
  await sheetPage.close();
}
