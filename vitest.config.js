import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

// Starting a database takes seconds on a busy machine.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    // Of two cores, Vitest would use one.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      {
        test: {
          ...patience,
          name: "node",
          include: ["{core,sync,server}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "**/*.pg.test.ts"],
        },
      },
      {
        test: {
          ...patience,
          name: "postgres",
          include: ["server/**/*.test.ts", "sync/**/*.pg.test.ts", "sync/src/simulation.test.ts"],
          exclude: ["**/node_modules/**", "**/*.embedded.test.ts"],
          globalSetup: "server/test/postgres-setup.ts",
        },
      },
    ],
  },
});
