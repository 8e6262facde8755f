import type { Instant } from "@field/core";
import { bigint, customType, uuid } from "drizzle-orm/pg-core";

export const INSTANT_TYPE = "timestamp (3) with time zone";

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: (text) => new Date(text).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

export const changeMarks = {
  /** When a person made the edit: it settles conflicts. */
  updatedAt: instant("updated_at").notNull(),
  /** The change clock's value when the server last touched the row: it drives pulls. */
  stamp: bigint("stamp", { mode: "number" }).notNull(),
};

export const synced = { id: uuid("id").primaryKey().defaultRandom(), ...changeMarks };
