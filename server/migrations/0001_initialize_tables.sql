INSERT INTO "server_identity" DEFAULT VALUES;--> statement-breakpoint
INSERT INTO "sections" ("id", "revision", "last_write_at")
SELECT unnest(enum_range(NULL::"shop_section")), gen_random_uuid(), 'epoch';--> statement-breakpoint

-- These arrays hardly compress, and trying costs more than the rest of their write.
ALTER TABLE "session_sales" SET (toast_tuple_target = 8160);
