-- Marks are counted by difference, once per statement: the rows that it added, less those that it replaced.
DO $make$
DECLARE
  added constant text := 'SELECT place_id, date, status, 1 AS step FROM new_rows';
  removed constant text := 'SELECT place_id, date, status, -1 AS step FROM old_rows';
  event record;
BEGIN
  FOR event IN SELECT * FROM (VALUES
    ('insert', 'NEW TABLE AS new_rows', added),
    ('update', 'OLD TABLE AS old_rows NEW TABLE AS new_rows', added || ' UNION ALL ' || removed),
    ('delete', 'OLD TABLE AS old_rows', removed)
  ) AS events (name, transitions, steps) LOOP
    EXECUTE format($trigger$
      CREATE FUNCTION count_marks_on_%1$s() RETURNS trigger LANGUAGE plpgsql AS $count$
      BEGIN
        WITH change AS (
          SELECT place_id, date,
            sum(step * (status = 'present')::int) AS present,
            sum(step * (status = 'absent')::int) AS absent,
            sum(step * (status = 'excused')::int) AS excused
          FROM (%3$s) steps GROUP BY place_id, date
        ), days AS (
          INSERT INTO mark_days AS held (place_id, date, present, absent, excused)
          SELECT * FROM change
          ON CONFLICT (place_id, date) DO UPDATE SET present = held.present + excluded.present,
            absent = held.absent + excluded.absent, excused = held.excused + excluded.excused
        )
        INSERT INTO mark_weeks AS held (place_id, monday, present, absent, excused)
        SELECT place_id, date + 1 - extract(isodow FROM date)::int, sum(present), sum(absent), sum(excused)
        FROM change GROUP BY 1, 2
        ON CONFLICT (place_id, monday) DO UPDATE SET present = held.present + excluded.present,
          absent = held.absent + excluded.absent, excused = held.excused + excluded.excused;
        RETURN NULL;
      END $count$;
      CREATE TRIGGER count_on_%1$s AFTER %1$s ON attendance REFERENCING %2$s
        FOR EACH STATEMENT EXECUTE FUNCTION count_marks_on_%1$s();
    $trigger$, event.name, event.transitions, event.steps);
  END LOOP;
END $make$;
--> statement-breakpoint
-- Enrolments are counted afresh for each batch touched, since one statement may change both an enrolment and
-- its student's gender. The change clock keeps two writers from doing this at once.
CREATE FUNCTION count_enrolments(batch_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF batch_ids IS NULL THEN RETURN; END IF;
  DELETE FROM enrolment_days WHERE batch_id = ANY (batch_ids);
  INSERT INTO enrolment_days (batch_id, date, enrolled, girls, completed, dropped)
  SELECT batch_id, event.date,
    count(*) FILTER (WHERE event.kind = 'joined'),
    count(*) FILTER (WHERE event.kind = 'joined' AND gender = 'f'),
    count(*) FILTER (WHERE event.kind = 'completed'),
    count(*) FILTER (WHERE event.kind = 'dropped')
  FROM enrolments JOIN students ON students.id = student_id,
    LATERAL (VALUES (enrolled_on, 'joined'), (ended_on, completion)) AS event (date, kind)
  WHERE batch_id = ANY (batch_ids) AND NOT deleted AND event.date IS NOT NULL
  GROUP BY batch_id, event.date;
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
