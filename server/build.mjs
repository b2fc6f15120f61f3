import { cp, readFile, rm } from "node:fs/promises";
import { build } from "esbuild";

// The domain is TypeScript source. Drizzle is hundreds of small modules, slow to load apart.
const BUNDLED_PACKAGES = ["@fournil/domain", "drizzle-orm"];

const { dependencies } = JSON.parse(await readFile("package.json", "utf8"));

await build({
  entryPoints: { main: "src/main.ts", cli: "src/cli/main.ts" },
  outdir: "../dist/server",
  outExtension: { ".js": ".mjs" },
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  external: Object.keys(dependencies).filter((name) => !BUNDLED_PACKAGES.includes(name)),
});
await rm("../dist/migrations", { recursive: true, force: true });
await cp("migrations", "../dist/migrations", { recursive: true });
