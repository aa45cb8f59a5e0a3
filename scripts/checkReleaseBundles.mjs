// Fails if a source map of `expo export mobile` lists a development or test file.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

for (const platform of ["ios", "android"]) {
  const directory = path.join("mobile/dist/_expo/static/js", platform);
  const sources = readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );

  assert.ok(sources.includes("/mobile/index.js"), `The ${platform} bundle lacks mobile/index.js.`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|tests)\//.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
