import { LOGINS } from "../../../dev/demo/logins";
import { handleRequest } from "../../../dev/stand-in/handle-request";
import type { StandInShop } from "../../../dev/stand-in/shop";
import { ShopDriver, type DriverUser } from "../../../dev/support/shop-driver";

function signInUser(shop: StandInShop, { username, pin }): DriverUser {
  const { user, token } = shop.issueToken(shop.verifyPin(username, pin));
  return { ...user, pin, token, deviceId: "driver" };
}

/** Drives the stand-in's shop directly, as other devices would. */
export class StandInDriver extends ShopDriver {
  readonly shop: StandInShop;
  readonly staff: Record<string, DriverUser>;

  constructor(shop: StandInShop) {
    super(() => Promise.reject(new Error("StandInDriver has no HTTP transport")));
    this.shop = shop;
    this.staff = Object.fromEntries(
      Object.entries(LOGINS).map(([key, login]) => [key, signInUser(shop, login)]),
    );
    this.admin = this.staff.owner;
    this.clerk = this.staff.clerk;
    this.products.push(...shop.listProducts());
  }

  async call(user, name, request = {}): Promise<any> {
    return handleRequest(this.shop, user.token, name, request);
  }
}
