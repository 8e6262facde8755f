// A small program with known figures. Averaging percentages, or leaving out dropped or deleted students, gives others.

const STATUS = { P: "present", A: "absent", E: "excused" };

export const CENTER_NAMES = ["Rampur", "Sitapur", "Bahraich", "Gonda"];

/** Each enrolment is [student, status, joined, ended, a letter for each of the batch's days]. */
const BATCHES = [
  [
    "Rampur",
    "2026-07-01",
    "2026-09-30",
    ["2026-07-01", "2026-07-02", "2026-08-04", "2026-09-30"],
    [
      [0, "completed", "2026-07-01", "2026-09-30", "PPPP"],
      [1, "completed", "2026-07-01", "2026-09-30", "PEPA"],
      [2, "dropped", "2026-07-01", "2026-07-15", "AA"],
      [3, "in_progress", "2026-07-01", null, "PAEP"],
    ],
  ],
  [
    "Rampur",
    "2026-09-15",
    "2026-12-15",
    ["2026-09-30", "2026-10-09"],
    [
      [0, "in_progress", "2026-09-15", null, "AA"],
      [4, "enrolled", "2026-10-05", null, " A"],
    ],
  ],
  [
    "Sitapur",
    "2026-08-01",
    "2026-10-31",
    ["2026-08-03", "2026-09-25", "2026-10-01"],
    [
      [5, "completed", "2026-08-01", "2026-10-01", "PPP"],
      [6, "in_progress", "2026-08-01", null, "APA"],
      [7, "completed", "2026-08-01", "2026-09-25", "PP"],
      [1, "dropped", "2026-08-01", "2026-10-01", "PE"],
    ],
  ],
  [
    "Bahraich",
    "2026-04-01",
    "2026-06-30",
    ["2026-06-30"],
    [
      [8, "dropped", "2026-04-01", "2026-06-30", "E"],
      [9, "dropped", "2026-04-01", "2026-06-30", "E"],
    ],
  ],
] as const;

/** [enrolled, attendance %, completion %] */
export const EXPECTED = [
  {
    range: {},
    centers: {
      Rampur: [6, 53.3, 40],
      Sitapur: [4, 77.8, 66.7],
      Bahraich: [2, null, null],
      Gonda: [0, null, null],
    },
    program: [12, 62.5, 50],
  },
  {
    range: { from: "2026-07-01", to: "2026-09-30" },
    centers: {
      Rampur: [5, 61.5, 50],
      Sitapur: [4, 85.7, 25],
      Bahraich: [0, null, null],
      Gonda: [0, null, null],
    },
    program: [9, 70, 37.5],
  },
  {
    range: { from: "2026-10-01", to: "2026-10-12" },
    centers: { Rampur: [2, 0, 0], Sitapur: [4, 50, 66.7], Bahraich: [0, null, null], Gonda: [0, null, null] },
    program: [6, 25, 40],
  },
];

/** Writes it into a district of CENTER_NAMES. A literacy mark, an archived center and a deletion must move nothing. */
export async function writeWorkedExample(district) {
  const { admin, coordinator } = district;
  const center = (name) => district.centers.find((row) => row.name === name);
  const students = await district.addStudents(10);
  for (const [name, startDate, endDate, days, enrolments] of BATCHES) {
    const batch = await district.addBatch({ centerId: center(name).id, startDate, endDate });
    for (const [index, completion, enrolledOn, endedOn, letters] of enrolments) {
      await district.enrol(batch, [students[index]], { completion, enrolledOn, endedOn });
      const marks = days
        .map((date, at) => ({ date, status: STATUS[letters[at]] }))
        .filter(({ status }) => status);
      await coordinator.saveAll(
        "attendance",
        marks.map((mark) => ({ ...mark, batchId: batch.id, studentId: students[index].id })),
      );
    }
  }
  const group = await district.addGroup();
  await district.addToGroup(group, [students[0]], { joinedAt: "2026-07-01" });
  await coordinator.save("attendance", {
    groupId: group.id,
    studentId: students[0].id,
    date: "2026-09-30",
    status: "present",
  });
  for (const row of district.centers)
    await admin.edit("centers", row, { district: "Awadh", archived: row.name === "Bahraich" });
  await district.deleteStudent(students[7]);
}
