CREATE TABLE "change_clock" (
	"value" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "departures" (
	"place_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "departures_place_id_student_id_pk" PRIMARY KEY("place_id","student_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" uuid NOT NULL,
	"item_id" text NOT NULL,
	"table" text,
	"row_key" text,
	"result" text NOT NULL,
	"reason" text,
	"field" text,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "receipts_user_id_item_id_pk" PRIMARY KEY("user_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "batch_counts" (
	"batch_id" uuid PRIMARY KEY NOT NULL,
	"marks" json DEFAULT '[]'::json NOT NULL,
	"first_marked_on" date,
	"last_marked_on" date,
	"present" integer DEFAULT 0 NOT NULL,
	"absent" integer DEFAULT 0 NOT NULL,
	"excused" integer DEFAULT 0 NOT NULL,
	"roll" json DEFAULT '[]'::json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mark_days" (
	"place_id" uuid NOT NULL,
	"date" date NOT NULL,
	"present" integer NOT NULL,
	"absent" integer NOT NULL,
	"excused" integer NOT NULL,
	CONSTRAINT "mark_days_place_id_date_pk" PRIMARY KEY("place_id","date")
);
--> statement-breakpoint
CREATE TABLE "assessments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"student_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"type" text NOT NULL,
	"level_id" uuid NOT NULL,
	"score" integer,
	"notes" text,
	"assessed_at" date NOT NULL,
	"assessor_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"student_id" uuid NOT NULL,
	"group_id" uuid,
	"batch_id" uuid,
	"place_id" uuid GENERATED ALWAYS AS (coalesce(group_id, batch_id)) STORED NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"marked_by" uuid NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "attendance_place_id_date_student_id_pk" PRIMARY KEY("place_id","date","student_id"),
	CONSTRAINT "attendance_id_unique" UNIQUE("id"),
	CONSTRAINT "attendance_one_place" CHECK ((group_id is null) <> (batch_id is null))
);
--> statement-breakpoint
CREATE TABLE "batches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"class_id" uuid NOT NULL,
	"center_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"tutor_ids" uuid[] NOT NULL,
	"weekdays" integer[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"requester_id" uuid NOT NULL,
	"student_id" uuid,
	"reason" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrolments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"batch_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"completion" text NOT NULL,
	"enrolled_on" date NOT NULL,
	"ended_on" date,
	"deleted" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"group_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"joined_at" date NOT NULL,
	"left_at" date
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"school_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"level_id" uuid NOT NULL,
	"name" text NOT NULL,
	"tutor_id" uuid,
	"volunteer_ids" uuid[] NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"student_id" uuid PRIMARY KEY NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"group_id" uuid,
	"batch_id" uuid,
	"place_id" uuid GENERATED ALWAYS AS (coalesce(group_id, batch_id)) STORED NOT NULL,
	"date" date NOT NULL,
	"minutes" integer NOT NULL,
	"activities" text[] NOT NULL,
	"notes" text,
	"logged_by" uuid NOT NULL,
	CONSTRAINT "session_logs_one_place" CHECK ((group_id is null) <> (batch_id is null))
);
--> statement-breakpoint
CREATE TABLE "students" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"gender" text NOT NULL,
	"dob" date,
	"grade" integer NOT NULL,
	"school_id" uuid NOT NULL,
	"cohort_id" uuid,
	"guardian_name" text NOT NULL,
	"photo_path" text,
	"consent" boolean NOT NULL,
	"status" text NOT NULL,
	"created_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"label_en" text NOT NULL,
	"label_hi" text NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "centers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"name" text NOT NULL,
	"school_id" uuid,
	"district" text NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cohorts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"program_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "levels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"program_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"order" integer NOT NULL,
	"label_en" text NOT NULL,
	"label_hi" text NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "programs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"code" text NOT NULL,
	"name_en" text NOT NULL,
	"name_hi" text NOT NULL,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "schools" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"name" text NOT NULL,
	"district" text NOT NULL,
	"state" text NOT NULL,
	"udise_code" text,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "skill_classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"program_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"archived" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "scopes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"school_id" uuid,
	"center_id" uuid,
	CONSTRAINT "scopes_one_place" CHECK ((school_id is null) <> (center_id is null))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"refresh_hash" text PRIMARY KEY NOT NULL,
	"refresh_expires_at" timestamp (3) with time zone NOT NULL,
	"token_hash" text NOT NULL,
	"token_expires_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"tries" integer NOT NULL,
	"sent" integer NOT NULL,
	"counted_from" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_syncs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"last_sync_at" timestamp (3) with time zone NOT NULL,
	"last_clean_sync_at" timestamp (3) with time zone,
	"pending" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	"auth_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reset_stamp" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_level_id_levels_id_fk" FOREIGN KEY ("level_id") REFERENCES "public"."levels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assessments" ADD CONSTRAINT "assessments_assessor_id_users_id_fk" FOREIGN KEY ("assessor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_marked_by_users_id_fk" FOREIGN KEY ("marked_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_class_id_skill_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."skill_classes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "batches" ADD CONSTRAINT "batches_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolments" ADD CONSTRAINT "enrolments_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_level_id_levels_id_fk" FOREIGN KEY ("level_id") REFERENCES "public"."levels"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_tutor_id_users_id_fk" FOREIGN KEY ("tutor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_student_id_students_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."students"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_logs" ADD CONSTRAINT "session_logs_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_logs" ADD CONSTRAINT "session_logs_batch_id_batches_id_fk" FOREIGN KEY ("batch_id") REFERENCES "public"."batches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_logs" ADD CONSTRAINT "session_logs_logged_by_users_id_fk" FOREIGN KEY ("logged_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_cohort_id_cohorts_id_fk" FOREIGN KEY ("cohort_id") REFERENCES "public"."cohorts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "students" ADD CONSTRAINT "students_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centers" ADD CONSTRAINT "centers_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cohorts" ADD CONSTRAINT "cohorts_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "levels" ADD CONSTRAINT "levels_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "skill_classes" ADD CONSTRAINT "skill_classes_program_id_programs_id_fk" FOREIGN KEY ("program_id") REFERENCES "public"."programs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scopes" ADD CONSTRAINT "scopes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scopes" ADD CONSTRAINT "scopes_school_id_schools_id_fk" FOREIGN KEY ("school_id") REFERENCES "public"."schools"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "scopes" ADD CONSTRAINT "scopes_center_id_centers_id_fk" FOREIGN KEY ("center_id") REFERENCES "public"."centers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_syncs" ADD CONSTRAINT "staff_syncs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "mark_days_date_index" ON "mark_days" USING btree ("date");--> statement-breakpoint
CREATE INDEX "assessments_student_id_index" ON "assessments" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "assessments_stamp_index" ON "assessments" USING btree ("stamp");--> statement-breakpoint
CREATE INDEX "attendance_place_id_stamp_index" ON "attendance" USING btree ("place_id","stamp");--> statement-breakpoint
CREATE INDEX "batches_center_id_index" ON "batches" USING btree ("center_id");--> statement-breakpoint
CREATE INDEX "deletion_requests_requester_id_index" ON "deletion_requests" USING btree ("requester_id");--> statement-breakpoint
CREATE UNIQUE INDEX "enrolments_batch_id_student_id_index" ON "enrolments" USING btree ("batch_id","student_id");--> statement-breakpoint
CREATE INDEX "enrolments_student_id_index" ON "enrolments" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "group_members_group_id_stamp_index" ON "group_members" USING btree ("group_id","stamp");--> statement-breakpoint
CREATE INDEX "group_members_student_id_index" ON "group_members" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "groups_school_id_index" ON "groups" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "session_logs_place_id_date_index" ON "session_logs" USING btree ("place_id","date");--> statement-breakpoint
CREATE INDEX "students_school_id_index" ON "students" USING btree ("school_id");--> statement-breakpoint
CREATE INDEX "students_created_by_index" ON "students" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "students_stamp_index" ON "students" USING btree ("stamp");--> statement-breakpoint
CREATE INDEX "students_erased_index" ON "students" USING btree ("stamp") WHERE status = 'deleted';--> statement-breakpoint
CREATE INDEX "centers_stamp_index" ON "centers" USING btree ("stamp");--> statement-breakpoint
CREATE INDEX "schools_stamp_index" ON "schools" USING btree ("stamp");--> statement-breakpoint
CREATE INDEX "scopes_user_id_index" ON "scopes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email_index" ON "users" USING btree ("email") WHERE email <> '';--> statement-breakpoint
CREATE INDEX "users_stamp_index" ON "users" USING btree ("stamp");