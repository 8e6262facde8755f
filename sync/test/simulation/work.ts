// What staff do on a phone. Each task looks at what the phone shows, and gives the changes of one action.
import { addDays, keyOf, mayWrite } from "@field/core";
import type { SyncEngine } from "@field/sync";
import type { Dice } from "../dice";
import { tagOf, type Organisation } from "./organisation";

const WEIGHTS = {
  roll: 8,
  log: 2,
  register: 2,
  editStudent: 4,
  assess: 2,
  enrol: 3,
  complete: 2,
  unenrol: 3,
  moveGroup: 4,
  assignBatch: 1,
  assignGroup: 1,
  newBatch: 1,
  requestDeletion: 2,
};

export async function chooseWork(engine: SyncEngine, dice: Dice, organisation: Organisation) {
  const { district, schools, staff } = organisation;
  const { role } = engine.user;
  const today = engine.today();
  const all = async (table, filter?): Promise<any[]> =>
    (await engine.read(table, filter)).sort((a, b) => keyOf(table, a).localeCompare(keyOf(table, b)));
  const one = async (table) => dice.pick(await all(table));
  const student = dice.pick((await all("students")).filter(({ status }) => status !== "deleted"));
  const placeOf = ({ groupId = null, batchId = null }) => ({ groupId, batchId });
  const belonging = async () => dice.pick([...(await all("enrolments")), ...(await all("groupMembers"))]);
  const write = (table, row) => (row && mayWrite(role, table) ? [{ table, row }] : []);
  const enrol = (studentId, batch) =>
    write("enrolments", batch && { batchId: batch.id, studentId, completion: "enrolled" });
  const edit = async (table, changes) => {
    const row = await one(table);
    return write(table, row && { ...row, ...changes });
  };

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
    async log() {
      const minutes = 1 + dice.below(240);
      if (dice.chance(0.4)) return edit("sessionLogs", { minutes });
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
      write(
        "students",
        student && { ...student, grade: 1 + dice.below(12), schoolId: dice.pick(schools).id },
      ),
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
    complete: () =>
      edit("enrolments", { completion: dice.pick(["in_progress", "completed", "dropped"]), endedOn: null }),
    async unenrol() {
      const remove = await one("enrolments");
      return remove && mayWrite(role, "enrolments") ? [{ table: "enrolments", remove }] : [];
    },
    async moveGroup() {
      const group = await one("groups");
      if (!student || !group) return [];
      const active = (await all("groupMembers", { studentId: student.id })).filter(({ leftAt }) => !leftAt);
      const joined = { id: dice.uuid(), groupId: group.id, studentId: student.id, joinedAt: today };
      return [
        ...dice.some(active).flatMap((member) => write("groupMembers", { ...member, leftAt: today })),
        ...write("groupMembers", dice.chance(0.7) && joined),
      ];
    },
    assignBatch: () => edit("batches", { tutorIds: dice.some([staff.tutor.id, staff.teacher.id]) }),
    assignGroup: () => edit("groups", { volunteerIds: dice.some([staff.volunteer.id]) }),
    newBatch: () => edit("batches", { id: dice.uuid() }),
    requestDeletion: async () =>
      write(
        "deletionRequests",
        student && { id: dice.uuid(), studentId: student.id, reason: tagOf(student.id) },
      ),
  };

  for (let tries = 0; tries < 4; tries++) {
    const task = dice.weighted(WEIGHTS);
    const changes = await tasks[task]();
    if (changes.length > 0) return { task, changes };
  }
  return null;
}
