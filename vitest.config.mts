import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const alias = { "@": fileURLToPath(new URL("./src", import.meta.url)) };

export default defineConfig({
  resolve: { alias },
  test: {
    // Server tests spend much of their time waiting for PostgreSQL, so three suit even two cores.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: "domain", include: ["domain/test/**/*.test.ts"], isolate: false },
      },
      {
        extends: true,
        test: { name: "server", include: ["server/test/**/*.test.ts"], isolate: false },
      },
      { extends: true, test: { name: "app", include: ["test/unit/**/*.test.ts"] } },
    ],
  },
});
