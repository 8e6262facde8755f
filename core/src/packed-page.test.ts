import fc from "fast-check";
import { expect, test } from "vitest";
import { packPage, unpackPage } from "./packed-page";

const id = fc.oneof(fc.uuid(), fc.constant("00000000-0000-0000-0000-0000000000ff"));
const row = fc.record({
  id,
  cohortId: fc.option(id),
  tutorIds: fc.array(id, { maxLength: 3 }),
  scopes: fc.array(fc.record({ id, centerId: fc.option(id) }), { maxLength: 2 }),
  notes: fc.option(
    fc.oneof(
      fc.string({ unit: "grapheme" }),
      id,
      id.map((text) => text.toUpperCase()),
    ),
  ),
  breaks: fc.array(fc.record({ steps: fc.nat() }), { maxLength: 2 }),
  grade: fc.nat(12),
});

test("packing loses and changes no row", () => {
  const rows = fc.array(row, { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(rows, rows, (students, batches) => {
      expect(unpackPage(JSON.parse(JSON.stringify(packPage({ students, batches }))))).toEqual({
        students,
        batches,
      });
    }),
    { seed: 1 },
  );
});
