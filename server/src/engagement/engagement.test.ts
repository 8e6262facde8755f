import { totalOf } from "@field/core";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { createDistrict } from "../../test/district";
import { startTestServer } from "../../test/server";
import { CENTER_NAMES, EXPECTED, writeWorkedExample } from "../../test/worked-example";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const figures = (entry) => [entry.enrolled, entry.avgAttendancePct, entry.completionPct];

describe("the worked example", () => {
  let district;
  beforeAll(async () => {
    district = await createDistrict(server.admin, CENTER_NAMES);
    await writeWorkedExample(district);
  });

  test.each(EXPECTED)("reads the same for $range", async ({ range, centers, program }) => {
    const entries = await district.coordinator.get("/engagement", {
      programId: district.programId,
      ...range,
    });
    expect(Object.fromEntries(entries.map((entry) => [entry.name, figures(entry)]))).toEqual(centers);
    expect(figures(totalOf(entries))).toEqual(program);
  });
});
