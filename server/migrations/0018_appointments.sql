CREATE TABLE "appointments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"date" date NOT NULL,
	"time" time NOT NULL,
	"length_min" integer NOT NULL,
	"status" text DEFAULT 'booked' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"entry_id" uuid,
	"dated_at" timestamp (3) with time zone NOT NULL,
	"is_reminder_owed" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doctor_hours" (
	"doctor_id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"weekly" jsonb NOT NULL,
	"slot_min" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doctor_leave" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "has_hours" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "self_booking" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "self_booking_limit" integer DEFAULT 2 NOT NULL;--> statement-breakpoint
ALTER TABLE "wait_entries" ADD COLUMN "booked_for" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_hours" ADD CONSTRAINT "doctor_hours_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_leave" ADD CONSTRAINT "doctor_leave_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "appointments_by_patient" ON "appointments" USING btree ("patient_id","date");--> statement-breakpoint
CREATE INDEX "appointments_by_date" ON "appointments" USING btree ("clinic_id","date","time","id");--> statement-breakpoint
CREATE INDEX "appointments_to_remind" ON "appointments" USING btree ("date") WHERE is_reminder_owed;--> statement-breakpoint
CREATE INDEX "doctor_leave_by_doctor" ON "doctor_leave" USING btree ("doctor_id","last_day");--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS btree_gist;--> statement-breakpoint
-- Ranges, not start times: bookings made before a change of slot length keep their own length.
ALTER TABLE appointments ADD CONSTRAINT appointments_no_overlap EXCLUDE USING gist (
  doctor_id WITH =,
  tsrange("date" + "time", "date" + "time" + make_interval(mins => length_min)) WITH &&
) WHERE (status <> 'cancelled');--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON appointments
  FOR EACH ROW EXECUTE FUNCTION keep_history('is_reminder_owed');
