import { DomainError, excludeDuplicateProducts, PRICE_LIST_CONTENT_TYPES } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/add-route";
import { editCatalogue, insertProducts } from "../products/writes";
import { previewFile, type PriceListFile } from "./preview";

/** A plugin, so that its content type parsers apply to this route only. */
async function registerPreviewRoute(app: FastifyInstance): Promise<void> {
  app.removeAllContentTypeParsers();
  for (const [format, contentType] of Object.entries(PRICE_LIST_CONTENT_TYPES)) {
    app.addContentTypeParser(contentType, { parseAs: "buffer" }, (_request, bytes, done) =>
      done(null, { format, bytes }),
    );
  }

  addRoute(app, "previewProductImport", async (request) => {
    const { format, bytes } = (request as { body?: Partial<PriceListFile> }).body ?? {};
    if (!format || !bytes) {
      throw new DomainError("invalid", "body must be a CSV or xlsx file", { field: "format" });
    }
    return previewFile(app.database, { format, bytes }, request.query);
  });
}

export function registerProductImportRoutes(app: FastifyInstance): void {
  app.register(registerPreviewRoute);

  addRoute(app, "importProducts", async (request) => {
    const auditChanges = await editCatalogue(app.database, request, (context) =>
      insertProducts(context, excludeDuplicateProducts(request.body.products, context.allProducts)),
    );
    return { createdCount: auditChanges.length };
  });
}
