CREATE TABLE "accounting_links" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"entity" text NOT NULL,
	"local_id" uuid NOT NULL,
	"accounting_id" text,
	"agreed" jsonb NOT NULL,
	"held" jsonb NOT NULL,
	CONSTRAINT "accounting_links_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "sync_logs" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"position" bigint NOT NULL,
	"entity" text NOT NULL,
	"direction" text NOT NULL,
	"local_id" uuid,
	"subject" text,
	"row" integer,
	"result" text NOT NULL,
	"message" text NOT NULL,
	CONSTRAINT "sync_logs_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"signing_key" text NOT NULL,
	"setup_code" text NOT NULL,
	"history_id" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid,
	"refresh_token_hash" text NOT NULL,
	"cookie_only" boolean NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"reset_token_hash" text,
	"reset_expires_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_resetTokenHash_unique" UNIQUE("reset_token_hash")
);
--> statement-breakpoint
CREATE TABLE "change_orders" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"description" text NOT NULL,
	"lines" jsonb NOT NULL,
	"media_keys" text[] NOT NULL,
	"days_added" integer NOT NULL,
	"amount" numeric NOT NULL,
	"taxes" jsonb NOT NULL,
	"total" numeric NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"sent_at" timestamp(3) with time zone,
	"decided_at" timestamp(3) with time zone,
	"decided_from_ip" text,
	"decline_reason" text,
	CONSTRAINT "change_orders_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "change_orders_companyId_jobId_number_unique" UNIQUE("company_id","job_id","number")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"name" text NOT NULL,
	"key" text NOT NULL,
	"mime" text NOT NULL,
	"priced" boolean NOT NULL,
	"client_visible" boolean DEFAULT false NOT NULL,
	CONSTRAINT "documents_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "estimates" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"lead_id" uuid,
	"client_id" uuid,
	"author_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"version" integer NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"content" json NOT NULL,
	"title" text NOT NULL,
	"expires_at" date,
	"total" numeric NOT NULL,
	"option_totals" json NOT NULL,
	"media_keys" text[] NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"has_unsent_changes" boolean DEFAULT false NOT NULL,
	"valid_through" date,
	"sender_id" uuid,
	"sent_at" timestamp(3) with time zone,
	"viewed_at" timestamp(3) with time zone,
	"signed_at" timestamp(3) with time zone,
	"job_id" uuid,
	"chosen_option_id" uuid,
	"chosen_add_on_ids" json DEFAULT '[]'::json NOT NULL,
	"signature" json,
	"timeline" json DEFAULT '[]'::json NOT NULL,
	CONSTRAINT "estimates_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "estimates_companyId_number_unique" UNIQUE("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "estimate_revisions" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"estimate_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"content" text NOT NULL,
	"sha256" text NOT NULL,
	CONSTRAINT "estimate_revisions_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "estimate_revisions_once" UNIQUE("company_id","estimate_id","revision")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"estimate_id" uuid NOT NULL,
	"parties" json NOT NULL,
	"drawing" json,
	"consent" text,
	"ip_address" text NOT NULL,
	"browser" text,
	"recorded_by" text,
	CONSTRAINT "signatures_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "signatures_companyId_estimateId_unique" UNIQUE("company_id","estimate_id")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"name" text NOT NULL,
	"content" json NOT NULL,
	"media_keys" text[] NOT NULL,
	CONSTRAINT "templates_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"category" text NOT NULL,
	"amount" numeric NOT NULL,
	"date" date NOT NULL,
	"vendor" text,
	"receipt_key" text,
	"accounting_id" text,
	CONSTRAINT "expenses_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"milestone_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text NOT NULL,
	"lines" jsonb NOT NULL,
	"subtotal" numeric NOT NULL,
	"taxes" jsonb NOT NULL,
	"tax" numeric NOT NULL,
	"total" numeric NOT NULL,
	"credits" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"currency" text NOT NULL,
	"issue_date" date NOT NULL,
	"due_date" date NOT NULL,
	"void_outcome" text,
	"paid" numeric DEFAULT '0.00' NOT NULL,
	"balance" numeric NOT NULL,
	"status" text DEFAULT 'sent' NOT NULL,
	"reminders_sent" integer DEFAULT 0 NOT NULL,
	"reminder_step" integer,
	"accounting_id" text,
	CONSTRAINT "invoices_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invoices_companyId_number_unique" UNIQUE("company_id","number")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"invoice_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"method" text NOT NULL,
	"status" text NOT NULL,
	"test" boolean DEFAULT false NOT NULL,
	"provider_ref" text,
	"note" text,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "payments_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"repaid" numeric DEFAULT '0.00' NOT NULL,
	"status" text NOT NULL,
	"provider_ref" text,
	"note" text,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "refunds_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"estimate_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"address" text,
	"status" text DEFAULT 'scheduled' NOT NULL,
	"status_changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"assigned_member_ids" uuid[] DEFAULT '{}' NOT NULL,
	"days_added" integer DEFAULT 0 NOT NULL,
	"last_change_order_number" integer DEFAULT 0 NOT NULL,
	"contract_value" numeric NOT NULL,
	"taxes" jsonb NOT NULL,
	"milestones" jsonb NOT NULL,
	"surplus" jsonb DEFAULT '{"subtotal":"0.00","taxes":[],"tax":"0.00","total":"0.00"}'::jsonb NOT NULL,
	"owed_to_client" numeric DEFAULT '0.00' NOT NULL,
	"accounting_id" text,
	CONSTRAINT "jobs_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "jobs_companyId_estimateId_unique" UNIQUE("company_id","estimate_id")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"file_id" uuid NOT NULL,
	"mime" text NOT NULL,
	"width" integer,
	"height" integer,
	"uploaded_by" uuid NOT NULL,
	"priced" boolean DEFAULT false NOT NULL,
	"filed_as" text,
	CONSTRAINT "media_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"about_kind" text NOT NULL,
	"about_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"read_at" timestamp(3) with time zone,
	CONSTRAINT "notices_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"about_kind" text NOT NULL,
	"about_id" uuid NOT NULL,
	"channel" text NOT NULL,
	"to" text NOT NULL,
	"template" text NOT NULL,
	"content" jsonb NOT NULL,
	"member_id" uuid,
	"step" text,
	"status" text NOT NULL,
	"reason" text,
	"attempts" integer DEFAULT 0 NOT NULL,
	"due_at" timestamp(3) with time zone NOT NULL,
	"sent_at" timestamp(3) with time zone,
	CONSTRAINT "notifications_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "notifications_companyId_aboutId_step_unique" UNIQUE("company_id","about_id","step")
);
--> statement-breakpoint
CREATE TABLE "opt_outs" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"address" text NOT NULL,
	CONSTRAINT "opt_outs_company_id_address_pk" PRIMARY KEY("company_id","address")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"addresses" text[] DEFAULT '{}' NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"accounting_id" text,
	CONSTRAINT "clients_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "leads" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"client_id" uuid,
	"owner_member_id" uuid NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"email" text,
	"address" text,
	"source" text,
	"notes" text,
	"stage" text DEFAULT 'new' NOT NULL,
	"lost_reason" text,
	"next_follow_up_at" timestamp(3) with time zone,
	"follow_ups_sent" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "leads_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"key" text NOT NULL,
	"phase" text NOT NULL,
	"client_visible" boolean DEFAULT false NOT NULL,
	"taken_at" timestamp(3) with time zone NOT NULL,
	"by_member_id" uuid NOT NULL,
	CONSTRAINT "photos_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "portal_links" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"estimate_id" uuid NOT NULL,
	"token" text NOT NULL,
	CONSTRAINT "portal_links_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "portal_links_token_unique" UNIQUE("token"),
	CONSTRAINT "portal_links_companyId_estimateId_unique" UNIQUE("company_id","estimate_id")
);
--> statement-breakpoint
CREATE TABLE "bundles" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"name" text NOT NULL,
	"category" text,
	"description" text,
	"icon" text,
	"favourite" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"kind" text NOT NULL,
	"parts" jsonb NOT NULL,
	CONSTRAINT "bundles_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"name" text NOT NULL,
	"category" text,
	"description" text,
	"icon" text,
	"favourite" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"price" numeric NOT NULL,
	"cost" numeric,
	"unit" text,
	"code" text,
	"note" text,
	"default_qty" numeric DEFAULT '1' NOT NULL,
	"taxable" boolean DEFAULT true NOT NULL,
	"photo_keys" text[] DEFAULT '{}' NOT NULL,
	"add_on_ids" text[] DEFAULT '{}' NOT NULL,
	"sample_price" boolean DEFAULT false NOT NULL,
	"use_count" integer DEFAULT 0 NOT NULL,
	"source_id" text,
	CONSTRAINT "items_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"job_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"sent_to_public" boolean NOT NULL,
	"at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ratings_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "ratings_companyId_jobId_unique" UNIQUE("company_id","job_id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"member_id" uuid NOT NULL,
	"call" text NOT NULL,
	"response" json NOT NULL,
	CONSTRAINT "receipts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"collection" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "tombstones_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"text" text NOT NULL,
	"done" boolean NOT NULL,
	"assignee_id" uuid,
	CONSTRAINT "tasks_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"trade" text NOT NULL,
	"currency" text NOT NULL,
	"timezone" text NOT NULL,
	"settings" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"rev" bigint DEFAULT 1 NOT NULL,
	"last_estimate_number" integer DEFAULT 1000 NOT NULL,
	"last_invoice_number" integer DEFAULT 1000 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "invites_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invites_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"phone" text,
	"role" text NOT NULL,
	"hourly_cost" numeric,
	"active" boolean DEFAULT true NOT NULL,
	"epoch" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "members_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "members_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "time_entries" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"member_id" uuid NOT NULL,
	"job_id" uuid,
	"clock_in" timestamp(3) with time zone NOT NULL,
	"clock_out" timestamp(3) with time zone,
	"hourly_cost" numeric,
	"edited_note" text,
	"edited_by_id" uuid,
	"flagged" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"managers_told_at" timestamp(3) with time zone,
	CONSTRAINT "time_entries_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "time_entries_in_order" CHECK (clock_out >= clock_in)
);
--> statement-breakpoint
CREATE TABLE "visits" (
	"company_id" uuid DEFAULT current_setting('app.company')::uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"updated_at" timestamp(3) with time zone DEFAULT coalesce(nullif(current_setting('app.now', true), '')::timestamptz, now()) NOT NULL,
	"rev" bigint DEFAULT current_setting('app.rev')::bigint NOT NULL,
	"job_id" uuid,
	"lead_id" uuid,
	"kind" text NOT NULL,
	"start" timestamp(3) with time zone NOT NULL,
	"end" timestamp(3) with time zone NOT NULL,
	"member_ids" uuid[] NOT NULL,
	CONSTRAINT "visits_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_author" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_lead" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."leads"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_client" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimates" ADD CONSTRAINT "estimates_author" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "estimate_revisions" ADD CONSTRAINT "estimate_revisions_estimate" FOREIGN KEY ("company_id","estimate_id") REFERENCES "public"."estimates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_estimate" FOREIGN KEY ("company_id","estimate_id") REFERENCES "public"."estimates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice" FOREIGN KEY ("company_id","invoice_id") REFERENCES "public"."invoices"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment" FOREIGN KEY ("company_id","payment_id") REFERENCES "public"."payments"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_estimate" FOREIGN KEY ("company_id","estimate_id") REFERENCES "public"."estimates"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_client" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_author" FOREIGN KEY ("company_id","author_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploader" FOREIGN KEY ("company_id","uploaded_by") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_client" FOREIGN KEY ("company_id","client_id") REFERENCES "public"."clients"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leads" ADD CONSTRAINT "leads_owner" FOREIGN KEY ("company_id","owner_member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_member" FOREIGN KEY ("company_id","by_member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee" FOREIGN KEY ("company_id","assignee_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_member" FOREIGN KEY ("company_id","member_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_editor" FOREIGN KEY ("company_id","edited_by_id") REFERENCES "public"."members"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_entries" ADD CONSTRAINT "time_entries_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_job" FOREIGN KEY ("company_id","job_id") REFERENCES "public"."jobs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "visits" ADD CONSTRAINT "visits_lead" FOREIGN KEY ("company_id","lead_id") REFERENCES "public"."leads"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "accounting_links_company_id_entity_local_id_index" ON "accounting_links" USING btree ("company_id","entity","local_id");--> statement-breakpoint
CREATE UNIQUE INDEX "accounting_links_company_id_entity_accounting_id_index" ON "accounting_links" USING btree ("company_id","entity","accounting_id") WHERE accounting_id is not null;--> statement-breakpoint
CREATE INDEX "sync_logs_company_id_position_id_index" ON "sync_logs" USING btree ("company_id","position","id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "change_orders_company_id_rev_id_index" ON "change_orders" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "change_orders_company_id_created_at_id_index" ON "change_orders" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "documents_company_id_rev_id_index" ON "documents" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "documents_company_id_job_id_index" ON "documents" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "documents_company_id_created_at_id_index" ON "documents" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "estimates_company_id_rev_id_index" ON "estimates" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "estimates_company_id_created_at_id_index" ON "estimates" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "estimates_company_id_lead_id_index" ON "estimates" USING btree ("company_id","lead_id");--> statement-breakpoint
CREATE INDEX "estimates_company_id_client_id_index" ON "estimates" USING btree ("company_id","client_id");--> statement-breakpoint
CREATE INDEX "estimates_company_id_valid_through_total_index" ON "estimates" USING btree ("company_id","valid_through","total") WHERE status in ('sent', 'viewed');--> statement-breakpoint
CREATE INDEX "templates_company_id_rev_id_index" ON "templates" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_rev_id_index" ON "expenses" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_job_id_index" ON "expenses" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "expenses_company_id_date_id_index" ON "expenses" USING btree ("company_id","date","id");--> statement-breakpoint
CREATE INDEX "invoices_company_id_rev_id_index" ON "invoices" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_per_milestone" ON "invoices" USING btree ("company_id","job_id","milestone_id") WHERE status <> 'void';--> statement-breakpoint
CREATE INDEX "invoices_company_id_job_id_index" ON "invoices" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "invoices_company_id_status_due_date_balance_index" ON "invoices" USING btree ("company_id","status","due_date","balance");--> statement-breakpoint
CREATE INDEX "payments_company_id_invoice_id_index" ON "payments" USING btree ("company_id","invoice_id");--> statement-breakpoint
CREATE INDEX "payments_company_id_at_status_amount_index" ON "payments" USING btree ("company_id","at","status","amount");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending" ON "payments" USING btree ("company_id","invoice_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "refunds_company_id_payment_id_index" ON "refunds" USING btree ("company_id","payment_id");--> statement-breakpoint
CREATE INDEX "refunds_company_id_at_index" ON "refunds" USING btree ("company_id","at");--> statement-breakpoint
CREATE INDEX "jobs_company_id_rev_id_index" ON "jobs" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_created_at_id_index" ON "jobs" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_client_id_index" ON "jobs" USING btree ("company_id","client_id");--> statement-breakpoint
CREATE INDEX "jobs_company_id_status_contract_value_index" ON "jobs" USING btree ("company_id","status","contract_value");--> statement-breakpoint
CREATE INDEX "notices_company_id_rev_id_index" ON "notices" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "notices_company_id_member_id_created_at_index" ON "notices" USING btree ("company_id","member_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_company_id_created_at_id_index" ON "notifications" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_due_at_index" ON "notifications" USING btree ("due_at") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "clients_company_id_rev_id_index" ON "clients" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "clients_company_id_name_id_index" ON "clients" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "leads_company_id_rev_id_index" ON "leads" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "leads_company_id_created_at_id_index" ON "leads" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "photos_company_id_rev_id_index" ON "photos" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "photos_company_id_job_id_index" ON "photos" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "photos_company_id_created_at_id_index" ON "photos" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bundles_company_id_rev_id_index" ON "bundles" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "items_company_id_rev_id_index" ON "items" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "items_company_id_name_id_index" ON "items" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "receipts_created_at_index" ON "receipts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "tombstones_company_id_rev_id_index" ON "tombstones" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "tombstones_company_id_record_id_index" ON "tombstones" USING btree ("company_id","record_id");--> statement-breakpoint
CREATE INDEX "tasks_company_id_rev_id_index" ON "tasks" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "tasks_company_id_created_at_id_index" ON "tasks" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tasks_company_id_job_id_index" ON "tasks" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "members_company_id_rev_id_index" ON "members" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "time_entries_company_id_rev_id_index" ON "time_entries" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE UNIQUE INDEX "time_entries_one_open" ON "time_entries" USING btree ("company_id","member_id") WHERE (clock_out is null and not removed);--> statement-breakpoint
CREATE INDEX "time_entries_unsettled" ON "time_entries" USING btree ("company_id") WHERE ((clock_out is null or flagged) and not removed);--> statement-breakpoint
CREATE INDEX "time_entries_company_id_clock_in_id_index" ON "time_entries" USING btree ("company_id","clock_in","id");--> statement-breakpoint
CREATE INDEX "time_entries_company_id_member_id_clock_out_index" ON "time_entries" USING btree ("company_id","member_id","clock_out");--> statement-breakpoint
CREATE INDEX "time_entries_company_id_job_id_index" ON "time_entries" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "visits_company_id_rev_id_index" ON "visits" USING btree ("company_id","rev","id");--> statement-breakpoint
CREATE INDEX "visits_company_id_start_id_index" ON "visits" USING btree ("company_id","start","id");--> statement-breakpoint
CREATE INDEX "visits_company_id_job_id_index" ON "visits" USING btree ("company_id","job_id");--> statement-breakpoint
CREATE INDEX "visits_company_id_lead_id_index" ON "visits" USING btree ("company_id","lead_id");