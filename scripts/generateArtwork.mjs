// Bundles our SVG files, and the food subset of Fluent Emoji, as JSON that Metro can import.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const ARTWORK_DIRECTORY = "mobile/assets/artwork";
const OUTPUT_DIRECTORY = "mobile/src/constants/generated";

const require = createRequire(import.meta.url);
const { icons, width, height } = require("@iconify-json/fluent-emoji-flat/icons.json");

const pictureNames = require("../server/crispin/catalog/data/pictures.json");

function writeEntries(fileName, entries) {
  const json = JSON.stringify(Object.fromEntries(entries), null, 1);
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
}

writeEntries(
  "artwork.json",
  readdirSync(ARTWORK_DIRECTORY).map((fileName) => [
    path.parse(fileName).name,
    readFileSync(path.join(ARTWORK_DIRECTORY, fileName), "utf8").trim(),
  ]),
);
writeEntries(
  "pictures.json",
  pictureNames.map((name) => [
    name,
    `<svg viewBox="0 0 ${width} ${height}">${icons[name].body}</svg>`,
  ]),
);
