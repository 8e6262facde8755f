// Marks are most of any download, and those of one roll differ only in student and status.
import type { Day, Instant } from "./dates";
import type { Mark } from "./rows";
import { MARK_STATUSES } from "./schemas";
import { placeIdOf } from "./tables";

/** `students` are places in `studentIds`. Each digit of `statuses` is a place in MARK_STATUSES. */
type Roll = [date: Day, updatedAt: Instant, markedBy: string, students: number[], statuses: string];

/** The marks of one group or batch, without their ids. */
export interface PackedMarks extends Pick<Mark, "groupId" | "batchId"> {
  studentIds: string[];
  rolls: Roll[];
}

function groupedBy(marks: readonly Mark[], nameOf: (mark: Mark) => string): [Mark, ...Mark[]][] {
  const groups = new Map<string, [Mark, ...Mark[]]>();
  for (const mark of marks) {
    const name = nameOf(mark);
    if (!groups.get(name)?.push(mark)) groups.set(name, [mark]);
  }
  return [...groups.values()];
}

export function packMarks(marks: readonly Mark[]): PackedMarks[] {
  return groupedBy(marks, placeIdOf).map((placed) => {
    const studentIds = [...new Set(placed.map(({ studentId }) => studentId))];
    const positions = new Map(studentIds.map((id, position) => [id, position]));
    const rolls = groupedBy(placed, ({ date, updatedAt, markedBy }) => date + updatedAt + markedBy).map(
      (roll): Roll => [
        roll[0].date,
        roll[0].updatedAt,
        roll[0].markedBy,
        roll.map(({ studentId }) => positions.get(studentId) as number),
        roll.map(({ status }) => MARK_STATUSES.indexOf(status)).join(""),
      ],
    );
    return { groupId: placed[0].groupId, batchId: placed[0].batchId, studentIds, rolls };
  });
}

export function unpackMarks(packed: readonly PackedMarks[]): Mark[] {
  return packed.flatMap(({ groupId, batchId, studentIds, rolls }) =>
    rolls.flatMap(([date, updatedAt, markedBy, students, statuses]) =>
      students.map((position, index) => {
        const [studentId, status] = [studentIds[position], MARK_STATUSES[Number(statuses[index])]];
        return { studentId, groupId, batchId, date, status, markedBy, updatedAt } as Mark;
      }),
    ),
  );
}
