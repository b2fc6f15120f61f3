import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { LOGINS } from "../../../dev/demo/logins";

const SHIPPED_DIRECTORIES = ["app", "src", "domain/src", "server/src"];
const GENERATED_DIRECTORIES = ["node_modules", "dist", ".expo"];
const TEXT_FILE_PATTERN = /\.(tsx?|m?js|json|html|css|sql|map)$/;
/** A string literal that minification leaves as it is, and that is too long to match by chance. */
const PHRASE_PATTERN = /(?<=")[A-Z][\w.,:-]* [\w .,:-]{14,}(?=")/g;

function readTextFiles(directory: string): string {
  const contents = readdirSync(directory, { withFileTypes: true }).map((entry) => {
    const path = join(directory, entry.name);
    if (entry.isDirectory() && !GENERATED_DIRECTORIES.includes(entry.name))
      return readTextFiles(path);
    return TEXT_FILE_PATTERN.test(entry.name) ? readFileSync(path, "utf8") : "";
  });
  return contents.join("\n");
}

function listPhrases(directory: string) {
  return readTextFiles(directory).match(PHRASE_PATTERN) ?? [];
}

test.each(["dist/web", "dist/server"])("%s holds no text that only dev/ has", (directory) => {
  const shippedSource = SHIPPED_DIRECTORIES.map(readTextFiles).join("\n");
  const devPhrases = listPhrases("dev").filter((phrase) => !shippedSource.includes(phrase));
  const usernames = Object.values(LOGINS).map(({ username }) => `"${username}"`);
  const build = readTextFiles(directory);

  expect(devPhrases).not.toEqual([]);
  expect([...devPhrases, ...usernames].filter((text) => build.includes(text))).toEqual([]);
});

test.each(["dist/web", "dist/server"])("the same search finds shipped text in %s", (directory) => {
  const build = readTextFiles(directory);

  expect(listPhrases("domain/src").filter((phrase) => build.includes(phrase))).not.toEqual([]);
});

test("the server bundles only its own modules and the domain's", () => {
  // esbuild starts each bundled module with its path, relative to server/.
  const modulePaths = readTextFiles("dist/server").match(/(?<=^\/\/ )\S+\.\w+$/gm);

  expect(modulePaths).toContain("src/main.ts");
  const allowedPattern = /^(src\/|package\.json|\.\.\/domain\/src\/|\.\.\/node_modules\/)/;
  expect(modulePaths.filter((path) => !allowedPattern.test(path))).toEqual([]);
});
