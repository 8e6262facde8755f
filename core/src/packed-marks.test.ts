import fc from "fast-check";
import { expect, test } from "vitest";
import { packMarks, unpackMarks } from "./packed-marks";
import { MARK_STATUSES } from "./schemas";

const mark = fc
  .record({
    place: fc.constantFrom({ groupId: "g", batchId: null }, { groupId: null, batchId: "b" }),
    studentId: fc.constantFrom("asha", "imran", "zoya"),
    date: fc.constantFrom("2026-01-05", "2026-01-06"),
    status: fc.constantFrom(...MARK_STATUSES),
    markedBy: fc.constantFrom("tutor", "coordinator"),
    updatedAt: fc.constantFrom("2026-01-06T04:30:00.000Z", "2026-01-06T04:30:00.001Z"),
  })
  .map(({ place, ...fields }) => ({ ...place, ...fields }));

const inOrder = (marks) => marks.map((row) => JSON.stringify(Object.entries(row).sort())).sort();

test("packing loses and changes no mark", () => {
  fc.assert(
    fc.property(fc.array(mark, { maxLength: 40 }), (marks) => {
      const received = JSON.parse(JSON.stringify(packMarks(marks)));
      expect(inOrder(unpackMarks(received))).toEqual(inOrder(marks));
    }),
    { seed: 1 },
  );
});
