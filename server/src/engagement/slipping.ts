// The kept runs say whose rows to read. `core` makes the list from those, as it does on a phone.
import {
  seesBatch,
  slippingStudents,
  type Batch,
  type SlippingRows,
  type SlippingStudent,
  type User,
} from "@field/core";
import { getTableColumns, sql } from "drizzle-orm";
import type { Context } from "../context";
import { asList, prepareRead, selectList } from "../db/json";
import { attendance, enrolments, followUps, markDays, students } from "../db/schema";
import { resolveChoice, type Choice } from "./choice";
import { BATCHES_OF_CENTER, CHOSEN_CENTERS, given, IS_WATCHED, SLIPPING_IDS } from "./counts";

const { stamp: _stamp, fieldTimes: _fieldTimes, ...followUpColumns } = getTableColumns(followUps);

const OF_STUDENT = sql`batch_id = watched.id and student_id = slipped.student_id`;
const KEY = sql`batch_id as "batchId", student_id as "studentId"`;

/** Each mark is looked up by its key, so that the rest of the batch is never read. */
const MARKS = sql`select ${KEY}, date, status from ${attendance}
  where place_id = watched.id and student_id = slipped.student_id and date = any(array(
    select date from ${markDays} where place_id = watched.id and date >= ${given("firstHeldDay")}))`;

type Found = Omit<SlippingRows, "batches"> & SlippingRows["batches"][number] & Pick<Batch, "tutorIds">;

const readFound = prepareRead<Found>(
  "engagement_slipping",
  sql`select watched.id, center.id as "centerId", to_json(tutor_ids) as "tutorIds",
      ${asList(sql`select ${KEY}, completion, breaks from ${enrolments} where ${OF_STUDENT}`)} as enrolments,
      ${asList(sql`select id, name, status, guardian_name as "guardianName", guardian_phone as "guardianPhone"
        from ${students} where id = slipped.student_id`)} as students,
      ${asList(MARKS)} as marks,
      ${asList(sql`select ${selectList(followUpColumns)} from ${followUps} where ${OF_STUDENT}`)} as "followUps"
    from ${CHOSEN_CENTERS},
      lateral (select batch.id, tutor_ids, array(${SLIPPING_IDS}) as student_ids
        from ${BATCHES_OF_CENTER} and ${IS_WATCHED} offset 0) watched,
      unnest(student_ids) as slipped (student_id)`,
);

export async function slipping(context: Context, user: User, choice: Choice): Promise<SlippingStudent[]> {
  const { query } = await resolveChoice(context, user, choice);
  const found = (await readFound(context.db, query)).filter((batch) => seesBatch(user, batch));
  const rows: SlippingRows = {
    batches: found,
    enrolments: found.flatMap((row) => row.enrolments),
    students: found.flatMap((row) => row.students),
    marks: found.flatMap((row) => row.marks),
    followUps: found.flatMap((row) => row.followUps),
  };
  return slippingStudents(rows, query.today);
}
