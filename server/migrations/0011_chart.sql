CREATE TABLE "conditions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"date" date NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid,
	"text" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medicine_lists" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"summary" json,
	"last_days" jsonb NOT NULL,
	"supply_ends_on" date
);
--> statement-breakpoint
CREATE TABLE "medicine_stops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"date" date NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"medicine_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visit_id" uuid,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medicines_from_elsewhere" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"date" date NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"member_id" uuid NOT NULL,
	"medicine_id" uuid NOT NULL,
	"name" text NOT NULL,
	"dose" text NOT NULL,
	"frequency" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "pregnancy_due_date" date;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "is_breastfeeding" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "breastfeeding_since" date;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD COLUMN "settled_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "conditions" ADD CONSTRAINT "conditions_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conditions" ADD CONSTRAINT "conditions_member" FOREIGN KEY ("clinic_id","member_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_lists" ADD CONSTRAINT "medicine_lists_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_stops" ADD CONSTRAINT "medicine_stops_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_stops" ADD CONSTRAINT "medicine_stops_member" FOREIGN KEY ("clinic_id","member_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_stops" ADD CONSTRAINT "medicine_stops_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines_from_elsewhere" ADD CONSTRAINT "medicines_from_elsewhere_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines_from_elsewhere" ADD CONSTRAINT "medicines_from_elsewhere_member" FOREIGN KEY ("clinic_id","member_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "conditions_by_patient" ON "conditions" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "conditions_by_text" ON "conditions" USING btree ("clinic_id","text","patient_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "medicine_lists_by_supply" ON "medicine_lists" USING btree ("clinic_id","supply_ends_on");--> statement-breakpoint
CREATE INDEX "medicine_stops_by_patient" ON "medicine_stops" USING btree ("patient_id","at");--> statement-breakpoint
CREATE INDEX "medicines_from_elsewhere_by_patient" ON "medicines_from_elsewhere" USING btree ("patient_id","at");--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON conditions
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON medicines_from_elsewhere
  FOR EACH ROW EXECUTE FUNCTION keep_history();--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON medicine_stops
  FOR EACH ROW EXECUTE FUNCTION keep_history();
