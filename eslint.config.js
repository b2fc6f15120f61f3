const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/test/**", "e2e/**"];
const DEV_IMPORTS = ["**/dev/**", "@fournil/dev", "**/test/**", "**/e2e/**", "**/bench/**"];
const SERVER_IMPORTS = ["**/server/**", "@fournil/server"];
const ROUTE_IMPORTS = ["**/app/**"];
const APP_LAYERS = ["providers", "components", "hooks", "services", "stores", "utils"];

function forbidImports(files, group) {
  const message = "Imports point one way: see docs/architecture.md.";
  return {
    files,
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

/** Each layer of src/ may import only itself and the layers after it in APP_LAYERS. */
function listImportsForbiddenIn(layer) {
  const higherLayers = APP_LAYERS.slice(0, APP_LAYERS.indexOf(layer));
  const layerImports = higherLayers.flatMap((name) => [`@/${name}/**`, `../**/${name}/**`]);
  return [...DEV_IMPORTS, ...SERVER_IMPORTS, ...ROUTE_IMPORTS, ...layerImports];
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".cache/", "test-results/", "playwright-report/"] },
  expoConfig,
  {
    // tsc checks these, and eslint-plugin-import would parse every dependency to repeat it.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  // A fixture with no dependency must still destructure its first parameter.
  { files: TEST_FILES, rules: { "no-empty-pattern": "off" } },
  forbidImports(["index.tsx", "app/**", "src/**"], [...DEV_IMPORTS, ...SERVER_IMPORTS]),
  ...APP_LAYERS.map((layer) => forbidImports([`src/${layer}/**`], listImportsForbiddenIn(layer))),
  forbidImports(
    ["src/components/ui/**"],
    [...listImportsForbiddenIn("components"), "@fournil/domain", "@/hooks/api/**"],
  ),
  forbidImports(["server/src/**"], [...DEV_IMPORTS, "@/**"]),
  forbidImports(["domain/src/**"], [...DEV_IMPORTS, ...SERVER_IMPORTS, "@/**", "node:*"]),
]);
