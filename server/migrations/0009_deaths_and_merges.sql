CREATE TABLE "reversible_changes" (
	"clinic_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	CONSTRAINT "reversible_changes_record_id_cause_pk" PRIMARY KEY("record_id","cause")
);
--> statement-breakpoint
ALTER TABLE "patient_merges" ADD COLUMN "kept_record_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "patient_merges" ADD COLUMN "details" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "other_phones" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "died_on" date;--> statement-breakpoint
ALTER TABLE "reversible_changes" ADD CONSTRAINT "reversible_changes_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
-- Earlier merges never took these details from the duplicate, and did not note the kept patient's rows.
UPDATE patient_merges SET
  kept_before = kept_before || '{"lastVisitDate": null}',
  details = '{"dob": "kept", "language": "kept"}',
  kept_record_ids = ARRAY(
    SELECT id FROM (
      SELECT id, patient_id, created_at AS at, 'visits' AS kind FROM visits
      UNION ALL SELECT id, patient_id, created_at, 'prescriptions' FROM prescriptions
      UNION ALL SELECT id, patient_id, created_at, 'orders' FROM orders
      UNION ALL SELECT id, patient_id, created_at, 'follow_ups' FROM follow_ups
      UNION ALL SELECT id, patient_id, resulted_at, 'reports' FROM reports
      UNION ALL SELECT id, patient_id, taken_at, 'vitals' FROM vitals
      UNION ALL SELECT id, patient_id, joined_at, 'wait_entries' FROM wait_entries) records
    WHERE patient_id = kept_id AND at <= merged_at AND (moved -> kind ? id::text) IS NOT TRUE)
WHERE undone_at IS NULL;
