CREATE TABLE "header_history" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"before" jsonb NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid,
	"jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "paper" text DEFAULT 'a4' NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "letterhead" jsonb;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "signature_id" uuid;--> statement-breakpoint
ALTER TABLE "clinics" ADD COLUMN "logo_id" uuid;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pictures" ADD CONSTRAINT "pictures_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "header_history_by_owner" ON "header_history" USING btree ("owner_id","changed_at");--> statement-breakpoint
-- Keeps the named columns as they were, whenever one of them changes.
CREATE FUNCTION keep_header() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO header_history (owner_id, before, changed_at)
  SELECT OLD.id, jsonb_object_agg(key, value),
    coalesce(nullif(current_setting('turnwell.at', true), '')::timestamptz, now())
  FROM jsonb_each(to_jsonb(OLD))
  WHERE key = ANY (TG_ARGV)
  HAVING bool_or(value IS DISTINCT FROM to_jsonb(NEW) -> key);
  RETURN NULL;
END
$$;--> statement-breakpoint
CREATE TRIGGER keep_header AFTER UPDATE OF display_name, qualification, registration_number, signature_id ON members
  FOR EACH ROW WHEN (OLD.role = 'doctor')
  EXECUTE FUNCTION keep_header('display_name', 'qualification', 'registration_number', 'signature_id');--> statement-breakpoint
CREATE TRIGGER keep_header AFTER UPDATE OF name, address, phone, logo_id ON clinics
  FOR EACH ROW EXECUTE FUNCTION keep_header('name', 'address', 'phone', 'logo_id');
