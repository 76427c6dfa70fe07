CREATE TABLE "letters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"date" date NOT NULL,
	"patient" jsonb NOT NULL,
	"doctor_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"withdrawal" jsonb
);
--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "letters" ADD CONSTRAINT "letters_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "letters_by_patient" ON "letters" USING btree ("patient_id","created_at");--> statement-breakpoint
CREATE INDEX "letters_by_visit" ON "letters" USING btree ("visit_id");--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON letters
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER signed_letters_never_change
  BEFORE UPDATE OF kind, text, date, patient, doctor_id, doctor_name, created_at OR DELETE ON letters
  FOR EACH ROW EXECUTE FUNCTION refuse_change('A signed letter never changes');
