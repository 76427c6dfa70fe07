CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"visit_id" uuid,
	"is_for_visit" boolean DEFAULT false NOT NULL,
	"date" date NOT NULL,
	"currency" text NOT NULL,
	"lines" jsonb NOT NULL,
	"subtotal" bigint NOT NULL,
	"discount" bigint DEFAULT 0 NOT NULL,
	"is_waived" boolean DEFAULT false NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"total" bigint GENERATED ALWAYS AS (case when is_waived or is_cancelled then 0 else greatest(subtotal - discount, 0) end) STORED NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	CONSTRAINT "bills_in_clinic" UNIQUE("id","clinic_id"),
	CONSTRAINT "bills_refunds_within_payments" CHECK (paid >= 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"receipt_number" integer NOT NULL,
	"amount" bigint NOT NULL,
	"method" text NOT NULL,
	"reason" text NOT NULL,
	"date" date NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"taken_by_id" uuid NOT NULL,
	CONSTRAINT "payments_receipt_number" UNIQUE("clinic_id","receipt_number"),
	CONSTRAINT "payments_refund_has_reason" CHECK (amount > 0 or amount < 0 and reason <> '')
);
--> statement-breakpoint
CREATE TABLE "receipt_counters" (
	"clinic_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "day_closings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"date" date NOT NULL,
	"expected" bigint NOT NULL,
	"counted" bigint NOT NULL,
	"note" text NOT NULL,
	"last_receipt_number" integer NOT NULL,
	"closed_at" timestamp (3) with time zone NOT NULL,
	"closed_by_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "fees" jsonb;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_bill" FOREIGN KEY ("clinic_id","bill_id") REFERENCES "public"."bills"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_taker" FOREIGN KEY ("clinic_id","taken_by_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_counters" ADD CONSTRAINT "receipt_counters_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "day_closings" ADD CONSTRAINT "day_closings_member" FOREIGN KEY ("clinic_id","closed_by_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bills_by_patient" ON "bills" USING btree ("patient_id","date");--> statement-breakpoint
CREATE INDEX "bills_by_date" ON "bills" USING btree ("clinic_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "bills_unsettled" ON "bills" USING btree ("clinic_id","date","created_at","id") WHERE total <> paid;--> statement-breakpoint
CREATE INDEX "payments_by_bill" ON "payments" USING btree ("bill_id");--> statement-breakpoint
CREATE INDEX "payments_by_date" ON "payments" USING btree ("clinic_id","date");--> statement-breakpoint
CREATE INDEX "day_closings_by_date" ON "day_closings" USING btree ("clinic_id","date");--> statement-breakpoint
-- What was paid is in the payments themselves.
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON bills
  FOR EACH ROW EXECUTE FUNCTION keep_history('paid');--> statement-breakpoint
CREATE TRIGGER payments_never_change
  BEFORE UPDATE OR DELETE OR TRUNCATE ON payments
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('A payment never changes');--> statement-breakpoint
CREATE TRIGGER day_closings_never_change
  BEFORE UPDATE OR DELETE OR TRUNCATE ON day_closings
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('A closing never changes');
