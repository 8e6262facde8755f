CREATE TABLE "histories" (
	"id" uuid PRIMARY KEY NOT NULL,
	"first" bigint NOT NULL,
	"last" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lapses" (
	"table" text NOT NULL,
	"id" uuid NOT NULL,
	"was" json NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"resent" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "merges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"into_id" uuid NOT NULL,
	"school_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"creator_left" boolean NOT NULL,
	"merged_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "removed_rows" (
	"table" text NOT NULL,
	"key" text NOT NULL,
	"id" uuid NOT NULL,
	"place_id" uuid,
	"student_id" uuid,
	"row" json NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "removed_rows_key_table_pk" PRIMARY KEY("key","table")
);
--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"field_times" json,
	"stamp" bigint NOT NULL,
	"student_id" uuid NOT NULL,
	"batch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"outcome" text NOT NULL,
	"note" text,
	"recorded_by" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "change_clock" ADD COLUMN "previous" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "change_clock" ADD COLUMN "history_id" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "change_clock" ADD COLUMN "history_first" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "change_clock" ADD COLUMN "started_at" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "change_clock" ADD COLUMN "origin" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "lost" text[];--> statement-breakpoint
ALTER TABLE "receipts" ADD COLUMN "updated_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "assessments" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "assessments" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "attendance" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "batches" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "batches" ADD COLUMN "name" text;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "enrolments" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "enrolments" ADD COLUMN "breaks" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "group_members" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "groups" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "session_logs" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "search_key" text;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "guardian_phone" text;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "photo_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "students" ADD COLUMN "creator_left" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "centers" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "cohorts" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "levels" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "programs" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "schools" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "skill_classes" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "created_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "marked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_sync_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_clean_sync_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "pending" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "field_times" json;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "lapses_id_index" ON "lapses" USING btree ("id");--> statement-breakpoint
CREATE INDEX "merges_into_id_index" ON "merges" USING btree ("into_id");--> statement-breakpoint
CREATE INDEX "removed_rows_id_index" ON "removed_rows" USING btree ("id");--> statement-breakpoint
CREATE INDEX "removed_rows_place_id_stamp_index" ON "removed_rows" USING btree ("place_id","stamp");--> statement-breakpoint
CREATE INDEX "removed_rows_student_id_index" ON "removed_rows" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "removed_rows_stamp_index" ON "removed_rows" USING btree ("stamp");--> statement-breakpoint
CREATE INDEX "follow_ups_batch_id_date_index" ON "follow_ups" USING btree ("batch_id","date");--> statement-breakpoint
CREATE INDEX "follow_ups_student_id_index" ON "follow_ups" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "receipts_received_at_index" ON "receipts" USING brin ("received_at");--> statement-breakpoint
UPDATE assessments SET created_at = updated_at;
--> statement-breakpoint
UPDATE sessions SET last_sync_at = known.last_sync_at, last_clean_sync_at = known.last_clean_sync_at,
  pending = known.pending, created_at = refresh_expires_at - interval '90 days'
FROM staff_syncs known WHERE known.user_id = sessions.user_id;
--> statement-breakpoint
-- A removed enrolment that a late mark reached comes back. Phones download afresh if there was one.
WITH returned AS (
  UPDATE enrolments SET deleted = false
  WHERE deleted AND EXISTS (SELECT FROM attendance WHERE place_id = enrolments.batch_id AND student_id = enrolments.student_id)
  RETURNING id
), clock AS (
  UPDATE change_clock SET value = value + 1 WHERE EXISTS (SELECT FROM returned) RETURNING value
)
UPDATE users SET reset_stamp = clock.value FROM clock;
--> statement-breakpoint
WITH removed AS (DELETE FROM enrolments WHERE deleted RETURNING *)
INSERT INTO removed_rows ("table", key, id, place_id, student_id, "row", stamp)
SELECT 'enrolments', batch_id || '/' || student_id, id, batch_id, student_id,
  json_build_object('id', id, 'batchId', batch_id, 'studentId', student_id, 'completion', completion,
    'enrolledOn', enrolled_on, 'endedOn', ended_on, 'breaks', breaks, 'deleted', '{}'::json,
    'updatedAt', to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')),
  stamp
FROM removed;
--> statement-breakpoint
ALTER TABLE "enrolments" DROP COLUMN "deleted";
