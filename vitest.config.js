import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,sync,server}/**/*.test.ts"],
    // Starting an embedded database takes seconds on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
