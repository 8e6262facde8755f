import {
  keyOf,
  reachOf,
  seesStudent,
  TABLE_NAMES,
  type Enrolment,
  type GroupMember,
  type Reach,
  type Rows,
  type Student,
  type TableName,
  type User,
  type WritableTable,
} from "@field/core";

/** Rows as push handles them: deleted enrolments are among them. */
export type Held = Omit<Rows, "enrolments"> & { enrolments: Enrolment & { deleted: boolean } };
export type HeldSets = { [Table in TableName]?: Held[Table][] };

export type Write = {
  [Table in WritableTable]: { table: Table; before?: Held[Table]; after: Held[Table] };
}[WritableTable];

/** The rows that one push concerns, as they stand after the items judged so far. */
export class WorkingSet {
  readonly writes: Write[] = [];
  private readonly byKey = new Map<TableName, Map<string, Held[TableName]>>(
    TABLE_NAMES.map((table) => [table, new Map()]),
  );
  private readonly keyById = new Map<string, string>();
  private readonly keysByStudent = new Map<string, Set<string>>();
  private knownReach: Reach | null = null;

  constructor(
    readonly user: User,
    rows: HeldSets,
    /** Keys of the enrolments that have marks; loaded only for those being deleted. */
    private readonly marked: Set<string>,
  ) {
    for (const table of TABLE_NAMES) for (const row of rows[table] ?? []) this.hold(table, row);
  }

  get<Table extends TableName>(table: Table, key: string): Held[Table] | undefined {
    return this.byKey.get(table)?.get(key) as Held[Table] | undefined;
  }

  /** For a row whose reference has been checked. */
  require<Table extends TableName>(table: Table, key: string): Held[Table] {
    const row = this.get(table, key);
    if (!row) throw new Error(`A row of ${table} was not loaded`);
    return row;
  }

  keyOfId(table: TableName, id: string): string | undefined {
    return this.keyById.get(`${table}/${id}`);
  }

  put<Table extends WritableTable>(table: Table, row: Held[Table]): void {
    this.writes.push({ table, before: this.get(table, keyOf(table, row)), after: row } as Write);
    this.hold(table, row);
  }

  get reach(): Reach {
    return (this.knownReach ??= reachOf(this.user, this.all("groups"), this.all("batches")));
  }

  membershipsOf(studentId: string): GroupMember[] {
    return this.ofStudent("groupMembers", studentId);
  }

  sees(student: Student): boolean {
    const enrolments = this.ofStudent("enrolments", student.id).filter(({ deleted }) => !deleted);
    return seesStudent(this.reach, student, this.membershipsOf(student.id), enrolments);
  }

  hasMarks(enrolment: Enrolment): boolean {
    return this.marked.has(keyOf("enrolments", enrolment));
  }

  private all<Table extends TableName>(table: Table): Iterable<Held[Table]> {
    return (this.byKey.get(table)?.values() ?? []) as Iterable<Held[Table]>;
  }

  private ofStudent<Table extends "groupMembers" | "enrolments">(
    table: Table,
    studentId: string,
  ): Held[Table][] {
    return [...(this.keysByStudent.get(`${table}/${studentId}`) ?? [])].map((key) =>
      this.require(table, key),
    );
  }

  private hold(table: TableName, row: Held[TableName]): void {
    const key = keyOf(table, row);
    this.byKey.get(table)?.set(key, row);
    this.keyById.set(`${table}/${row.id}`, key);
    if (table === "groups" || table === "batches") this.knownReach = null;
    if (table === "attendance") this.marked.add(keyOf("enrolments", row));
    if ((table === "groupMembers" || table === "enrolments") && "studentId" in row) {
      const index = `${table}/${row.studentId}`;
      this.keysByStudent.set(index, (this.keysByStudent.get(index) ?? new Set<string>()).add(key));
    }
  }
}
