// Rows for the literacy tests, with only the fields that the rules read.
import { addDays } from "../src/dates";

export const TODAY = "2026-10-20";
export const day = (offset) => addDays(TODAY, offset);

export const levels: any[] = ["literacy", "numeracy"].flatMap((subject) =>
  [1, 2, 3].map((order) => ({ id: `${subject}${order}`, subject, order, archived: false })),
);

export const student = (id, fields = {}): any => ({
  id,
  name: id,
  dob: "2017-11-01",
  schoolId: "school",
  status: "active",
  ...fields,
});

export const group = (id, fields = {}): any => ({
  id,
  subject: "literacy",
  levelId: "literacy1",
  tutorId: null,
  volunteerIds: [],
  archived: false,
  ...fields,
});

export const member = (groupId, studentId, fields = {}): any => ({
  id: `${groupId}/${studentId}`,
  groupId,
  studentId,
  joinedAt: day(-100),
  leftAt: null,
  updatedAt: `${TODAY}T09:00:00.000Z`,
  ...fields,
});

export const assessed = (
  studentId,
  order,
  assessedAt,
  { subject = "literacy", ...fields }: any = {},
): any => ({
  id: `${studentId}/${subject}/${assessedAt}/${order}`,
  studentId,
  subject,
  type: "level",
  levelId: `${subject}${order}`,
  assessedAt,
  createdAt: `${assessedAt}T06:00:00.000Z`,
  updatedAt: `${assessedAt}T06:00:00.000Z`,
  ...fields,
});

/** One mark a day, ending today: "ppa" is present, present, absent. */
export const marks = (studentId, letters: string): any[] =>
  [...letters].map((letter, at) => ({
    studentId,
    groupId: "old",
    date: day(at + 1 - letters.length),
    updatedAt: `${TODAY}T06:00:00.000Z`,
    status: { p: "present", a: "absent", e: "excused" }[letter],
  }));
