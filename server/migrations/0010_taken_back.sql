CREATE TABLE "database_marks" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mark" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "notices" ALTER COLUMN "patient_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "cache_version" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
DROP TRIGGER sent_prescriptions_never_change ON prescriptions;--> statement-breakpoint
CREATE TRIGGER sent_prescriptions_never_change
  BEFORE UPDATE OF items, signed, confirmed_warnings, doctor_id, sent_at OR DELETE ON prescriptions
  FOR EACH ROW WHEN (OLD.status <> 'draft')
  EXECUTE FUNCTION refuse_change('A sent prescription never changes');--> statement-breakpoint
-- An invited pharmacy that nobody has joined may turn out to be one that exists already.
CREATE FUNCTION is_only_invited(centre uuid) RETURNS boolean LANGUAGE sql STABLE
  RETURN centre IS NOT NULL AND NOT EXISTS (SELECT FROM members WHERE centre_id = centre);--> statement-breakpoint
CREATE TRIGGER sent_prescriptions_keep_their_pharmacy
  BEFORE UPDATE OF pharmacy_id ON prescriptions
  FOR EACH ROW WHEN (OLD.status <> 'draft' AND NOT is_only_invited(OLD.pharmacy_id))
  EXECUTE FUNCTION refuse_change('A sent prescription never changes');
