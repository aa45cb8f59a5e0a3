import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const RECEIPT_TEXT = `
         CORNER GROCER

SEMI SKMD MLK 2L            1.65
FREE RANGE EGGS 12PK        2.95
CHKN BRST 650G              4.80
BANANAS LOOSE
  0.845 kg @ 1.00/kg        0.85
AVOCADO                     2.40
  3 @ 0.80
MATURE CHDDR 350G           3.10
CHEDDAR OFFER              -0.50
LEMON WASHING UP LIQUID     1.20
CARRIER BAG                 0.30

TOTAL                      16.75
CARD                       16.75
`;

/**
 * Resolves to the image file of a receipt with six foods. It is rendered for each run, because the
 * recognizer accepts a purchase date only if it is plausible on the server's current date.
 */
export async function renderReceipt(browser, purchasedOn) {
  const dateText = format(parseISO(purchasedOn), "dd MMM yyyy").toUpperCase();
  const style = "display: inline-block; padding: 60px; font: 32px/1.7 monospace";
  const page = await browser.newPage();
  await page.setContent(`<pre style="${style}">${RECEIPT_TEXT}\n${dateText} 17:42</pre>`);
  const buffer = await page.locator("pre").screenshot({ type: "jpeg" });
  await page.close();
  return { name: "receipt.jpg", mimeType: "image/jpeg", buffer };
}
