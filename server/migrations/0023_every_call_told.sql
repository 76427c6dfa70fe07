ALTER TABLE "wait_entries" DROP COLUMN "was_told_turn";--> statement-breakpoint
DROP TRIGGER keep_history ON wait_entries;--> statement-breakpoint
CREATE TRIGGER keep_history AFTER UPDATE OR DELETE ON wait_entries
  FOR EACH ROW EXECUTE FUNCTION keep_history('link_key', 'order_key', 'replaced_by_id', 'was_told_two_ahead');
