CREATE TYPE "public"."booking_status" AS ENUM('confirmed', 'in_house', 'checked_out', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."campaign_audience" AS ENUM('in_house', 'arriving_today', 'departing_tomorrow', 'checked_in');--> statement-breakpoint
CREATE TYPE "public"."campaign_status" AS ENUM('scheduled', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."check_in_status" AS ENUM('submitted', 'confirmed', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."document_type" AS ENUM('passport', 'id_card');--> statement-breakpoint
CREATE TYPE "public"."deal_trigger" AS ENUM('manual', 'on_checkin', 'on_checkout');--> statement-breakpoint
CREATE TYPE "public"."export_kind" AS ENUM('orders', 'feedback', 'check_ins');--> statement-breakpoint
CREATE TYPE "public"."alert_status" AS ENUM('open', 'claimed', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."feedback_trigger" AS ENUM('mid_stay', 'checkout');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('harassment', 'inappropriate', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('stay', 'message', 'order', 'activity', 'campaign', 'staff_task', 'alert');--> statement-breakpoint
CREATE TYPE "public"."push_delivery_status" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TYPE "public"."offer_kind" AS ENUM('tour', 'upgrade', 'late_checkout', 'other');--> statement-breakpoint
CREATE TYPE "public"."order_failure_reason" AS ENUM('cancelled', 'replaced', 'expired', 'unavailable');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('pending', 'paid', 'failed', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'declined', 'succeeded', 'refund_pending', 'refunded');--> statement-breakpoint
CREATE TYPE "public"."pms_event_type" AS ENUM('checkin.confirmed', 'order.paid', 'order.refunded', 'deal.granted', 'note.created');--> statement-breakpoint
CREATE TYPE "public"."pms_sync_status" AS ENUM('pending', 'synced', 'failed');--> statement-breakpoint
CREATE TYPE "public"."request_category" AS ENUM('housekeeping', 'maintenance', 'info', 'other');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('open', 'claimed', 'resolved');--> statement-breakpoint
CREATE TYPE "public"."staff_role" AS ENUM('staff', 'manager');--> statement-breakpoint
CREATE TYPE "public"."message_status" AS ENUM('visible', 'hidden', 'erased');--> statement-breakpoint
CREATE TYPE "public"."thread_kind" AS ENUM('hostel', 'staff', 'request', 'activity');--> statement-breakpoint
CREATE TYPE "public"."tip_category" AS ENUM('food', 'music', 'nightlife', 'sights', 'other');--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"meeting_point" text NOT NULL,
	"cap" integer NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_members" (
	"activity_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "activity_members_activity_id_user_id_pk" PRIMARY KEY("activity_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "booking_import_formats" (
	"hostel_id" uuid NOT NULL,
	"header_hash" text NOT NULL,
	"mapping_overrides" jsonb NOT NULL,
	"last_imported_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "booking_import_formats_hostel_id_header_hash_pk" PRIMARY KEY("hostel_id","header_hash")
);
--> statement-breakpoint
CREATE TABLE "booking_notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"author_id" uuid,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"pms_booking_id" text,
	"reference" text NOT NULL,
	"channel_reference" text,
	"surname" text NOT NULL,
	"first_name" text,
	"full_name" text,
	"search_name" text NOT NULL,
	"arrival" date NOT NULL,
	"departure" date NOT NULL,
	"room" text,
	"guest_count" integer,
	"status" "booking_status" NOT NULL,
	"pms_updated_at" timestamp (3) with time zone,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "campaign_audience_members" (
	"user_id" uuid NOT NULL,
	"campaign_id" uuid NOT NULL,
	CONSTRAINT "campaign_audience_members_user_id_campaign_id_pk" PRIMARY KEY("user_id","campaign_id")
);
--> statement-breakpoint
CREATE TABLE "campaigns" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"audience" "campaign_audience" NOT NULL,
	"offer_id" uuid,
	"deal_id" uuid,
	"send_at" timestamp (3) with time zone NOT NULL,
	"status" "campaign_status" DEFAULT 'scheduled' NOT NULL,
	"started_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"audience_count" integer DEFAULT 0 NOT NULL,
	"skipped_count" integer DEFAULT 0 NOT NULL,
	"failed_count" integer DEFAULT 0 NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "check_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"encrypted_birth_date" text NOT NULL,
	"nationality" char(2) NOT NULL,
	"doc_type" "document_type" NOT NULL,
	"encrypted_doc_number" text NOT NULL,
	"arrival_time" text NOT NULL,
	"terms_accepted" boolean NOT NULL,
	"status" "check_in_status" NOT NULL,
	"reject_reason" text,
	"check_in_qr_code" text,
	"reviewed_by" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deal_grants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"deal_id" uuid NOT NULL,
	"stay_id" uuid NOT NULL,
	"granted_by" uuid,
	"granted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"title" text NOT NULL,
	"discount_pct" integer NOT NULL,
	"code" text NOT NULL,
	"trigger" "deal_trigger" DEFAULT 'manual' NOT NULL,
	"valid_until" date NOT NULL,
	"for_future_booking" boolean DEFAULT false NOT NULL,
	"is_private" boolean DEFAULT false NOT NULL,
	"offer_id" uuid,
	"max_quantity" integer,
	"is_single_use" boolean DEFAULT false NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "export_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"hostel_id" uuid NOT NULL,
	"kind" "export_kind" NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid NOT NULL,
	"response_id" uuid NOT NULL,
	"is_repeat" boolean DEFAULT false NOT NULL,
	"score" integer NOT NULL,
	"comment" text,
	"status" "alert_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"staff_email_due_at" timestamp (3) with time zone,
	"manager_email_due_at" timestamp (3) with time zone,
	"claimed_by" uuid,
	"resolved_by" uuid,
	"resolved_at" timestamp (3) with time zone,
	"is_follow_up_requested" boolean DEFAULT false NOT NULL,
	"follow_up_score" integer,
	"follow_up_comment" text,
	"follow_up_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "feedback_forms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"trigger" "feedback_trigger" NOT NULL,
	"questions" jsonb NOT NULL,
	"active" boolean NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback_responses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid NOT NULL,
	"form_id" uuid,
	"trigger" "feedback_trigger" NOT NULL,
	"questions" jsonb NOT NULL,
	"answers" jsonb NOT NULL,
	"overall_score" integer NOT NULL,
	"unhappy" boolean NOT NULL,
	"review_opened_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hostels" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"currency" char(3) NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"review_url" text,
	"cover_image_url" text,
	"address" text,
	"phone" text,
	"contact_email" text,
	"check_in_time" text DEFAULT '14:00' NOT NULL,
	"check_out_time" text DEFAULT '11:00' NOT NULL,
	"wifi_name" text,
	"wifi_password" text,
	"house_guide_sections" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"terms" text,
	"completed_setup_steps" text[] DEFAULT '{}' NOT NULL,
	"skipped_setup_steps" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid,
	"full_jpeg" "bytea" NOT NULL,
	"list_jpeg" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_blocks" (
	"user_id" uuid NOT NULL,
	"blocked_user_id" uuid NOT NULL,
	CONSTRAINT "user_blocks_user_id_blocked_user_id_pk" PRIMARY KEY("user_id","blocked_user_id")
);
--> statement-breakpoint
CREATE TABLE "user_mutes" (
	"hostel_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"muted_by" uuid,
	"muted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "user_mutes_hostel_id_user_id_pk" PRIMARY KEY("hostel_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "muted_notification_kinds" (
	"user_id" uuid NOT NULL,
	"kind" "notification_kind" NOT NULL,
	CONSTRAINT "muted_notification_kinds_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"hostel_id" uuid NOT NULL,
	"subject_user_id" uuid,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb NOT NULL,
	"is_staff_only" boolean DEFAULT false NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"notification_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"broadcast_id" uuid,
	"status" "push_delivery_status" NOT NULL,
	"acknowledged_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"kind" "offer_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text DEFAULT '' NOT NULL,
	"image_url" text,
	"price_minor" integer NOT NULL,
	"daily_capacity" integer,
	"active" boolean DEFAULT true NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"deal_id" uuid,
	"offer_title" text NOT NULL,
	"offer_kind" "offer_kind" NOT NULL,
	"image_url" text,
	"unit_price_minor" integer NOT NULL,
	"deal_title" text,
	"deal_code" text,
	"discount_pct" integer DEFAULT 0 NOT NULL,
	"currency" char(3) NOT NULL,
	"quantity" integer NOT NULL,
	"service_date" date NOT NULL,
	"amount_minor" bigint NOT NULL,
	"status" "order_status" DEFAULT 'pending' NOT NULL,
	"failure_reason" "order_failure_reason",
	"payment_ref" text,
	"capacity_reserved_until" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"refunded_at" timestamp (3) with time zone,
	"fulfilled_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"order_id" uuid NOT NULL,
	"attempt_number" integer NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" char(3) NOT NULL,
	"status" "payment_status" DEFAULT 'pending' NOT NULL,
	"has_settled_order" boolean DEFAULT false NOT NULL,
	"payment_ref" text,
	"checkout_url" text,
	"next_refund_attempt_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "pms_connections" (
	"hostel_id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"encrypted_secret" text NOT NULL,
	"last_attempt_at" timestamp (3) with time zone,
	"last_error_code" text
);
--> statement-breakpoint
CREATE TABLE "pms_sync_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"stay_id" uuid,
	"event_type" "pms_event_type" NOT NULL,
	"source_id" uuid NOT NULL,
	"encrypted_payload" text,
	"status" "pms_sync_status" DEFAULT 'pending' NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone,
	"last_error_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"synced_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reply_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid NOT NULL,
	"category" "request_category" NOT NULL,
	"text" text NOT NULL,
	"photo_id" uuid,
	"status" "request_status" DEFAULT 'open' NOT NULL,
	"claimed_by" uuid,
	"resolved_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"first_reply_at" timestamp (3) with time zone,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "join_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"booking_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"hostel_id" uuid NOT NULL,
	"booking_id" uuid NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" "staff_role" NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"accepted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"user_id" uuid NOT NULL,
	"hostel_id" uuid NOT NULL,
	"role" "staff_role" NOT NULL,
	CONSTRAINT "memberships_user_id_hostel_id_pk" PRIMARY KEY("user_id","hostel_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"change_sequence" integer NOT NULL,
	"author_id" uuid,
	"is_from_staff" boolean NOT NULL,
	"text" text,
	"activity_id" uuid,
	"status" "message_status" DEFAULT 'visible' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "read_receipts" (
	"thread_id" uuid NOT NULL,
	"reader_id" uuid NOT NULL,
	"last_read_sequence" integer NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "read_receipts_thread_id_reader_id_pk" PRIMARY KEY("thread_id","reader_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" "thread_kind" NOT NULL,
	"hostel_id" uuid NOT NULL,
	"stay_id" uuid,
	"latest_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tips" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hostel_id" uuid NOT NULL,
	"category" "tip_category" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"opening_notes" text,
	"image_url" text,
	"lat" double precision,
	"lng" double precision,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tips_position_complete" CHECK (("tips"."lat" is null) = ("tips"."lng" is null))
);
--> statement-breakpoint
CREATE TABLE "apple_token_revocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"encrypted_refresh_token" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_account_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_identities" (
	"link_token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"auth_subject" text NOT NULL,
	"encrypted_refresh_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "platform_identities" (
	"auth_subject" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"encrypted_refresh_token" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"push_token" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text DEFAULT 'email:' || gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"locale" text DEFAULT 'en' NOT NULL,
	"campaigns_enabled" boolean DEFAULT true NOT NULL,
	"community_rules_accepted" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_members" ADD CONSTRAINT "activity_members_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_members" ADD CONSTRAINT "activity_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_import_formats" ADD CONSTRAINT "booking_import_formats_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_notes" ADD CONSTRAINT "booking_notes_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_notes" ADD CONSTRAINT "booking_notes_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_notes" ADD CONSTRAINT "booking_notes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_audience_members" ADD CONSTRAINT "campaign_audience_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaign_audience_members" ADD CONSTRAINT "campaign_audience_members_campaign_id_campaigns_id_fk" FOREIGN KEY ("campaign_id") REFERENCES "public"."campaigns"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "campaigns" ADD CONSTRAINT "campaigns_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "check_ins" ADD CONSTRAINT "check_ins_reviewed_by_users_id_fk" FOREIGN KEY ("reviewed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_grants" ADD CONSTRAINT "deal_grants_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_grants" ADD CONSTRAINT "deal_grants_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deal_grants" ADD CONSTRAINT "deal_grants_granted_by_users_id_fk" FOREIGN KEY ("granted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deals" ADD CONSTRAINT "deals_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_links" ADD CONSTRAINT "export_links_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_links" ADD CONSTRAINT "export_links_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_response_id_feedback_responses_id_fk" FOREIGN KEY ("response_id") REFERENCES "public"."feedback_responses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_resolved_by_users_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_forms" ADD CONSTRAINT "feedback_forms_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_forms" ADD CONSTRAINT "feedback_forms_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_responses" ADD CONSTRAINT "feedback_responses_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_responses" ADD CONSTRAINT "feedback_responses_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback_responses" ADD CONSTRAINT "feedback_responses_form_id_feedback_forms_id_fk" FOREIGN KEY ("form_id") REFERENCES "public"."feedback_forms"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "images" ADD CONSTRAINT "images_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_blocks" ADD CONSTRAINT "user_blocks_blocked_user_id_users_id_fk" FOREIGN KEY ("blocked_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_mutes" ADD CONSTRAINT "user_mutes_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_mutes" ADD CONSTRAINT "user_mutes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_mutes" ADD CONSTRAINT "user_mutes_muted_by_users_id_fk" FOREIGN KEY ("muted_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_kinds" ADD CONSTRAINT "muted_notification_kinds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_subject_user_id_users_id_fk" FOREIGN KEY ("subject_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_deliveries" ADD CONSTRAINT "push_deliveries_notification_id_notifications_id_fk" FOREIGN KEY ("notification_id") REFERENCES "public"."notifications"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "offers" ADD CONSTRAINT "offers_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_deal_id_deals_id_fk" FOREIGN KEY ("deal_id") REFERENCES "public"."deals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pms_connections" ADD CONSTRAINT "pms_connections_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pms_sync_items" ADD CONSTRAINT "pms_sync_items_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pms_sync_items" ADD CONSTRAINT "pms_sync_items_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pms_sync_items" ADD CONSTRAINT "pms_sync_items_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_templates" ADD CONSTRAINT "reply_templates_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_templates" ADD CONSTRAINT "reply_templates_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_photo_id_images_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."images"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_claimed_by_users_id_fk" FOREIGN KEY ("claimed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_resolved_by_users_id_fk" FOREIGN KEY ("resolved_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_tokens" ADD CONSTRAINT "join_tokens_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "join_tokens" ADD CONSTRAINT "join_tokens_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stays" ADD CONSTRAINT "stays_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_activity_id_activities_id_fk" FOREIGN KEY ("activity_id") REFERENCES "public"."activities"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "read_receipts" ADD CONSTRAINT "read_receipts_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_stay_id_stays_id_fk" FOREIGN KEY ("stay_id") REFERENCES "public"."stays"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tips" ADD CONSTRAINT "tips_hostel_id_hostels_id_fk" FOREIGN KEY ("hostel_id") REFERENCES "public"."hostels"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tips" ADD CONSTRAINT "tips_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "platform_identities" ADD CONSTRAINT "platform_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "activities_hostel_id_starts_at_id_index" ON "activities" USING btree ("hostel_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "activities_creator_id_index" ON "activities" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "activity_members_user_id_index" ON "activity_members" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "booking_notes_booking_id_created_at_id_index" ON "booking_notes" USING btree ("booking_id","created_at","id");--> statement-breakpoint
CREATE INDEX "booking_notes_author_id_index" ON "booking_notes" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_hostel_id_pms_booking_id_index" ON "bookings" USING btree ("hostel_id","pms_booking_id");--> statement-breakpoint
CREATE INDEX "bookings_created_by_index" ON "bookings" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "bookings_reference_index" ON "bookings" USING btree ("reference");--> statement-breakpoint
CREATE INDEX "bookings_channel_reference_index" ON "bookings" USING btree ("channel_reference");--> statement-breakpoint
CREATE INDEX "bookings_hostel_id_arrival_id_index" ON "bookings" USING btree ("hostel_id","arrival","id");--> statement-breakpoint
CREATE INDEX "bookings_hostel_id_departure_index" ON "bookings" USING btree ("hostel_id","departure");--> statement-breakpoint
CREATE INDEX "campaign_audience_members_campaign_id_index" ON "campaign_audience_members" USING btree ("campaign_id");--> statement-breakpoint
CREATE INDEX "campaigns_hostel_id_send_at_id_index" ON "campaigns" USING btree ("hostel_id","send_at","id");--> statement-breakpoint
CREATE INDEX "campaigns_status_send_at_index" ON "campaigns" USING btree ("status","send_at");--> statement-breakpoint
CREATE INDEX "campaigns_created_by_index" ON "campaigns" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_stay_id_index" ON "check_ins" USING btree ("stay_id");--> statement-breakpoint
CREATE INDEX "check_ins_reviewed_by_index" ON "check_ins" USING btree ("reviewed_by");--> statement-breakpoint
CREATE UNIQUE INDEX "check_ins_hostel_id_check_in_qr_code_index" ON "check_ins" USING btree ("hostel_id","check_in_qr_code");--> statement-breakpoint
CREATE INDEX "check_ins_hostel_id_status_updated_at_id_index" ON "check_ins" USING btree ("hostel_id","status","updated_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "deal_grants_stay_id_deal_id_index" ON "deal_grants" USING btree ("stay_id","deal_id");--> statement-breakpoint
CREATE INDEX "deal_grants_deal_id_index" ON "deal_grants" USING btree ("deal_id");--> statement-breakpoint
CREATE INDEX "deal_grants_granted_by_index" ON "deal_grants" USING btree ("granted_by");--> statement-breakpoint
CREATE INDEX "deals_created_by_index" ON "deals" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "deals_hostel_id_code_index" ON "deals" USING btree ("hostel_id","code") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "deals_hostel_id_created_at_id_index" ON "deals" USING btree ("hostel_id","created_at","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "export_links_session_id_index" ON "export_links" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "export_links_expires_at_index" ON "export_links" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "alerts_hostel_id_created_at_id_index" ON "alerts" USING btree ("hostel_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_unresolved_index" ON "alerts" USING btree ("hostel_id","created_at","id") WHERE resolved_at is null;--> statement-breakpoint
CREATE INDEX "alerts_stay_id_index" ON "alerts" USING btree ("stay_id");--> statement-breakpoint
CREATE INDEX "alerts_response_id_index" ON "alerts" USING btree ("response_id");--> statement-breakpoint
CREATE INDEX "alerts_claimed_by_index" ON "alerts" USING btree ("claimed_by");--> statement-breakpoint
CREATE INDEX "alerts_resolved_by_index" ON "alerts" USING btree ("resolved_by");--> statement-breakpoint
CREATE INDEX "alerts_staff_email_due_at_index" ON "alerts" USING btree ("staff_email_due_at") WHERE staff_email_due_at is not null;--> statement-breakpoint
CREATE INDEX "alerts_manager_email_due_at_index" ON "alerts" USING btree ("manager_email_due_at") WHERE manager_email_due_at is not null;--> statement-breakpoint
CREATE INDEX "feedback_forms_created_by_index" ON "feedback_forms" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "feedback_forms_hostel_id_trigger_created_at_id_index" ON "feedback_forms" USING btree ("hostel_id","trigger","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "feedback_forms_hostel_id_trigger_index" ON "feedback_forms" USING btree ("hostel_id","trigger") WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "feedback_responses_stay_id_form_id_index" ON "feedback_responses" USING btree ("stay_id","form_id");--> statement-breakpoint
CREATE INDEX "feedback_responses_form_id_index" ON "feedback_responses" USING btree ("form_id");--> statement-breakpoint
CREATE INDEX "feedback_responses_hostel_id_created_at_id_index" ON "feedback_responses" USING btree ("hostel_id","created_at","id");--> statement-breakpoint
CREATE INDEX "feedback_responses_hostel_id_unhappy_created_at_id_index" ON "feedback_responses" USING btree ("hostel_id","unhappy","created_at","id");--> statement-breakpoint
CREATE INDEX "images_stay_id_index" ON "images" USING btree ("stay_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_message_id_reporter_id_index" ON "reports" USING btree ("message_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_hostel_id_status_created_at_id_index" ON "reports" USING btree ("hostel_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reported_user_id_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "user_blocks_blocked_user_id_index" ON "user_blocks" USING btree ("blocked_user_id");--> statement-breakpoint
CREATE INDEX "user_mutes_user_id_index" ON "user_mutes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "user_mutes_muted_by_index" ON "user_mutes" USING btree ("muted_by");--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "notifications_subject_user_id_index" ON "notifications" USING btree ("subject_user_id");--> statement-breakpoint
CREATE INDEX "notifications_created_at_index" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "push_deliveries_notification_id_session_id_index" ON "push_deliveries" USING btree ("notification_id","session_id");--> statement-breakpoint
CREATE INDEX "push_deliveries_session_id_acknowledged_at_index" ON "push_deliveries" USING btree ("session_id","acknowledged_at");--> statement-breakpoint
CREATE INDEX "push_deliveries_broadcast_id_status_index" ON "push_deliveries" USING btree ("broadcast_id","status");--> statement-breakpoint
CREATE INDEX "offers_created_by_index" ON "offers" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "offers_hostel_id_created_at_id_index" ON "offers" USING btree ("hostel_id","created_at","id") WHERE deleted_at is null;--> statement-breakpoint
CREATE INDEX "orders_offer_id_service_date_index" ON "orders" USING btree ("offer_id","service_date");--> statement-breakpoint
CREATE INDEX "orders_stay_id_number_index" ON "orders" USING btree ("stay_id","number");--> statement-breakpoint
CREATE INDEX "orders_deal_id_index" ON "orders" USING btree ("deal_id");--> statement-breakpoint
CREATE INDEX "orders_hostel_id_service_date_offer_title_offer_id_number_index" ON "orders" USING btree ("hostel_id","service_date","offer_title","offer_id","number");--> statement-breakpoint
CREATE INDEX "orders_hostel_id_paid_at_index" ON "orders" USING btree ("hostel_id","paid_at");--> statement-breakpoint
CREATE INDEX "orders_service_date_index" ON "orders" USING btree ("service_date") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_order_id_attempt_number_index" ON "payments" USING btree ("order_id","attempt_number");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_order_id_index" ON "payments" USING btree ("order_id") WHERE has_settled_order;--> statement-breakpoint
CREATE INDEX "payments_next_refund_attempt_at_index" ON "payments" USING btree ("next_refund_attempt_at") WHERE status = 'refund_pending';--> statement-breakpoint
CREATE UNIQUE INDEX "pms_sync_items_source_id_event_type_index" ON "pms_sync_items" USING btree ("source_id","event_type");--> statement-breakpoint
CREATE INDEX "pms_sync_items_hostel_id_status_created_at_id_index" ON "pms_sync_items" USING btree ("hostel_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "pms_sync_items_hostel_id_created_at_id_index" ON "pms_sync_items" USING btree ("hostel_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pms_sync_items_hostel_id_synced_at_index" ON "pms_sync_items" USING btree ("hostel_id","synced_at");--> statement-breakpoint
CREATE INDEX "pms_sync_items_stay_id_index" ON "pms_sync_items" USING btree ("stay_id");--> statement-breakpoint
CREATE INDEX "pms_sync_items_next_attempt_at_index" ON "pms_sync_items" USING btree ("next_attempt_at") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "reply_templates_hostel_id_created_at_id_index" ON "reply_templates" USING btree ("hostel_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_hostel_id_status_opened_at_id_index" ON "requests" USING btree ("hostel_id","status","opened_at","id");--> statement-breakpoint
CREATE INDEX "requests_hostel_id_created_at_index" ON "requests" USING btree ("hostel_id","created_at");--> statement-breakpoint
CREATE INDEX "requests_stay_id_created_at_id_index" ON "requests" USING btree ("stay_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_claimed_by_index" ON "requests" USING btree ("claimed_by");--> statement-breakpoint
CREATE INDEX "requests_resolved_by_index" ON "requests" USING btree ("resolved_by");--> statement-breakpoint
CREATE INDEX "requests_photo_id_index" ON "requests" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "join_tokens_booking_id_index" ON "join_tokens" USING btree ("booking_id");--> statement-breakpoint
CREATE INDEX "join_tokens_created_by_index" ON "join_tokens" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "stays_booking_id_user_id_index" ON "stays" USING btree ("booking_id","user_id");--> statement-breakpoint
CREATE INDEX "stays_user_id_index" ON "stays" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "stays_hostel_id_index" ON "stays" USING btree ("hostel_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_email_hostel_id_index" ON "invites" USING btree ("email","hostel_id");--> statement-breakpoint
CREATE INDEX "invites_hostel_id_created_at_id_index" ON "invites" USING btree ("hostel_id","created_at","id");--> statement-breakpoint
CREATE INDEX "memberships_hostel_id_index" ON "memberships" USING btree ("hostel_id");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_sequence_index" ON "messages" USING btree ("thread_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_thread_id_change_sequence_index" ON "messages" USING btree ("thread_id","change_sequence");--> statement-breakpoint
CREATE INDEX "messages_thread_id_created_at_sequence_index" ON "messages" USING btree ("thread_id","created_at","sequence");--> statement-breakpoint
CREATE INDEX "messages_author_id_created_at_index" ON "messages" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "messages_activity_id_index" ON "messages" USING btree ("activity_id") WHERE activity_id is not null;--> statement-breakpoint
CREATE INDEX "read_receipts_reader_index" ON "read_receipts" USING btree ("reader_id","thread_id","last_read_sequence");--> statement-breakpoint
CREATE INDEX "threads_hostel_id_kind_last_message_at_id_index" ON "threads" USING btree ("hostel_id","kind","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_stay_id_index" ON "threads" USING btree ("stay_id");--> statement-breakpoint
CREATE INDEX "tips_hostel_id_created_at_id_index" ON "tips" USING btree ("hostel_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tips_created_by_index" ON "tips" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "pending_identities_email_index" ON "pending_identities" USING btree ("email");--> statement-breakpoint
CREATE INDEX "platform_identities_user_id_index" ON "platform_identities" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_token_hash_index" ON "sessions" USING btree ("token_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");