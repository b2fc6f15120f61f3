import type { FastifyInstance } from "fastify";
import QRCode from "qrcode";
import { addRoute } from "../http/add-route";

export function registerSystemRoutes(app: FastifyInstance): void {
  addRoute(app, "getServerAddresses", async (_request, { request }) => {
    const url = `${request.protocol}://${request.host}`;
    return { items: [{ url, qrSvg: await QRCode.toString(url, { type: "svg" }) }] };
  });
}
