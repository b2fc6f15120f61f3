import { LOGINS } from "../demo/logins";
import type { DriverUser, ShopDriver } from "./shop-driver";

export type SmallShopStaff = Record<"owner" | "clerk" | "aicha" | "brice" | "mireille", DriverUser>;

/** The shop that most tests start from. Aïcha and Brice sell bread, and Mireille sells pastry. */
export async function seedSmallShop(shop: ShopDriver, timeZone?: string): Promise<SmallShopStaff> {
  await shop.setUpShop(LOGINS.owner, { businessName: "Boulangerie du Carrefour", timeZone });
  const [clerk, aicha, brice, mireille] = await Promise.all([
    shop.createUser(LOGINS.clerk),
    shop.createUser(LOGINS.aicha),
    shop.createUser(LOGINS.brice),
    shop.createUser(LOGINS.mireille),
  ]);
  await shop.createProduct("Baguette", "bakery", 150);
  await shop.createProduct("Pain de mie", "bakery", 1_000);
  await shop.createProduct("Ficelle", "bakery", 100);
  await shop.createProduct("Croissant", "pastry", 450);
  return { owner: shop.admin, clerk, aicha, brice, mireille };
}
