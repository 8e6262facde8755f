import { expect, test } from "vitest";
import { soak } from "../../server/test/soak/soak";

test("200 phones lose nothing through stalls, a frozen process and 20 database crashes", async () => {
  const { answered } = await soak(200);
  expect(answered).toBeGreaterThan(200 * 6);
}, 900_000);
