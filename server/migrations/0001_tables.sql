CREATE TABLE "desk_codes" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "failed_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"phone" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"clinic_id" uuid,
	"centre_id" uuid,
	"patient_id" uuid,
	"invited_by_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"clinic_id" uuid,
	"role" text NOT NULL,
	"is_admin" boolean DEFAULT false NOT NULL,
	"is_active" boolean DEFAULT true NOT NULL,
	"centre_id" uuid,
	"patient_id" uuid,
	"display_name" text NOT NULL,
	"qualification" text DEFAULT '' NOT NULL,
	"registration_number" text DEFAULT '' NOT NULL,
	"default_pharmacy_id" uuid,
	"away_until" timestamp (3) with time zone,
	"last_signed_in_at" timestamp (3) with time zone,
	"unlinked_at" timestamp (3) with time zone,
	"data_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "members_in_clinic" UNIQUE("id","clinic_id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "patient_claims" (
	"user_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "patient_claims_user_id_patient_id_pk" PRIMARY KEY("user_id","patient_id")
);
--> statement-breakpoint
CREATE TABLE "phone_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"phone" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "centre_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "centre_links" (
	"clinic_id" uuid NOT NULL,
	"centre_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "centre_links_centre_id_clinic_id_pk" PRIMARY KEY("centre_id","clinic_id")
);
--> statement-breakpoint
CREATE TABLE "centres" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clinics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"country" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"phone" text,
	"avg_consult_min" integer DEFAULT 10 NOT NULL,
	"remote_join" boolean DEFAULT false NOT NULL,
	"token_sms" boolean DEFAULT false NOT NULL,
	"is_checklist_hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "follow_ups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"visit_id" uuid,
	"due_date" date NOT NULL,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"dated_at" timestamp (3) with time zone NOT NULL,
	"is_reminder_owed" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "doctor_doses" (
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"medicine_id" uuid NOT NULL,
	"own_default" jsonb,
	"has_sent_starter" boolean DEFAULT false NOT NULL,
	CONSTRAINT "doctor_doses_doctor_id_medicine_id_pk" PRIMARY KEY("doctor_id","medicine_id")
);
--> statement-breakpoint
CREATE TABLE "medicine_groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"owner_doctor_id" uuid,
	"name" text NOT NULL,
	"items" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_batches" (
	"import_id" uuid NOT NULL,
	"clinic_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"records" text,
	"origins" text NOT NULL,
	CONSTRAINT "import_batches_in_order" PRIMARY KEY("import_id","position")
);
--> statement-breakpoint
CREATE TABLE "import_failures" (
	"import_id" uuid PRIMARY KEY NOT NULL,
	"clinic_id" uuid NOT NULL,
	"problems" json NOT NULL,
	"file" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"dry_run" boolean NOT NULL,
	"status" text NOT NULL,
	"created" integer NOT NULL,
	"to_create" integer NOT NULL,
	"skipped_as" json NOT NULL,
	"amended" integer NOT NULL,
	"failed" integer NOT NULL,
	"batch_count" integer NOT NULL,
	"batches_saved" integer DEFAULT 0 NOT NULL,
	"moved_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "imports_in_clinic" UNIQUE("id","clinic_id")
);
--> statement-breakpoint
CREATE TABLE "display_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "display_links_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "medicine_counters" (
	"clinic_id" uuid PRIMARY KEY NOT NULL,
	"last_revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "medicines" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"name" text NOT NULL,
	"form" text NOT NULL,
	"strength" text,
	"composition" text,
	"default_dose" text,
	"default_frequency" text,
	"default_days" integer,
	"default_instructions" text NOT NULL,
	"is_retired" boolean NOT NULL,
	"reading" jsonb NOT NULL,
	"read_with" text NOT NULL,
	"search_text" text NOT NULL,
	"revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patient_merges" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"kept_id" uuid NOT NULL,
	"duplicate_id" uuid NOT NULL,
	"moved" jsonb NOT NULL,
	"kept_before" jsonb NOT NULL,
	"merged_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"audience" text NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"values" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "patient_texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"centre_id" uuid NOT NULL,
	"test_type" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'ordered' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "orders_in_clinic" UNIQUE("id","clinic_id")
);
--> statement-breakpoint
CREATE TABLE "patient_counters" (
	"clinic_id" uuid PRIMARY KEY NOT NULL,
	"last_number" integer NOT NULL,
	"last_revision" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "patient_search_keys" (
	"clinic_id" uuid NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"all_keys" text COLLATE "C" NOT NULL,
	"patient_id" uuid NOT NULL,
	CONSTRAINT "patient_search_keys_in_order" PRIMARY KEY("clinic_id","key","all_keys","patient_id")
);
--> statement-breakpoint
CREATE TABLE "patients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"code" text NOT NULL,
	"former_codes" text[] DEFAULT '{}' NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"dob" date NOT NULL,
	"dob_is_estimate" boolean DEFAULT false NOT NULL,
	"sex" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"allergies" text[] DEFAULT '{}' NOT NULL,
	"allergies_asked" boolean DEFAULT false NOT NULL,
	"wants_notices" boolean DEFAULT true NOT NULL,
	"last_visit_date" date,
	"merged_into_id" uuid,
	"search_keys" text DEFAULT '' NOT NULL,
	"revision" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "patients_in_clinic" UNIQUE("id","clinic_id"),
	CONSTRAINT "patients_code" UNIQUE("clinic_id","code")
);
--> statement-breakpoint
CREATE TABLE "prescriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"visit_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"pharmacy_id" uuid,
	"items" jsonb NOT NULL,
	"status" text NOT NULL,
	"signed" jsonb,
	"confirmed_warnings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"held_warnings" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"late_allergies" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"group_ids" uuid[] DEFAULT '{}' NOT NULL,
	"not_supplied" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "token_counters" (
	"doctor_id" uuid NOT NULL,
	"date" date NOT NULL,
	"last_token" integer NOT NULL,
	CONSTRAINT "token_counters_doctor_id_date_pk" PRIMARY KEY("doctor_id","date")
);
--> statement-breakpoint
CREATE TABLE "wait_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"visit_id" uuid,
	"date" date NOT NULL,
	"token" integer NOT NULL,
	"order_key" double precision NOT NULL,
	"status" text DEFAULT 'waiting' NOT NULL,
	"link_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"arrived_at" timestamp (3) with time zone,
	"called_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"was_told_two_ahead" boolean DEFAULT false NOT NULL,
	"was_told_turn" boolean DEFAULT false NOT NULL,
	CONSTRAINT "wait_entries_link" UNIQUE("link_key"),
	CONSTRAINT "wait_entries_token" UNIQUE("doctor_id","date","token")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"order_id" uuid,
	"centre_id" uuid,
	"doctor_id" uuid,
	"title" text NOT NULL,
	"summary" text NOT NULL,
	"is_urgent" boolean DEFAULT false NOT NULL,
	"seen_by_doctor" boolean DEFAULT false NOT NULL,
	"file_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"file_type" text NOT NULL,
	"file_size" integer NOT NULL,
	"resulted_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	"withdrawal_reason" text
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"doctor_id" uuid NOT NULL,
	"date" date NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"diagnosis" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "visits_in_clinic" UNIQUE("id","clinic_id")
);
--> statement-breakpoint
CREATE TABLE "vitals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"clinic_id" uuid NOT NULL,
	"patient_id" uuid NOT NULL,
	"date" date NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"weight_kg" double precision,
	"height_cm" double precision,
	"systolic" smallint,
	"diastolic" smallint,
	"pulse" smallint,
	"temperature" double precision,
	"spo2" smallint
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"member_id" uuid,
	"proved_by" text NOT NULL,
	"device_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "audit_log" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"clinic_id" uuid NOT NULL,
	"user_id" uuid,
	"member_id" uuid,
	"action" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"patient_id" uuid,
	"detail" text,
	"at" timestamp (3) with time zone NOT NULL,
	"is_from_archive" boolean GENERATED ALWAYS AS (action like '%.exportedWithClinic') STORED NOT NULL,
	CONSTRAINT "audit_log_clinic_id_is_from_archive_at_sequence_pk" PRIMARY KEY("clinic_id","is_from_archive","at","sequence")
);
--> statement-breakpoint
CREATE TABLE "file_chunks" (
	"file_id" uuid NOT NULL,
	"start" integer NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "file_chunks_file_id_start_pk" PRIMARY KEY("file_id","start")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"member_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"clinic_id" uuid,
	"status" integer NOT NULL,
	"body" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_member_id_key_pk" PRIMARY KEY("member_id","key")
);
--> statement-breakpoint
ALTER TABLE "desk_codes" ADD CONSTRAINT "desk_codes_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "failed_links" ADD CONSTRAINT "failed_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_id_members_id_fk" FOREIGN KEY ("invited_by_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_default_pharmacy_id_centres_id_fk" FOREIGN KEY ("default_pharmacy_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_claims" ADD CONSTRAINT "patient_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_claims" ADD CONSTRAINT "patient_claims_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centre_codes" ADD CONSTRAINT "centre_codes_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centre_links" ADD CONSTRAINT "centre_links_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "centre_links" ADD CONSTRAINT "centre_links_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follow_ups" ADD CONSTRAINT "follow_ups_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "doctor_doses" ADD CONSTRAINT "doctor_doses_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_groups" ADD CONSTRAINT "medicine_groups_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_groups" ADD CONSTRAINT "medicine_groups_owner" FOREIGN KEY ("clinic_id","owner_doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_batches" ADD CONSTRAINT "import_batches_import" FOREIGN KEY ("clinic_id","import_id") REFERENCES "public"."imports"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_failures" ADD CONSTRAINT "import_failures_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_failures" ADD CONSTRAINT "import_failures_import" FOREIGN KEY ("clinic_id","import_id") REFERENCES "public"."imports"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "display_links" ADD CONSTRAINT "display_links_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicine_counters" ADD CONSTRAINT "medicine_counters_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "medicines" ADD CONSTRAINT "medicines_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_merges" ADD CONSTRAINT "patient_merges_kept" FOREIGN KEY ("clinic_id","kept_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_merges" ADD CONSTRAINT "patient_merges_duplicate" FOREIGN KEY ("clinic_id","duplicate_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_texts" ADD CONSTRAINT "patient_texts_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patient_counters" ADD CONSTRAINT "patient_counters_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_clinic_id_clinics_id_fk" FOREIGN KEY ("clinic_id") REFERENCES "public"."clinics"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_merged_into" FOREIGN KEY ("clinic_id","merged_into_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_pharmacy_id_centres_id_fk" FOREIGN KEY ("pharmacy_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "prescriptions" ADD CONSTRAINT "prescriptions_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wait_entries" ADD CONSTRAINT "wait_entries_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wait_entries" ADD CONSTRAINT "wait_entries_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wait_entries" ADD CONSTRAINT "wait_entries_visit" FOREIGN KEY ("clinic_id","visit_id") REFERENCES "public"."visits"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_centre_id_centres_id_fk" FOREIGN KEY ("centre_id") REFERENCES "public"."centres"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_order" FOREIGN KEY ("clinic_id","order_id") REFERENCES "public"."orders"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_doctor" FOREIGN KEY ("clinic_id","doctor_id") REFERENCES "public"."members"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vitals" ADD CONSTRAINT "vitals_patient" FOREIGN KEY ("clinic_id","patient_id") REFERENCES "public"."patients"("clinic_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "failed_links_by_user" ON "failed_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "failed_links_by_phone" ON "failed_links" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "invites_by_clinic" ON "invites" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "invites_by_centre" ON "invites" USING btree ("centre_id");--> statement-breakpoint
CREATE INDEX "invites_by_patient" ON "invites" USING btree ("patient_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_per_patient" ON "members" USING btree ("user_id","patient_id") WHERE is_active;--> statement-breakpoint
CREATE INDEX "members_by_user" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "members_by_role" ON "members" USING btree ("clinic_id","role");--> statement-breakpoint
CREATE INDEX "members_by_patient" ON "members" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "members_by_centre" ON "members" USING btree ("centre_id");--> statement-breakpoint
CREATE INDEX "centre_links_by_clinic" ON "centre_links" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_patient" ON "follow_ups" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "follow_ups_by_date" ON "follow_ups" USING btree ("clinic_id","due_date","id");--> statement-breakpoint
CREATE INDEX "follow_ups_active" ON "follow_ups" USING btree ("clinic_id","due_date","id") WHERE status in ('scheduled', 'rescheduled');--> statement-breakpoint
CREATE INDEX "follow_ups_to_remind" ON "follow_ups" USING btree ("due_date") WHERE is_reminder_owed;--> statement-breakpoint
CREATE INDEX "medicine_groups_by_owner" ON "medicine_groups" USING btree ("clinic_id","owner_doctor_id");--> statement-breakpoint
CREATE INDEX "imports_by_clinic" ON "imports" USING btree ("clinic_id","kind");--> statement-breakpoint
CREATE INDEX "display_links_by_clinic" ON "display_links" USING btree ("clinic_id");--> statement-breakpoint
CREATE INDEX "medicines_by_revision" ON "medicines" USING btree ("clinic_id","revision");--> statement-breakpoint
CREATE INDEX "patient_merges_by_kept" ON "patient_merges" USING btree ("kept_id");--> statement-breakpoint
CREATE INDEX "notices_by_audience" ON "notices" USING btree ("audience","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("audience") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "notices_by_age" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "patient_texts_by_subject" ON "patient_texts" USING btree ("subject_id","created_at");--> statement-breakpoint
CREATE INDEX "patient_texts_by_age" ON "patient_texts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "orders_by_patient" ON "orders" USING btree ("patient_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_doctor" ON "orders" USING btree ("doctor_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_clinic" ON "orders" USING btree ("clinic_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_clinic_status" ON "orders" USING btree ("clinic_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_centre" ON "orders" USING btree ("centre_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_by_centre_status" ON "orders" USING btree ("centre_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "patients_by_revision" ON "patients" USING btree ("clinic_id","revision");--> statement-breakpoint
CREATE INDEX "patients_by_phone" ON "patients" USING btree ("phone");--> statement-breakpoint
CREATE INDEX "prescriptions_by_patient" ON "prescriptions" USING btree ("patient_id","sent_at");--> statement-breakpoint
CREATE INDEX "prescriptions_by_visit" ON "prescriptions" USING btree ("visit_id");--> statement-breakpoint
CREATE INDEX "prescriptions_by_doctor" ON "prescriptions" USING btree ("doctor_id","sent_at");--> statement-breakpoint
CREATE INDEX "prescriptions_by_pharmacy" ON "prescriptions" USING btree ("pharmacy_id","sent_at");--> statement-breakpoint
CREATE INDEX "prescriptions_to_dispense" ON "prescriptions" USING btree ("pharmacy_id","sent_at") WHERE status = 'sent';--> statement-breakpoint
CREATE UNIQUE INDEX "wait_entries_one_consultation" ON "wait_entries" USING btree ("doctor_id") WHERE status = 'in_consultation';--> statement-breakpoint
CREATE UNIQUE INDEX "wait_entries_one_active" ON "wait_entries" USING btree ("clinic_id","doctor_id","patient_id") WHERE status in ('waiting', 'in_consultation');--> statement-breakpoint
CREATE INDEX "wait_entries_by_date" ON "wait_entries" USING btree ("clinic_id","date");--> statement-breakpoint
CREATE INDEX "wait_entries_by_patient" ON "wait_entries" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "reports_by_patient" ON "reports" USING btree ("patient_id","resulted_at");--> statement-breakpoint
CREATE INDEX "reports_by_order" ON "reports" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "reports_by_clinic" ON "reports" USING btree ("clinic_id","resulted_at","id");--> statement-breakpoint
CREATE INDEX "reports_by_centre" ON "reports" USING btree ("centre_id","resulted_at","id");--> statement-breakpoint
CREATE INDEX "reports_unseen" ON "reports" USING btree ("clinic_id","is_urgent","resulted_at","id") WHERE not seen_by_doctor and withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "visits_by_patient" ON "visits" USING btree ("patient_id","created_at");--> statement-breakpoint
CREATE INDEX "visits_by_date" ON "visits" USING btree ("clinic_id","date");--> statement-breakpoint
CREATE INDEX "visits_open" ON "visits" USING btree ("doctor_id","created_at") WHERE status = 'open';--> statement-breakpoint
CREATE INDEX "vitals_by_patient" ON "vitals" USING btree ("patient_id","taken_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_entity" ON "audit_log" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_patient" ON "audit_log" USING btree ("patient_id");--> statement-breakpoint
CREATE INDEX "audit_log_by_member" ON "audit_log" USING btree ("member_id","clinic_id","is_from_archive","at","sequence");--> statement-breakpoint
CREATE INDEX "idempotency_keys_by_expiry" ON "idempotency_keys" USING btree ("expires_at");