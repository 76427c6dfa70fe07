CREATE TABLE "advice_lines" (
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"line" text NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "advice_lines_doctor_id_line_pk" PRIMARY KEY("doctor_id","line")
);
--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "centre_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "medicine_groups" ADD COLUMN "diagnosis" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "medicine_groups" ADD COLUMN "tests" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "medicine_groups" ADD COLUMN "advice" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "medicine_groups" ADD COLUMN "follow_up_interval" text;--> statement-breakpoint
ALTER TABLE "lab_values" ADD COLUMN "order_id" uuid;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "prints_diagnosis" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "advice" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "advice_lines" ADD CONSTRAINT "advice_lines_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_values" ADD CONSTRAINT "lab_values_order" FOREIGN KEY ("clinic_id","order_id") REFERENCES "public"."orders"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
DROP TRIGGER keep_history ON visits;--> statement-breakpoint
-- These were written on the promise that a patient never sees them.
UPDATE visits SET prints_diagnosis = false WHERE diagnosis <> '';--> statement-breakpoint
-- An open visit is saved as the doctor types. A save that only adds text loses no earlier value.
CREATE TRIGGER keep_history AFTER UPDATE ON visits
  FOR EACH ROW WHEN (NOT (
    OLD.status = 'open'
    AND starts_with(NEW.notes, OLD.notes) AND starts_with(NEW.diagnosis, OLD.diagnosis)
    AND starts_with(NEW.advice, OLD.advice)
    AND to_jsonb(OLD) - '{notes,diagnosis,advice}'::text[] = to_jsonb(NEW) - '{notes,diagnosis,advice}'::text[]))
  EXECUTE FUNCTION keep_history();
