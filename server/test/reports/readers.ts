import type { TraceEntry, TraceQuery } from "@fournil/domain";
import type { FastifyInstance } from "fastify";
import readExcelFile from "read-excel-file/node";
import type { ShopDriver } from "../../../dev/support/shop-driver";

/** Each sheet's rows by sheet name, as objects keyed by header. */
export async function parseWorkbook(bytes: Buffer) {
  const sheets: Record<string, Record<string, any>[]> = {};
  for (const { sheet, data } of await readExcelFile(bytes)) {
    const [headers, ...rows] = data;
    sheets[sheet] = rows.map((row) =>
      Object.fromEntries(headers.map((header, index) => [header, row[index]])),
    );
  }
  return sheets;
}

export function requestExport(
  app: FastifyInstance,
  user: { token: string },
  query: Record<string, string>,
) {
  return app.inject({ url: "/export", query, headers: { authorization: `Bearer ${user.token}` } });
}

export async function readExport(...request: Parameters<typeof requestExport>) {
  return parseWorkbook((await requestExport(...request)).rawPayload);
}

export async function readTracePages(shop: ShopDriver, query: TraceQuery) {
  const pages: TraceEntry[][] = [];
  let cursor: string | undefined;
  do {
    const page = await shop.call(shop.admin, "listTraceEntries", { query: { ...query, cursor } });
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}
