CREATE TABLE "center_versions" (
	"center_id" uuid PRIMARY KEY NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "scopes_center_id_index" ON "scopes" USING btree ("center_id");--> statement-breakpoint
INSERT INTO center_versions (center_id) SELECT DISTINCT center_id FROM batches;
--> statement-breakpoint
CREATE FUNCTION renew_center_of_batch() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO center_versions (center_id)
  SELECT DISTINCT center_id FROM (VALUES (OLD.center_id), (NEW.center_id)) AS sides (center_id)
  WHERE center_id IS NOT NULL
  ON CONFLICT (center_id) DO UPDATE SET version = excluded.version;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_center AFTER INSERT OR UPDATE OR DELETE ON batches
  FOR EACH ROW EXECUTE FUNCTION renew_center_of_batch();
--> statement-breakpoint
CREATE FUNCTION renew_center_of_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE center_versions SET version = DEFAULT
  WHERE center_id = (SELECT center_id FROM batches WHERE id = NEW.batch_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER renew_center AFTER INSERT OR UPDATE ON batch_counts
  FOR EACH ROW EXECUTE FUNCTION renew_center_of_counts();
