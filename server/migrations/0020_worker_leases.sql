CREATE TABLE "worker_leases" (
	"pool_id" text PRIMARY KEY NOT NULL,
	"renewed_at" timestamp (3) with time zone NOT NULL
);
