// How much a page can still take. About 64 KB once compressed: it must get through a bad link inside a time-out.
import { LIMITS, type PageQuery, type TableName } from "@field/core";

/** `compact` leaves out marks' ids. `columns` is core's `packPage`. */
export type PageForm = "plain" | "compact" | "columns";

export const formOf = ({ compact, columns }: PageQuery): PageForm =>
  columns ? "columns" : compact ? "compact" : "plain";

const PAGE_BYTES = 64_000;
const MARK_BYTES = { plain: 36, compact: 12, columns: 0.5 };
const LEAST_ROW_BYTES = { plain: 40, compact: 40, columns: 18 };
const JSON_COMPRESSION = 4;
/** Packed, a whole roll is one row; but the phone must still hold the page unpacked. */
const PACKED_MARKS_PER_ROW = 6;

export class PageBudget {
  private rows: number = LIMITS.pageRows;
  private bytes = PAGE_BYTES;
  private readonly texts = new Set<string>();

  constructor(private readonly form: PageForm) {}

  /** At most this many more rows of a table will fit. */
  roomFor(table: TableName): number {
    return Math.max(
      0,
      Math.min(Math.floor(this.rows / this.weightOf(table)), Math.ceil(this.bytes / this.leastBytes(table))),
    );
  }

  spend(table: TableName, row: object): void {
    this.rows -= this.weightOf(table);
    this.bytes -= Math.max(this.leastBytes(table), this.bytesOf(table, row));
  }

  private weightOf(table: TableName): number {
    return table === "attendance" && this.form === "columns" ? 1 / PACKED_MARKS_PER_ROW : 1;
  }

  private leastBytes(table: TableName): number {
    return (table === "attendance" ? MARK_BYTES : LEAST_ROW_BYTES)[this.form];
  }

  private bytesOf(table: TableName, row: object): number {
    if (this.form !== "columns")
      return table === "attendance" ? 0 : Buffer.byteLength(JSON.stringify(row)) / JSON_COMPRESSION;
    // By column, a value costs about half its length at first, and half a byte when it comes again.
    let bytes = table === "attendance" ? 0 : Object.keys(row).length / 2;
    for (const value of Object.values(row)) {
      const text =
        typeof value === "string" ? value : value && typeof value === "object" ? JSON.stringify(value) : "";
      if (!this.texts.has(text)) bytes += text.length / 2;
      this.texts.add(text);
    }
    return bytes;
  }
}
