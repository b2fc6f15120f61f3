import { boolean, index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { authorColumns } from "./accounts";
import { isoTimestamp, sectionEnum } from "./columns";

export const products = pgTable("products", {
  id: uuid("id").primaryKey(),
  name: text("name").notNull(),
  section: sectionEnum("section").notNull(),
  unitPrice: integer("unit_price").notNull(),
  active: boolean("active").notNull(),
  shelfIndex: integer("shelf_index").notNull(),
  createdAt: isoTimestamp("created_at").notNull(),
});

export const productIdColumn = uuid("product_id")
  .notNull()
  .references(() => products.id);

export const priceChanges = pgTable(
  "price_changes",
  {
    ...authorColumns,
    productId: productIdColumn,
    oldPrice: integer("old_price").notNull(),
    newPrice: integer("new_price").notNull(),
  },
  (table) => [index().on(table.createdAt), index().on(table.productId)],
);
