ALTER TABLE "orders" ADD COLUMN "closed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD COLUMN "unchecked_handovers" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD COLUMN "search_keys" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "is_encrypted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "orders_closed" ON "orders" USING btree ("centre_id","closed_at","id") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "prescriptions_closed" ON "prescriptions" USING btree ("pharmacy_id","closed_at") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "prescriptions_renamed" ON "prescriptions" USING btree ("pharmacy_id") WHERE search_keys is not null;--> statement-breakpoint
-- Late allergies become late warnings. Changing the column's type rewrites rows without firing triggers.
CREATE FUNCTION pg_temp.to_late_warnings(allergies jsonb, items jsonb) RETURNS jsonb LANGUAGE sql AS $$
  SELECT coalesce(jsonb_agg(jsonb_build_object(
    'key', 'allergy:' || md5("medicineId" || allergy), 'kind', 'allergy', 'rule', 'allergyName',
    'message', format('%s matches the recorded allergy “%s”.', name, allergy),
    'values', jsonb_build_object('medicine', name, 'allergy', allergy),
    'medicineIds', jsonb_build_array("medicineId"), 'isAcknowledged', false)), '[]')
  FROM (
    SELECT DISTINCT ON ("medicineId", allergy) *
    FROM jsonb_to_recordset(allergies) AS late("medicineId" text, allergy text)
    JOIN jsonb_to_recordset(items) AS item("medicineId" text, name text) USING ("medicineId")) matches
$$;--> statement-breakpoint
ALTER TABLE prescriptions ALTER late_allergies TYPE jsonb USING
  CASE late_allergies WHEN '[]' THEN late_allergies ELSE pg_temp.to_late_warnings(late_allergies, items) END;--> statement-breakpoint
ALTER TABLE prescriptions RENAME late_allergies TO late_warnings;--> statement-breakpoint
DROP TRIGGER keep_history ON prescriptions;--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE ON prescriptions
  FOR EACH ROW WHEN (OLD.status <> 'draft' OR OLD.patient_id <> NEW.patient_id)
  EXECUTE FUNCTION keep_history('search_keys');--> statement-breakpoint
ALTER TABLE orders DISABLE TRIGGER keep_history;--> statement-breakpoint
UPDATE orders SET closed_at = coalesce(
  CASE status
    WHEN 'resulted' THEN (SELECT max(resulted_at) FROM reports WHERE order_id = orders.id)
    ELSE (SELECT max(at) FROM audit_log WHERE entity_id = orders.id AND clinic_id = orders.clinic_id)
  END, created_at)
WHERE status IN ('resulted', 'cancelled');--> statement-breakpoint
ALTER TABLE orders ENABLE TRIGGER keep_history;--> statement-breakpoint
ALTER TABLE reports DISABLE TRIGGER keep_history;--> statement-breakpoint
UPDATE reports SET is_encrypted = coalesce((
  SELECT bool_or(position('/Encrypt' IN content) > 0) FROM file_chunks WHERE file_id = reports.file_id), false)
WHERE NOT seen_by_doctor AND file_type = 'application/pdf';--> statement-breakpoint
ALTER TABLE reports ENABLE TRIGGER keep_history;
