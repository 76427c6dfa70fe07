CREATE TABLE "record_history" (
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "record_history_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"clinic_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"record_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"is_removal" boolean NOT NULL,
	"before" jsonb NOT NULL,
	"member_id" uuid,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "record_history_clinic_id_record_id_sequence_pk" PRIMARY KEY("clinic_id","record_id","sequence")
);
--> statement-breakpoint
CREATE INDEX "record_history_removals" ON "record_history" USING btree ("patient_id") WHERE is_removal;--> statement-breakpoint
CREATE TRIGGER record_history_is_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON record_history
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('History is append-only');--> statement-breakpoint
-- The trigger's arguments name the columns to leave out. The server sets who and when at BEGIN.
CREATE FUNCTION keep_history() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_row jsonb := to_jsonb(OLD);
  new_row jsonb := to_jsonb(NEW);
BEGIN
  INSERT INTO record_history
    (clinic_id, table_name, record_id, patient_id, is_removal, before, member_id, changed_at)
  SELECT OLD.clinic_id, TG_TABLE_NAME, OLD.id, coalesce((old_row ->> 'patient_id')::uuid, OLD.id),
    TG_OP = 'DELETE', jsonb_object_agg(key, value),
    nullif(current_setting('turnwell.member_id', true), '')::uuid,
    coalesce(nullif(current_setting('turnwell.at', true), '')::timestamptz, now())
  FROM jsonb_each(old_row - coalesce(TG_ARGV, '{}'))
  WHERE value IS DISTINCT FROM new_row -> key
  HAVING count(*) > 0;
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON patients
  FOR EACH ROW EXECUTE FUNCTION keep_history('search_keys', 'revision', 'last_visit_date');--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON wait_entries
  FOR EACH ROW EXECUTE FUNCTION keep_history('link_key', 'order_key', 'was_told_two_ahead', 'was_told_turn');--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON follow_ups
  FOR EACH ROW EXECUTE FUNCTION keep_history('is_reminder_owed');--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON vitals
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON orders
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON reports
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
-- A draft is saved at every edit, and was never prescribed.
CREATE TRIGGER keep_history AFTER UPDATE ON prescriptions
  FOR EACH ROW WHEN (OLD.status <> 'draft' OR OLD.patient_id <> NEW.patient_id)
  EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER keep_history_of_removals AFTER DELETE ON prescriptions
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
-- An open visit is saved as the doctor types. A save that only adds text loses no earlier value.
CREATE TRIGGER keep_history AFTER UPDATE ON visits
  FOR EACH ROW WHEN (NOT (
    OLD.status = 'open'
    AND starts_with(NEW.notes, OLD.notes) AND starts_with(NEW.diagnosis, OLD.diagnosis)
    AND to_jsonb(OLD) - 'notes' - 'diagnosis' = to_jsonb(NEW) - 'notes' - 'diagnosis'))
  EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER keep_history_of_removals AFTER DELETE ON visits
  FOR EACH ROW EXECUTE FUNCTION keep_history();
