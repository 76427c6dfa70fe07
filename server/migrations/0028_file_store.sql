CREATE TABLE "external_files" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"file_size" integer NOT NULL,
	"sha256" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_files" (
	"file_id" uuid PRIMARY KEY NOT NULL,
	"mark" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"is_orphan" boolean DEFAULT false NOT NULL
);
