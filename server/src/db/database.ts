import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

interface Found<Row> {
  rows: Row[];
}

interface RowsResult extends PgQueryResultHKT {
  type: Found<this["row"]>;
}

/** Either database, or a transaction on it. */
export type Db = PgDatabase<RowsResult> & {
  /** See `quickLane`. */
  quick?: Db;
};

export interface Database {
  db: Db;
  close(): Promise<void>;
}
