import type { Instant } from "@field/core";
import { bigint, customType, json, uuid } from "drizzle-orm/pg-core";

export const INSTANT_TYPE = "timestamp (3) with time zone";

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => INSTANT_TYPE,
  fromDriver: (text) => new Date(text).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

export const changeMarks = {
  /** When a person made the latest edit: it settles conflicts. */
  updatedAt: instant("updated_at").notNull(),
  /** When each field was last edited, for those older than `updatedAt`. */
  fieldTimes: json("field_times").$type<Record<string, Instant>>(),
  /** The change clock's value when the server last touched the row: it drives pulls. */
  stamp: bigint("stamp", { mode: "number" }).notNull(),
};

export const synced = { id: uuid("id").primaryKey().defaultRandom(), ...changeMarks };
