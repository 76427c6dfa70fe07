ALTER TABLE "reports" ADD CONSTRAINT "reports_in_clinic" UNIQUE("id","clinic_id");--> statement-breakpoint
CREATE TABLE "lab_values" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"report_id" uuid,
	"centre_id" uuid,
	"batch_id" uuid NOT NULL,
	"position" smallint NOT NULL,
	"test" text NOT NULL,
	"value" text NOT NULL,
	"unit" text,
	"range" text,
	"taken_on" date NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"corrected_at" timestamp (3) with time zone,
	"entered_in_error_at" timestamp (3) with time zone,
	"marked_by_id" uuid,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "vitals" ADD COLUMN "sugar" smallint;--> statement-breakpoint
ALTER TABLE "lab_values" ADD CONSTRAINT "lab_values_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_values" ADD CONSTRAINT "lab_values_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_values" ADD CONSTRAINT "lab_values_report" FOREIGN KEY ("clinic_id","report_id") REFERENCES "public"."reports"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lab_values" ADD CONSTRAINT "lab_values_marked_by" FOREIGN KEY ("clinic_id","marked_by_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "lab_values_by_patient" ON "lab_values" USING btree ("patient_id","taken_on");--> statement-breakpoint
CREATE INDEX "lab_values_by_report" ON "lab_values" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "vitals_by_day" ON "vitals" USING btree ("clinic_id","date");--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON lab_values
  FOR EACH ROW EXECUTE FUNCTION keep_history();
