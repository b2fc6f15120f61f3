import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { getProduct, listPriceChanges, listProducts } from "./queries";
import { createProduct, reorderProducts, updateProduct } from "./writes";

export function registerProductRoutes(app: FastifyInstance): void {
  const { database } = app;

  addRoute(app, "listProducts", async () => ({ items: await listProducts(database) }));

  addRoute(app, "createProduct", async (request) => {
    await createProduct(database, request);
    return getProduct(database, request.body.id);
  });

  addRoute(app, "updateProduct", async (request) => {
    await updateProduct(app, request);
    return getProduct(database, request.params.id);
  });

  addRoute(app, "reorderProducts", async (request) => {
    await reorderProducts(database, request);
    return {};
  });

  addRoute(app, "listPriceChanges", async ({ params }) => {
    const product = await getProduct(database, params.id);
    return { items: await listPriceChanges(database, product.id) };
  });
}
