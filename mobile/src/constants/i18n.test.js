import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { ButlerIdEnum } from "@/api/enums";

import { translate } from "./i18n";

function readSources(directory, filePattern) {
  const absoluteDirectory = path.join(__dirname, "../../..", directory);
  return readdirSync(absoluteDirectory, { recursive: true })
    .filter((fileName) => filePattern.test(fileName))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), "utf8"))
    .join("\n");
}

const APP_SOURCE = readSources("mobile/src", /(?<!\.test)\.jsx?$/);
const SERVER_SOURCE = readSources("server/crispin", /\.py$/);

// The app validates or generates the input that these codes reject, so a user never causes them.
const UNREACHABLE_ERROR_CODES = [
  "id_conflict",
  "invalid_barcode",
  "own_account",
  "request_too_large",
];

/** Returns the first group of each match. It fails if `pattern` has stopped matching. */
function findNames(source, pattern) {
  const names = Array.from(source.matchAll(pattern), (match) => match[1]);
  expect(names).not.toHaveLength(0);
  return [...new Set(names)];
}

function isMissing(key) {
  return translate(key, { defaultValue: "missing" }) === "missing";
}

test("every literal translation key has a text", () => {
  const keys = findNames(APP_SOURCE, /\btranslate\(\s*"([^"]+)"/g);

  expect(keys.filter(isMissing)).toEqual([]);
});

test("every butler line has a text for each butler", () => {
  const keys = findNames(APP_SOURCE, /\buseButlerLine\(\s*"([^"]+)"/g).flatMap((key) =>
    ButlerIdEnum.map((butlerId) => `${key}.${butlerId}`),
  );

  expect(keys.filter(isMissing)).toEqual([]);
});

test("every error code of the server has a text", () => {
  const errorClasses = findNames(SERVER_SOURCE, /class (\w+)\(ApiError\)/g).join("|");
  const codes = findNames(SERVER_SOURCE, new RegExp(`\\b(?:${errorClasses})\\(\\s*"(\\w+)"`, "g"));
  const reachableCodes = codes.filter((code) => !UNREACHABLE_ERROR_CODES.includes(code));

  expect(reachableCodes.filter((code) => isMissing(`errors.${code}`))).toEqual([]);
});

test("every quota of the server has a text for its limit", () => {
  const names = findNames(SERVER_SOURCE, /quota\(\s*name="(\w+)"/gi);

  expect(names.filter((name) => isMissing(`errors.${name}_limit_reached`))).toEqual([]);
});

test("every field error code of the server has a text", () => {
  const codes = findNames(SERVER_SOURCE, /\bFieldError\(\s*"\w+",\s*"(\w+)"/g);

  expect(codes.filter((code) => isMissing(`fieldErrors.${code}`))).toEqual([]);
});
