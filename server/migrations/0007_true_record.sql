ALTER TABLE "vitals" ADD COLUMN "corrected_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vitals" ADD COLUMN "entered_in_error_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vitals" ADD COLUMN "marked_by_id" uuid;--> statement-breakpoint
ALTER TABLE "visits" ADD COLUMN "amended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "record_count" integer;--> statement-breakpoint
ALTER TABLE "audit_log" ADD COLUMN "done_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "vitals" ADD CONSTRAINT "vitals_marked_by" FOREIGN KEY ("clinic_id","marked_by_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;