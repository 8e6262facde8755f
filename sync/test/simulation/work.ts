// What staff do on a phone. Each task looks at what the phone shows, and gives the changes of one action.
import { addDays, keyOf, mayWrite } from "@field/core";
import type { SyncEngine } from "@field/sync";
import type { Dice } from "../dice";
import { tagOf, type Organisation } from "./organisation";

const WEIGHTS = {
  roll: 8,
  unmark: 4,
  log: 2,
  followUp: 2,
  takeBack: 2,
  register: 2,
  editStudent: 6,
  assess: 2,
  editAssessment: 1,
  enrol: 3,
  complete: 2,
  unenrol: 3,
  moveGroup: 4,
  assignBatch: 2,
  assignGroup: 1,
  editBatch: 2,
  newBatch: 2,
  removeBatch: 2,
  requestDeletion: 2,
};

/** Sent again in another order, these can overtake work that came before them, which is then listed. */
const UNDOING = { unmark: 0, unenrol: 0, removeBatch: 0 };

export async function chooseWork(
  engine: SyncEngine,
  dice: Dice,
  organisation: Organisation,
  steady: boolean,
) {
  const { district, schools, staff } = organisation;
  const { role } = engine.user;
  if (!mayWrite(role, "attendance")) return null;
  const today = engine.today();
  const all = async (table, filter?): Promise<any[]> =>
    (await engine.read(table, filter)).sort((a, b) => keyOf(table, a).localeCompare(keyOf(table, b)));
  // Everyone favours the same few rows, so that they collide.
  const favoured = (rows: any[]) => (dice.chance(0.6) ? rows[0] : dice.pick(rows));
  const one = async (table) => favoured(await all(table));
  const student = favoured((await all("students")).filter(({ status }) => status !== "deleted"));
  const placeOf = ({ groupId = null, batchId = null }) => ({ groupId, batchId });
  const belonging = async () => favoured([...(await all("enrolments")), ...(await all("groupMembers"))]);
  const write = (table, row) => (row && mayWrite(role, table) ? [{ table, row }] : []);
  const enrol = (studentId, batch) =>
    write("enrolments", batch && { batchId: batch.id, studentId, completion: "enrolled" });
  /** As a form does: only some of the fields are touched. */
  const edit = (table, row, fields) => {
    const touched = Object.fromEntries(dice.some(Object.entries(fields)));
    return row && mayWrite(role, table) ? [{ table, edit: { id: row.id, ...touched } }] : [];
  };
  const remove = (table, row) => (row && mayWrite(role, table) ? [{ table, remove: row }] : []);

  const tasks: Record<keyof typeof WEIGHTS, () => Promise<any[]>> = {
    async roll() {
      const member = await belonging();
      if (!member) return [];
      const roster = member.groupId
        ? await all("groupMembers", { groupId: member.groupId })
        : await all("enrolments", { batchId: member.batchId });
      const date = addDays(today, -dice.pick([0, 0, 0, 0, 1, 7, role === "coordinator" ? 45 : 0]));
      return dice.some([...new Set(roster.map(({ studentId }) => studentId))]).flatMap((studentId) =>
        write("attendance", {
          ...placeOf(member),
          studentId,
          date,
          status: dice.pick(["present", "absent", "excused"]),
        }),
      );
    },
    async unmark() {
      const mark = favoured(await all("attendance", { date: { from: addDays(today, -7) } }));
      if (!mark) return [];
      const roll = (await all("attendance", { date: mark.date })).filter(
        ({ batchId, groupId }) => batchId === mark.batchId && groupId === mark.groupId,
      );
      return dice.some(roll).flatMap((marked) => remove("attendance", marked));
    },
    async followUp() {
      const outcome = dice.pick(["called", "visited", "not_reached"]);
      if (dice.chance(0.3)) return edit("followUps", await one("followUps"), { outcome });
      const { batchId, studentId } = (await one("enrolments")) ?? {};
      return write(
        "followUps",
        batchId && { id: dice.uuid(), batchId, studentId, date: today, outcome, note: tagOf(studentId) },
      );
    },
    async takeBack() {
      const table = dice.pick(["sessionLogs", "assessments", "followUps"]);
      return remove(table, await one(table));
    },
    async log() {
      const minutes = 1 + dice.below(240);
      if (dice.chance(0.4))
        return edit("sessionLogs", await one("sessionLogs"), { minutes, notes: `Page ${dice.below(99)}` });
      const member = await belonging();
      return write("sessionLogs", member && { id: dice.uuid(), ...placeOf(member), date: today, minutes });
    },
    async register() {
      const id = dice.uuid();
      const fields = { id, name: tagOf(id), guardianName: tagOf(id), schoolId: dice.pick(schools).id };
      const enrolment = dice.chance(0.5) ? enrol(id, await one("batches")) : [];
      return [...write("students", district.studentFields(fields)), ...enrolment];
    },
    editStudent: async () =>
      edit("students", student, {
        grade: 1 + dice.below(12),
        gender: dice.pick(["f", "m", "other"]),
        ...(!steady && { schoolId: dice.pick(schools).id }),
      }),
    editAssessment: async () =>
      edit("assessments", await one("assessments"), {
        score: dice.below(101),
        type: dice.pick(["baseline", "level"]),
      }),
    assess: async () =>
      write(
        "assessments",
        student && {
          id: dice.uuid(),
          studentId: student.id,
          subject: "literacy",
          type: "level",
          levelId: district.level(1).id,
          score: dice.below(101),
          notes: tagOf(student.id),
          assessedAt: today,
        },
      ),
    enrol: async () => (student ? enrol(student.id, await one("batches")) : []),
    async complete() {
      const enrolment = await one("enrolments");
      if (!enrolment || !mayWrite(role, "enrolments")) return [];
      const { batchId, studentId } = enrolment;
      const completion = dice.pick(["in_progress", "completed", "dropped"]);
      return [
        {
          table: "enrolments",
          edit: { batchId, studentId, completion, endedOn: completion === "in_progress" ? null : today },
        },
      ];
    },
    unenrol: async () => remove("enrolments", await one("enrolments")),
    async moveGroup() {
      const group = await one("groups");
      if (!student || !group) return [];
      const active = (await all("groupMembers", { studentId: student.id })).filter(({ leftAt }) => !leftAt);
      const joined = { id: dice.uuid(), groupId: group.id, studentId: student.id, joinedAt: today };
      return [
        ...dice.some(active).flatMap((member) => edit("groupMembers", member, { leftAt: today })),
        ...write("groupMembers", dice.chance(0.7) && joined),
      ];
    },
    assignBatch: async () =>
      edit("batches", await one("batches"), { tutorIds: dice.some([staff.tutor.id, staff.teacher.id]) }),
    editBatch: async () =>
      edit("batches", await one("batches"), {
        weekdays: [1 + dice.below(7)],
        centerId: dice.pick(district.centers).id,
      }),
    assignGroup: async () =>
      edit("groups", await one("groups"), {
        volunteerIds: dice.some([staff.volunteer.id]),
        name: `Group ${dice.below(99)}`,
      }),
    async newBatch() {
      const [like, id] = [await one("batches"), dice.uuid()];
      const batch = write("batches", like && { ...like, id });
      return batch.length > 0 && student ? [...batch, ...enrol(student.id, { id })] : batch;
    },
    removeBatch: async () => remove("batches", await one("batches")),
    requestDeletion: async () =>
      write(
        "deletionRequests",
        student && { id: dice.uuid(), studentId: student.id, reason: tagOf(student.id) },
      ),
  };

  for (let tries = 0; tries < 4; tries++) {
    const task = dice.weighted({ ...WEIGHTS, ...(steady && UNDOING) });
    const changes = await tasks[task]();
    if (changes.length > 0) return { task, changes };
  }
  return null;
}
