CREATE FUNCTION "refuse_operation"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END $$;--> statement-breakpoint

-- The server answers SQLSTATE FN001 as "session_closed".
CREATE FUNCTION "assert_session_not_closed"("target_id" uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT "state" FROM "sessions" WHERE "id" = "target_id") = 'closed' THEN
    RAISE EXCEPTION 'Session closed' USING ERRCODE = 'FN001', DETAIL = format('Session %s', "target_id");
  END IF;
END $$;--> statement-breakpoint

-- An ended session's cut-off is fixed too, since the next session's movements start there.
CREATE FUNCTION "check_session_update"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM "assert_session_not_closed"(OLD."id");
  IF NEW."state" = 'open'
    OR (NEW."section", NEW."ordinal", NEW."cut_off_at") IS DISTINCT FROM (OLD."section", OLD."ordinal", OLD."cut_off_at")
  THEN
    RAISE EXCEPTION 'Session % has ended, so its place in the timeline cannot change', OLD."id"
      USING ERRCODE = 'restrict_violation';
  END IF;
  RETURN NEW;
END $$;--> statement-breakpoint

CREATE FUNCTION "check_session_record"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM "assert_session_not_closed"(NEW."session_id");
  IF OLD."session_id" <> NEW."session_id" THEN
    PERFORM "assert_session_not_closed"(OLD."session_id");
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint

CREATE FUNCTION "check_handover"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM "assert_session_not_closed"("session_id")
  FROM unnest(ARRAY[OLD."from_session_id", OLD."to_session_id", NEW."from_session_id", NEW."to_session_id"]) AS "session_id"
  WHERE "session_id" IS NOT NULL;
  RETURN NULL;
END $$;--> statement-breakpoint

-- An assignment names its session. A receipt or return belongs to the first session that was cut
-- off at or after it, which gives a session the movements of the gap before it.
CREATE FUNCTION "find_batch_session_id"("batch" "movement_batches") RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF "batch"."session_id" IS NOT NULL THEN
    RETURN "batch"."session_id";
  END IF;
  RETURN (
    SELECT "id" FROM "sessions"
    WHERE "section" = "batch"."section" AND "cut_off_at" >= "batch"."occurred_at"
    ORDER BY "cut_off_at" LIMIT 1
  );
END $$;--> statement-breakpoint

CREATE FUNCTION "check_movement_batch"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM "assert_session_not_closed"("find_batch_session_id"(NEW));
  RETURN NULL;
END $$;--> statement-breakpoint

CREATE FUNCTION "assert_line_references"("has_parent" boolean, "product_ids" uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF NOT "has_parent" OR EXISTS (SELECT unnest("product_ids") EXCEPT SELECT "id" FROM "products") THEN
    RAISE EXCEPTION 'A line names a batch, count or product that does not exist' USING ERRCODE = 'foreign_key_violation';
  END IF;
END $$;--> statement-breakpoint

-- Lines arrive in bulk, so they are checked once for each batch or count, not for each row.
CREATE FUNCTION "check_movement_lines"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM "assert_session_not_closed"(
    (SELECT "find_batch_session_id"("batch") FROM "movement_batches" AS "batch" WHERE "id" = "batch_id")
  ), "assert_line_references"(EXISTS (SELECT FROM "movement_batches" WHERE "id" = "batch_id"), array_agg("product_id"))
  FROM "new_rows" GROUP BY "batch_id";
  RETURN NULL;
END $$;--> statement-breakpoint

CREATE FUNCTION "check_count_lines"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM "assert_session_not_closed"((SELECT "session_id" FROM "counts" WHERE "id" = "count_id")),
    "assert_line_references"(EXISTS (SELECT FROM "counts" WHERE "id" = "count_id"), array_agg("product_id"))
  FROM "new_rows" GROUP BY "count_id";
  RETURN NULL;
END $$;--> statement-breakpoint

CREATE TRIGGER "protect_closed_session" BEFORE UPDATE ON "sessions"
FOR EACH ROW WHEN (OLD."state" <> 'open') EXECUTE FUNCTION "check_session_update"();--> statement-breakpoint

-- These run AFTER the statement, because one statement inserts both a record and its lines.
CREATE TRIGGER "protect_closed_session" AFTER INSERT OR UPDATE ON "handovers"
FOR EACH ROW EXECUTE FUNCTION "check_handover"();--> statement-breakpoint
CREATE TRIGGER "protect_closed_session" AFTER INSERT ON "movement_batches"
FOR EACH ROW EXECUTE FUNCTION "check_movement_batch"();--> statement-breakpoint
CREATE TRIGGER "protect_closed_session" AFTER INSERT ON "movements" REFERENCING NEW TABLE AS "new_rows"
FOR EACH STATEMENT EXECUTE FUNCTION "check_movement_lines"();--> statement-breakpoint
CREATE TRIGGER "protect_closed_session" AFTER INSERT ON "count_lines" REFERENCING NEW TABLE AS "new_rows"
FOR EACH STATEMENT EXECUTE FUNCTION "check_count_lines"();--> statement-breakpoint

DO $$
DECLARE
  "table_name" text;
BEGIN
  -- Disputes and refused entries are absent: they can arise after their session has closed.
  FOREACH "table_name" IN ARRAY ARRAY[
    'corrections', 'counts', 'delivery_queries', 'excuses', 'payments', 'result_changes',
    'session_lines', 'session_sales', 'session_totals'
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER "protect_closed_session" AFTER INSERT OR UPDATE ON %I
       FOR EACH ROW EXECUTE FUNCTION "check_session_record"()', "table_name");
  END LOOP;

  FOREACH "table_name" IN ARRAY ARRAY[
    'accepted_writes', 'audit_entries', 'corrections', 'count_lines', 'counts', 'excuses',
    'movement_batches', 'movements', 'payments', 'price_changes', 'result_changes', 'session_seals'
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER "enforce_append_only" BEFORE UPDATE OR DELETE OR TRUNCATE ON %I
       FOR EACH STATEMENT EXECUTE FUNCTION "refuse_operation"()', "table_name");
  END LOOP;

  FOREACH "table_name" IN ARRAY ARRAY[
    'delivery_queries', 'disputes', 'handovers', 'products', 'refused_entries', 'session_lines',
    'session_sales', 'session_totals', 'sessions'
  ] LOOP
    EXECUTE format(
      'CREATE TRIGGER "refuse_deletion" BEFORE DELETE OR TRUNCATE ON %I
       FOR EACH STATEMENT EXECUTE FUNCTION "refuse_operation"()', "table_name");
  END LOOP;
END $$;
