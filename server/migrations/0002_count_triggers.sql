-- A batch's row is rebuilt whole from its days. The change clock keeps two writers from doing this at once.
CREATE FUNCTION count_batch_marks(batch_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF batch_ids IS NULL THEN RETURN; END IF;
  INSERT INTO batch_counts (batch_id, marks, first_marked_on, last_marked_on, present, absent, excused)
  SELECT batch_id, days.* FROM unnest(batch_ids) AS batch_id, LATERAL (
    SELECT concat('[', string_agg(concat_ws(',', date - '1970-01-01', present, absent, excused), ','), ']')::json,
      min(date), max(date), coalesce(sum(present), 0), coalesce(sum(absent), 0), coalesce(sum(excused), 0)
    FROM mark_days WHERE place_id = batch_id AND present + absent + excused > 0
  ) days
  ON CONFLICT (batch_id) DO UPDATE SET marks = excluded.marks,
    first_marked_on = excluded.first_marked_on, last_marked_on = excluded.last_marked_on,
    present = excluded.present, absent = excluded.absent, excused = excluded.excused;
END $$;
--> statement-breakpoint
-- Days are counted by difference, once per statement: the marks that it added, less those that it replaced.
DO $make$
DECLARE
  added constant text := 'SELECT place_id, batch_id, date, status, 1 AS step FROM new_rows';
  removed constant text := 'SELECT place_id, batch_id, date, status, -1 AS step FROM old_rows';
  event record;
BEGIN
  FOR event IN SELECT * FROM (VALUES
    ('insert', 'NEW TABLE AS new_rows', added),
    ('update', 'OLD TABLE AS old_rows NEW TABLE AS new_rows', added || ' UNION ALL ' || removed),
    ('delete', 'OLD TABLE AS old_rows', removed)
  ) AS events (name, transitions, steps) LOOP
    EXECUTE format($function$
      CREATE FUNCTION count_marks_on_%1$s() RETURNS trigger LANGUAGE plpgsql AS $count$
      DECLARE
        batch_ids uuid[];
      BEGIN
        WITH change AS (
          SELECT place_id, batch_id, date,
            sum(step * (status = 'present')::int) AS present,
            sum(step * (status = 'absent')::int) AS absent,
            sum(step * (status = 'excused')::int) AS excused
          FROM (%3$s) steps GROUP BY place_id, batch_id, date
        ), days AS (
          INSERT INTO mark_days AS held (place_id, date, present, absent, excused)
          SELECT place_id, date, present, absent, excused FROM change
          ON CONFLICT (place_id, date) DO UPDATE SET present = held.present + excluded.present,
            absent = held.absent + excluded.absent, excused = held.excused + excluded.excused
        )
        SELECT array_agg(DISTINCT batch_id) INTO batch_ids FROM change WHERE batch_id IS NOT NULL;
        PERFORM count_batch_marks(batch_ids);
        RETURN NULL;
      END $count$;
      CREATE TRIGGER count_on_%1$s AFTER %1$s ON attendance REFERENCING %2$s
        FOR EACH STATEMENT EXECUTE FUNCTION count_marks_on_%1$s();
    $function$, event.name, event.transitions, event.steps);
  END LOOP;
END $make$;
--> statement-breakpoint
-- Counted afresh, since one statement may change both an enrolment and its student's gender.
CREATE FUNCTION count_enrolments(batch_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF batch_ids IS NULL THEN RETURN; END IF;
  INSERT INTO batch_counts (batch_id, roll)
  SELECT touched, (
    SELECT concat('[', string_agg(day, ','), ']')::json FROM (
      SELECT concat_ws(',', event.date - '1970-01-01',
        count(*) FILTER (WHERE event.kind = 'joined'),
        count(*) FILTER (WHERE event.kind = 'joined' AND (SELECT gender FROM students WHERE id = student_id) = 'f'),
        count(*) FILTER (WHERE event.kind = 'completed'),
        count(*) FILTER (WHERE event.kind = 'dropped')) AS day
      FROM enrolments, LATERAL (VALUES (enrolled_on, 'joined'), (ended_on, completion)) AS event (date, kind)
      WHERE batch_id = touched AND NOT deleted AND event.date IS NOT NULL
      GROUP BY event.date
    ) days
  ) FROM unnest(batch_ids) AS touched
  ON CONFLICT (batch_id) DO UPDATE SET roll = excluded.roll;
END $$;
--> statement-breakpoint
CREATE FUNCTION count_touched_batches() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM count_enrolments(array_agg(DISTINCT batch_id)) FROM touched;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_on_insert AFTER INSERT ON enrolments REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_touched_batches();
--> statement-breakpoint
-- An enrolment never moves to another batch.
CREATE TRIGGER count_on_update AFTER UPDATE ON enrolments REFERENCING NEW TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_touched_batches();
--> statement-breakpoint
CREATE TRIGGER count_on_delete AFTER DELETE ON enrolments REFERENCING OLD TABLE AS touched
  FOR EACH STATEMENT EXECUTE FUNCTION count_touched_batches();
--> statement-breakpoint
CREATE FUNCTION count_batches_of_student() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM count_enrolments(array_agg(batch_id)) FROM enrolments WHERE student_id = NEW.id;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_on_gender AFTER UPDATE ON students
  FOR EACH ROW WHEN (OLD.gender <> NEW.gender) EXECUTE FUNCTION count_batches_of_student();
