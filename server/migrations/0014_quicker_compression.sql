-- Worded items are long enough to be compressed at each Finalise, and the default method is slow.
DO $$
BEGIN
  ALTER TABLE prescriptions ALTER items SET COMPRESSION lz4;
  ALTER TABLE medicine_lists ALTER summary SET COMPRESSION lz4;
  ALTER TABLE idempotency_keys ALTER body SET COMPRESSION lz4;
EXCEPTION WHEN feature_not_supported THEN
  RAISE NOTICE 'This PostgreSQL was built without LZ4';
END
$$;--> statement-breakpoint
-- Keeps a usual prescription in its row, so that History needs no second look-up for each one.
ALTER TABLE prescriptions SET (toast_tuple_target = 3072);
