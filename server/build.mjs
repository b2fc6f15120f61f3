import { cp, readFile, rm } from "node:fs/promises";
import { build } from "esbuild";

const { dependencies } = JSON.parse(await readFile("package.json", "utf8"));

await build({
  entryPoints: { main: "src/main.ts", cli: "src/cli/main.ts" },
  outdir: "../dist/server",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  // The domain package is TypeScript source, so it is the one dependency that gets bundled.
  external: Object.keys(dependencies).filter((name) => name !== "@fournil/domain"),
});
await rm("../dist/migrations", { recursive: true, force: true });
await cp("migrations", "../dist/migrations", { recursive: true });
