CREATE TABLE "enrolment_days" (
	"batch_id" uuid NOT NULL,
	"date" date NOT NULL,
	"enrolled" integer NOT NULL,
	"girls" integer NOT NULL,
	"completed" integer NOT NULL,
	"dropped" integer NOT NULL,
	CONSTRAINT "enrolment_days_batch_id_date_pk" PRIMARY KEY("batch_id","date")
);
--> statement-breakpoint
CREATE TABLE "mark_days" (
	"place_id" uuid NOT NULL,
	"present" integer NOT NULL,
	"absent" integer NOT NULL,
	"excused" integer NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "mark_days_place_id_date_pk" PRIMARY KEY("place_id","date")
);
--> statement-breakpoint
CREATE TABLE "mark_weeks" (
	"place_id" uuid NOT NULL,
	"present" integer NOT NULL,
	"absent" integer NOT NULL,
	"excused" integer NOT NULL,
	"monday" date NOT NULL,
	CONSTRAINT "mark_weeks_place_id_monday_pk" PRIMARY KEY("place_id","monday")
);
--> statement-breakpoint
CREATE INDEX "mark_days_date_index" ON "mark_days" USING btree ("date");--> statement-breakpoint
CREATE INDEX "mark_weeks_monday_index" ON "mark_weeks" USING btree ("monday");