-- Counted afresh, since one statement may change both an enrolment and its student's gender.
CREATE OR REPLACE FUNCTION count_enrolments(batch_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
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
      WHERE batch_id = touched AND event.date IS NOT NULL
      GROUP BY event.date
    ) days
  ) FROM unnest(batch_ids) AS touched
  ON CONFLICT (batch_id) DO UPDATE SET roll = excluded.roll;
END $$;
