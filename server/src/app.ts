import fastifyCors from "@fastify/cors";
import fastifyRateLimit from "@fastify/rate-limit";
import { LIMITS } from "@fournil/domain";
import Fastify, { type FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { findNewestAuditTime } from "./audit/queries";
import { ServerClock, type SystemClock } from "./clock";
import type { Database } from "./db/connection";
import { registerAuthentication } from "./http/authentication";
import { registerErrorHandlers } from "./http/errors";
import { registerOpenApi } from "./http/openapi";
import { registerWebApp } from "./http/web-app";
import { TimelineStore } from "./ledger/timeline-store";
import { registerLiveStream } from "./live/stream";
import { registerRoutes } from "./routes";

declare module "fastify" {
  interface FastifyInstance {
    database: Database;
    clock: ServerClock;
    timelines: TimelineStore;
  }
}

export type AppOptions = {
  /** A migrated database. The caller closes it. */
  database: Database;
  systemClock: SystemClock;
  /** The app's web build, served under /app/. */
  webDirectory?: string;
  /** Origins that may call the API from a browser. Production has none. */
  corsOrigins?: string[];
  logLevel?: string;
};

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, systemClock, webDirectory, corsOrigins, logLevel = "error" } = options;
  const app = Fastify({ logger: { level: logLevel }, bodyLimit: LIMITS.bodyBytes });
  app.decorate("database", database);
  app.decorate("clock", new ServerClock(systemClock));
  app.decorate("timelines", new TimelineStore(database));
  const newestRecordTime = await findNewestAuditTime(database);
  if (newestRecordTime) app.clock.observeRecord(newestRecordTime);

  app.setValidatorCompiler(validatorCompiler);
  // Responses are typed from their schemas and checked against them in tests, not on each request.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
  registerErrorHandlers(app);
  if (corsOrigins) {
    await app.register(fastifyCors, {
      origin: corsOrigins,
      methods: ["GET", "POST", "PATCH"],
      exposedHeaders: ["content-disposition"],
    });
  }
  await app.register(fastifyRateLimit, { global: false });
  registerAuthentication(app);
  await registerOpenApi(app);
  await registerLiveStream(app);
  registerRoutes(app);
  if (webDirectory) await registerWebApp(app, webDirectory);
  return app;
}
