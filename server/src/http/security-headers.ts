import fastifyHelmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";

const CONTENT_SECURITY_POLICY = {
  defaultSrc: ["'self'"],
  // react-native-web and the print iframe both write their styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", "data:", "blob:"],
  fontSrc: ["'self'", "data:"],
  // 'self' covers the WebSocket. A picked file is read from its blob: or data: URL.
  connectSrc: ["'self'", "blob:", "data:"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'self'"],
};

export async function registerSecurityHeaders(
  app: FastifyInstance,
  { isHttps }: { isHttps: boolean },
): Promise<void> {
  await app.register(fastifyHelmet, {
    // Helmet's default policy has upgrade-insecure-requests, which breaks a plain HTTP address.
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // Browsers accept these three only in a secure context.
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
  // Devices are shared, so no API response is cached. The web app's files set their own header.
  app.addHook("onRequest", (_request, reply, done) => {
    reply.header("cache-control", "no-store");
    done();
  });
}
