CREATE TYPE "public"."corrected_field" AS ENUM('incoming', 'outgoing', 'price');--> statement-breakpoint
CREATE TYPE "public"."count_kind" AS ENUM('incoming', 'interim', 'outgoing');--> statement-breakpoint
CREATE TYPE "public"."excuse_reason" AS ENUM('credit_sale', 'till_expense', 'discount', 'other');--> statement-breakpoint
CREATE TYPE "public"."movement_type" AS ENUM('receipt', 'assignment', 'return');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('cash', 'orange_money', 'mtn_money');--> statement-breakpoint
CREATE TYPE "public"."query_answer" AS ENUM('upheld', 'declined');--> statement-breakpoint
CREATE TYPE "public"."result_change_cause" AS ENUM('late_movement', 'movement_correction', 'payment', 'ruling', 'count_correction', 'price_correction', 'excuse');--> statement-breakpoint
CREATE TYPE "public"."return_reason" AS ENUM('unsold', 'damaged', 'expired');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('admin', 'clerk', 'seller');--> statement-breakpoint
CREATE TYPE "public"."dispute_ruling" AS ENUM('outgoing', 'incoming', 'loss');--> statement-breakpoint
CREATE TYPE "public"."shop_section" AS ENUM('bakery', 'pastry');--> statement-breakpoint
CREATE TYPE "public"."session_state" AS ENUM('open', 'handed_over', 'validated', 'closed');--> statement-breakpoint
CREATE TABLE "devices" (
	"id" text PRIMARY KEY NOT NULL,
	"last_seen_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "server_identity" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"business_name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"pin_length" integer NOT NULL,
	CONSTRAINT "settings_single_row" CHECK ("settings"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"username" text NOT NULL,
	"role" "user_role" NOT NULL,
	"section" "shop_section",
	"pin_hash" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	"locked_until" timestamp(3) with time zone,
	CONSTRAINT "users_username_unique" UNIQUE("username"),
	CONSTRAINT "users_seller_section" CHECK (("users"."role" = 'seller') = ("users"."section" is not null))
);
--> statement-breakpoint
CREATE TABLE "accepted_writes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"content_hash" text NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"device_id" text,
	"action" text NOT NULL,
	"entity" text NOT NULL,
	"entity_id" uuid,
	"session_id" uuid,
	"at" timestamp(3) with time zone NOT NULL,
	"before" jsonb,
	"after" jsonb
);
--> statement-breakpoint
CREATE TABLE "session_lines" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"lines" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_sales" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"product_ids" uuid[] NOT NULL,
	"sold_quantities" bigint[] NOT NULL,
	"sold_values" bigint[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_seals" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"chain_index" integer NOT NULL,
	"seal" text NOT NULL,
	CONSTRAINT "session_seals_chain_index_unique" UNIQUE("chain_index")
);
--> statement-breakpoint
CREATE TABLE "session_totals" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"section" "shop_section" NOT NULL,
	"seller_id" uuid NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"is_open" boolean NOT NULL,
	"sold_qty" bigint NOT NULL,
	"expected" bigint NOT NULL,
	"collected" bigint NOT NULL,
	"shortfall" bigint NOT NULL,
	"surplus" bigint NOT NULL,
	"excused" bigint NOT NULL,
	"remaining_shortfall" bigint NOT NULL,
	"shortfall_rate" double precision NOT NULL,
	"collected_by_method" jsonb NOT NULL,
	"warning_codes" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "movement_batches" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"device_id" text,
	"seq" bigint,
	"type" "movement_type" NOT NULL,
	"section" "shop_section" NOT NULL,
	"is_reversal" boolean NOT NULL,
	"session_id" uuid,
	"reason" "return_reason",
	"note" text,
	"net_qty" integer NOT NULL,
	CONSTRAINT "movement_batches_assignment_session" CHECK (("movement_batches"."type" = 'assignment') = ("movement_batches"."session_id" is not null))
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"batch_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"reverses_id" uuid,
	"source_id" uuid,
	CONSTRAINT "movements_qty" CHECK ("movements"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"product_id" uuid NOT NULL,
	"old_price" integer NOT NULL,
	"new_price" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"section" "shop_section" NOT NULL,
	"unit_price" integer NOT NULL,
	"active" boolean NOT NULL,
	"shelf_index" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"field" "corrected_field" NOT NULL,
	"previous_value" integer NOT NULL,
	"value" integer NOT NULL,
	"note" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "delivery_queries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"movement_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"booked_qty" integer NOT NULL,
	"claimed_qty" integer NOT NULL,
	"note" text,
	"answer" "query_answer",
	"answer_note" text,
	"answered_by" uuid,
	"answered_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"previous_session_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"outgoing_qty" integer NOT NULL,
	"gap_returned_qty" integer NOT NULL,
	"incoming_qty" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"ruling" "dispute_ruling",
	"note" text,
	"ruled_by" uuid,
	"ruled_at" timestamp(3) with time zone,
	"resolved_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "excuses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"reason" "excuse_reason" NOT NULL,
	"note" text,
	"replaces_id" uuid,
	CONSTRAINT "excuses_replaces_id_unique" UNIQUE("replaces_id")
);
--> statement-breakpoint
CREATE TABLE "refused_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"type" text NOT NULL,
	"code" text NOT NULL,
	"lines" jsonb NOT NULL,
	"amount" integer,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"dismissed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "result_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"session_id" uuid NOT NULL,
	"cause" "result_change_cause" NOT NULL,
	"note" text,
	"product_ids" jsonb NOT NULL,
	"expected_delta" bigint NOT NULL,
	"collected_delta" bigint NOT NULL,
	"excused_delta" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "count_lines" (
	"count_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "count_lines_count_id_product_id_pk" PRIMARY KEY("count_id","product_id"),
	CONSTRAINT "count_lines_qty" CHECK ("count_lines"."qty" >= 0)
);
--> statement-breakpoint
CREATE TABLE "counts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"device_id" text,
	"seq" bigint,
	"session_id" uuid NOT NULL,
	"kind" "count_kind" NOT NULL,
	"witness_id" uuid
);
--> statement-breakpoint
CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"from_session_id" uuid NOT NULL,
	"to_session_id" uuid,
	"signed_by" uuid NOT NULL,
	"outgoing_confirmed_at" timestamp(3) with time zone NOT NULL,
	"incoming_confirmed_at" timestamp(3) with time zone,
	"cancelled_at" timestamp(3) with time zone,
	"cancelled_by" uuid,
	"moved_product_ids" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"device_id" text,
	"seq" bigint,
	"session_id" uuid NOT NULL,
	"method" "payment_method" NOT NULL,
	"amount" integer NOT NULL,
	"reference" text,
	"reference_key" text,
	"is_repeated_reference" boolean NOT NULL,
	"replaces_id" uuid,
	CONSTRAINT "payments_replaces_id_unique" UNIQUE("replaces_id"),
	CONSTRAINT "payments_amount" CHECK ("payments"."amount" >= 0)
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"id" "shop_section" PRIMARY KEY NOT NULL,
	"revision" uuid NOT NULL,
	"last_write_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"section" "shop_section" NOT NULL,
	"ordinal" integer NOT NULL,
	"seller_id" uuid NOT NULL,
	"state" "session_state" NOT NULL,
	"opened_at" timestamp(3) with time zone NOT NULL,
	"cut_off_at" timestamp(3) with time zone,
	"ended_at" timestamp(3) with time zone,
	"validated_at" timestamp(3) with time zone,
	"validated_by" uuid,
	"closed_at" timestamp(3) with time zone,
	"closed_by" uuid,
	CONSTRAINT "sessions_ended_cut_off" CHECK ("sessions"."state" = 'open' or "sessions"."cut_off_at" is not null)
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_lines" ADD CONSTRAINT "session_lines_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_sales" ADD CONSTRAINT "session_sales_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_seals" ADD CONSTRAINT "session_seals_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_totals" ADD CONSTRAINT "session_totals_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movement_batches" ADD CONSTRAINT "movement_batches_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movement_batches" ADD CONSTRAINT "movement_batches_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_queries" ADD CONSTRAINT "delivery_queries_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_queries" ADD CONSTRAINT "delivery_queries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_queries" ADD CONSTRAINT "delivery_queries_movement_id_movements_id_fk" FOREIGN KEY ("movement_id") REFERENCES "public"."movements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_queries" ADD CONSTRAINT "delivery_queries_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_queries" ADD CONSTRAINT "delivery_queries_answered_by_users_id_fk" FOREIGN KEY ("answered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_previous_session_id_sessions_id_fk" FOREIGN KEY ("previous_session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_ruled_by_users_id_fk" FOREIGN KEY ("ruled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "excuses" ADD CONSTRAINT "excuses_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "excuses" ADD CONSTRAINT "excuses_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_entries" ADD CONSTRAINT "refused_entries_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_entries" ADD CONSTRAINT "refused_entries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_changes" ADD CONSTRAINT "result_changes_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_changes" ADD CONSTRAINT "result_changes_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counts" ADD CONSTRAINT "counts_witness_id_users_id_fk" FOREIGN KEY ("witness_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_id_counts_id_fk" FOREIGN KEY ("id") REFERENCES "public"."counts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_from_session_id_sessions_id_fk" FOREIGN KEY ("from_session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_to_session_id_sessions_id_fk" FOREIGN KEY ("to_session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_signed_by_users_id_fk" FOREIGN KEY ("signed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handovers" ADD CONSTRAINT "handovers_cancelled_by_users_id_fk" FOREIGN KEY ("cancelled_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_validated_by_users_id_fk" FOREIGN KEY ("validated_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_closed_by_users_id_fk" FOREIGN KEY ("closed_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_user_id_index" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "audit_entries_at_id_index" ON "audit_entries" USING btree ("at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_user_id_at_id_index" ON "audit_entries" USING btree ("user_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_entity_at_id_index" ON "audit_entries" USING btree ("entity","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_session_id_index" ON "audit_entries" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "session_totals_opened_at_index" ON "session_totals" USING btree ("opened_at");--> statement-breakpoint
CREATE INDEX "movement_batches_section_occurred_at_index" ON "movement_batches" USING btree ("section","occurred_at");--> statement-breakpoint
CREATE INDEX "movement_batches_session_id_index" ON "movement_batches" USING btree ("session_id") WHERE "movement_batches"."session_id" is not null;--> statement-breakpoint
CREATE INDEX "movements_batch_id_index" ON "movements" USING btree ("batch_id");--> statement-breakpoint
CREATE UNIQUE INDEX "movements_reverses_id_index" ON "movements" USING btree ("reverses_id") WHERE "movements"."reverses_id" is not null;--> statement-breakpoint
CREATE INDEX "price_changes_created_at_index" ON "price_changes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "price_changes_product_id_index" ON "price_changes" USING btree ("product_id");--> statement-breakpoint
CREATE INDEX "corrections_session_id_index" ON "corrections" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "delivery_queries_session_id_index" ON "delivery_queries" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "disputes_session_id_product_id_index" ON "disputes" USING btree ("session_id","product_id");--> statement-breakpoint
CREATE INDEX "disputes_previous_session_id_index" ON "disputes" USING btree ("previous_session_id");--> statement-breakpoint
CREATE INDEX "disputes_unruled" ON "disputes" USING btree ("created_at") WHERE "disputes"."ruling" is null and "disputes"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "excuses_session_id_index" ON "excuses" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refused_entries_session_id_index" ON "refused_entries" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refused_entries_undismissed" ON "refused_entries" USING btree ("created_at") WHERE "refused_entries"."dismissed_at" is null;--> statement-breakpoint
CREATE INDEX "result_changes_session_id_index" ON "result_changes" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "counts_session_id_index" ON "counts" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "handovers_from_session_id_index" ON "handovers" USING btree ("from_session_id");--> statement-breakpoint
CREATE INDEX "payments_session_id_index" ON "payments" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "payments_reference_key_index" ON "payments" USING btree ("reference_key");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_open_per_section" ON "sessions" USING btree ("section") WHERE "sessions"."state" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_section_ordinal_index" ON "sessions" USING btree ("section","ordinal");--> statement-breakpoint
CREATE INDEX "sessions_section_cut_off_at_index" ON "sessions" USING btree ("section","cut_off_at");--> statement-breakpoint
CREATE INDEX "sessions_opened_at_id_index" ON "sessions" USING btree ("opened_at","id");--> statement-breakpoint
CREATE INDEX "sessions_section_opened_at_id_index" ON "sessions" USING btree ("section","opened_at","id");--> statement-breakpoint
CREATE INDEX "sessions_state_opened_at_id_index" ON "sessions" USING btree ("state","opened_at","id");--> statement-breakpoint
CREATE INDEX "sessions_seller_id_opened_at_id_index" ON "sessions" USING btree ("seller_id","opened_at","id");