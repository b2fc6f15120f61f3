INSERT INTO "server_identity" DEFAULT VALUES;--> statement-breakpoint
INSERT INTO "sections" ("id", "revision", "last_write_at")
SELECT unnest(enum_range(NULL::"shop_section")), gen_random_uuid(), 'epoch';
