import type { RouteHandlers } from "./route-handlers";

export const accountHandlers: RouteHandlers = {
  getStatus: (_request, { shop }) => ({
    serverId: shop.serverId,
    hasUsers: true,
    time: shop.getTime(),
    businessName: shop.settings.businessName,
  }),
  signIn: ({ body }, { shop }) => shop.issueToken(shop.verifyPin(body.username, body.pin)),
  signOut(_request, { shop, token }) {
    shop.accountsByToken.delete(token);
    return {};
  },
  verifyPin({ body }, { shop, getActor }) {
    shop.verifyPin(getActor().username, body.pin);
    return {};
  },
  getShop: (_request, { shop }) => ({ settings: shop.settings, staff: shop.listAccounts() }),
  listUsers: (_request, { shop }) => ({ items: shop.listUsers() }),
  listProducts: (_request, { shop }) => ({ items: shop.listProducts() }),
};
