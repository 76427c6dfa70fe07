CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0];
END
$$;--> statement-breakpoint
CREATE TRIGGER audit_log_is_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_log
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change('The audit log is append-only');--> statement-breakpoint
CREATE TRIGGER sent_prescriptions_never_change
  BEFORE UPDATE OF items, signed, confirmed_warnings, doctor_id, pharmacy_id, sent_at OR DELETE ON prescriptions
  FOR EACH ROW WHEN (OLD.status <> 'draft')
  EXECUTE FUNCTION refuse_change('A sent prescription never changes');
