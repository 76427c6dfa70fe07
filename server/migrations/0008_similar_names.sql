CREATE TABLE "patient_sound_keys" (
	"clinic_id" uuid NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"name" text COLLATE "C" NOT NULL,
	"patient_id" uuid NOT NULL,
	CONSTRAINT "patient_sound_keys_in_order" PRIMARY KEY("clinic_id","key","name","patient_id")
);
--> statement-breakpoint
ALTER TABLE "import_failures" ADD COLUMN "likely_duplicates" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "imports" ADD COLUMN "likely_duplicate_count" integer DEFAULT 0 NOT NULL;