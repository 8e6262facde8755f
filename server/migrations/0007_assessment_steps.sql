CREATE TABLE "assessment_steps" (
	"student_id" uuid NOT NULL,
	"assessed_at" date NOT NULL,
	"level_id" uuid NOT NULL,
	"program_id" uuid NOT NULL,
	"first_level_id" uuid NOT NULL,
	"previous_level_id" uuid,
	"next_assessed_at" date,
	"direction" integer NOT NULL,
	"also_moved_on" date,
	"also_moved_in_program_on" date
);
--> statement-breakpoint
CREATE INDEX "assessment_steps_student_id_index" ON "assessment_steps" USING btree ("student_id");
--> statement-breakpoint
CREATE INDEX "assessment_steps_moves_index" ON "assessment_steps" USING btree ("assessed_at") WHERE direction <> 0;
--> statement-breakpoint
-- A student's steps are rebuilt whole. The change clock keeps two writers from doing this at once.
CREATE FUNCTION rebuild_steps(student_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF student_ids IS NULL THEN RETURN; END IF;
  DELETE FROM assessment_steps WHERE student_id = ANY (student_ids);
  INSERT INTO assessment_steps (student_id, assessed_at, level_id, program_id, first_level_id, previous_level_id,
    next_assessed_at, direction, also_moved_on, also_moved_in_program_on)
  SELECT steps.*,
    lag(assessed_at) OVER (PARTITION BY student_id, direction ORDER BY assessed_at, program_id),
    lag(assessed_at) OVER (PARTITION BY student_id, direction, program_id ORDER BY assessed_at)
  FROM (
    SELECT student_id, assessed_at, level_id, program_id,
      first_value(level_id) OVER history, lag(level_id) OVER history, lead(assessed_at) OVER history,
      coalesce(sign(levels."order" - lag(levels."order") OVER history), 0)::int AS direction
    FROM assessments JOIN levels ON levels.id = level_id
    WHERE student_id = ANY (student_ids)
    WINDOW history AS (PARTITION BY student_id, assessments.subject
      ORDER BY assessed_at, type = 'level', assessments.created_at, assessments.id)
  ) steps;
END $$;
--> statement-breakpoint
CREATE FUNCTION rebuild_touched_steps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM rebuild_steps(array_agg(DISTINCT student_id)) FROM touched;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER steps_on_insert AFTER INSERT ON assessments REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION rebuild_touched_steps();
--> statement-breakpoint
CREATE TRIGGER steps_on_delete AFTER DELETE ON assessments REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION rebuild_touched_steps();
--> statement-breakpoint
-- A merge moves assessments from one student to another.
CREATE FUNCTION rebuild_updated_steps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM rebuild_steps(array_agg(student_id))
  FROM (SELECT student_id FROM old_rows UNION SELECT student_id FROM new_rows) touched;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER steps_on_update AFTER UPDATE ON assessments REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION rebuild_updated_steps();
--> statement-breakpoint
-- Making room for a new level turns no step round, and so rebuilds nothing.
CREATE FUNCTION rebuild_reordered_steps() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM touched) THEN RETURN NULL; END IF;
  PERFORM rebuild_steps(array_agg(DISTINCT student_id))
  FROM assessment_steps step JOIN levels reached ON reached.id = level_id
    LEFT JOIN levels previous ON previous.id = previous_level_id
  WHERE direction <> coalesce(sign(reached."order" - previous."order"), 0) OR step.program_id <> reached.program_id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER steps_on_update AFTER UPDATE ON levels REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION rebuild_reordered_steps();
--> statement-breakpoint
SELECT rebuild_steps(array_agg(DISTINCT student_id)) FROM assessments;
