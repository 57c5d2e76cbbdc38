CREATE TYPE "public"."carrier" AS ENUM('UPS', 'FedEx', 'USPS', 'CanadaPost', 'DHL', 'Purolator', 'Other');--> statement-breakpoint
CREATE TYPE "public"."package_size" AS ENUM('small', 'medium', 'large');--> statement-breakpoint
CREATE TYPE "public"."package_status" AS ENUM('expected', 'arrived', 'picked_up', 'returned');--> statement-breakpoint
CREATE TYPE "public"."push_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."country" AS ENUM('US', 'CA');--> statement-breakpoint
CREATE TYPE "public"."currency" AS ENUM('USD', 'CAD');--> statement-breakpoint
CREATE TYPE "public"."location_kind" AS ENUM('standard', 'border');--> statement-breakpoint
CREATE TYPE "public"."reminder_kind" AS ENUM('free_storage_ending', 'hold_ending');--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"push" boolean DEFAULT false NOT NULL,
	"email" boolean DEFAULT true NOT NULL,
	"sms" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "packages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"customer_id" text NOT NULL,
	"recipient_name" text,
	"tracking_number" text NOT NULL,
	"canonical_number" text NOT NULL,
	"carrier" "carrier" NOT NULL,
	"nickname" text,
	"location_id" text NOT NULL,
	"status" "package_status" DEFAULT 'expected' NOT NULL,
	"pickup_code" text,
	"wrong_code_count" integer DEFAULT 0 NOT NULL,
	"code_locked_until" timestamp (3) with time zone,
	"package_size" "package_size",
	"timezone" text,
	"currency" "currency",
	"size_fee" numeric(14, 2),
	"daily_storage_fee" numeric(14, 2),
	"free_storage_end_date" date,
	"hold_end_date" date,
	"storage_fee_at_pickup" numeric(14, 2),
	"arrived_at" timestamp (3) with time zone,
	"picked_up_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "packages_customer_id_canonical_number_unique" UNIQUE("customer_id","canonical_number")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"user_id" uuid NOT NULL,
	"push_token" text,
	"push_platform" "push_platform",
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "staff_events" (
	"location_id" text NOT NULL,
	"event_id" text NOT NULL,
	"staff_key_id" text NOT NULL,
	"request_hash" text NOT NULL,
	"result" json NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "staff_events_location_id_event_id_pk" PRIMARY KEY("location_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "staff_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"location_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "staff_keys_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "status_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"package_id" uuid NOT NULL,
	"status" "package_status" NOT NULL,
	"location_id" text,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "status_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_id" text NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"phone" text,
	"country" "country" NOT NULL,
	"default_location_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_customer_id_unique" UNIQUE("customer_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"subject" text NOT NULL,
	"purpose" text NOT NULL,
	"destination" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "verification_codes_subject_purpose_pk" PRIMARY KEY("subject","purpose")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"kind" "location_kind" NOT NULL,
	"street" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postal_code" text NOT NULL,
	"country" "country" NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"phone" text NOT NULL,
	"timezone" text NOT NULL,
	"hours" jsonb NOT NULL,
	"closed_dates" date[] NOT NULL,
	"currency" "currency" NOT NULL,
	"small_fee" numeric(8, 2) NOT NULL,
	"medium_fee" numeric(8, 2) NOT NULL,
	"large_fee" numeric(8, 2) NOT NULL,
	"daily_storage_fee" numeric(8, 2) NOT NULL,
	"free_storage_days" integer NOT NULL,
	"hold_days" integer NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "locations_border_in_us" CHECK ("locations"."kind" <> 'border' or "locations"."country" = 'US')
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"status_event_id" uuid NOT NULL,
	"kind" "reminder_kind" NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "reminders_status_event_id_kind_pk" PRIMARY KEY("status_event_id","kind")
);
--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "packages" ADD CONSTRAINT "packages_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_events" ADD CONSTRAINT "staff_events_staff_key_id_staff_keys_id_fk" FOREIGN KEY ("staff_key_id") REFERENCES "public"."staff_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_keys" ADD CONSTRAINT "staff_keys_location_id_locations_id_fk" FOREIGN KEY ("location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_events" ADD CONSTRAINT "status_events_package_id_packages_id_fk" FOREIGN KEY ("package_id") REFERENCES "public"."packages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_default_location_id_locations_id_fk" FOREIGN KEY ("default_location_id") REFERENCES "public"."locations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_status_event_id_status_events_id_fk" FOREIGN KEY ("status_event_id") REFERENCES "public"."status_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "packages_user_id_index" ON "packages" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "packages_canonical_number_index" ON "packages" USING btree ("canonical_number");--> statement-breakpoint
CREATE INDEX "packages_location_id_id_index" ON "packages" USING btree ("location_id","id") WHERE "packages"."status" in ('expected', 'arrived');--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "status_events_package_id_sequence_index" ON "status_events" USING btree ("package_id","sequence");--> statement-breakpoint
CREATE INDEX "users_default_location_id_index" ON "users" USING btree ("default_location_id");--> statement-breakpoint
CREATE INDEX "reminders_due_at_index" ON "reminders" USING btree ("due_at");