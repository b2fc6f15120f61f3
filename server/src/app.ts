import fastifyCors from "@fastify/cors";
import fastifyRateLimit from "@fastify/rate-limit";
import { LIMITS } from "@fournil/domain";
import Fastify, { type FastifyInstance } from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { BackupScheduler } from "./backups/scheduler";
import { createServerClock, type ServerClock, type SystemClock } from "./clock";
import type { TlsCredentials } from "./config";
import type { Database } from "./db/connection";
import { registerAuthentication } from "./http/authentication";
import { registerErrorHandlers, sendClientError, sendError } from "./http/errors";
import { registerLineLimit } from "./http/line-limit";
import { registerOpenApi } from "./http/openapi";
import { registerSecurityHeaders } from "./http/security-headers";
import { registerWebApp } from "./http/web-app";
import { TimelineStore } from "./ledger/timeline-store";
import { registerLiveStream } from "./live/stream";
import { getLoggerOptions } from "./logging";
import { DEFAULT_BACKUP_DIRECTORY } from "./paths";
import { registerRoutes } from "./routes";

/** How long a client may take to send a request, so that a stalled one frees its socket. */
const REQUEST_TIMEOUT_MS = 120_000;

declare module "fastify" {
  interface FastifyInstance {
    database: Database;
    clock: ServerClock;
    timelines: TimelineStore;
    backups: BackupScheduler;
  }
}

export type AppOptions = {
  /** A migrated database. The caller closes it. */
  database: Database;
  systemClock: SystemClock;
  /** The app's web build, served under /app/. */
  webDirectory?: string;
  /** Daily backups begin only when the caller runs `app.backups.startSchedule()`. */
  backupDirectory?: string;
  /** Serves HTTPS instead of HTTP. */
  tlsCredentials?: TlsCredentials | null;
  /** Origins that may call the API from a browser. Production has none. */
  corsOrigins?: string[];
  logLevel?: string;
};

export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, systemClock, webDirectory, corsOrigins, logLevel = "error" } = options;
  const { backupDirectory = DEFAULT_BACKUP_DIRECTORY, tlsCredentials = null } = options;
  const app: FastifyInstance = Fastify({
    https: tlsCredentials,
    logger: getLoggerOptions(logLevel),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
  });
  app.decorate("database", database);
  app.decorate("clock", await createServerClock(database, systemClock));
  app.decorate("timelines", new TimelineStore(database));
  app.decorate("backups", new BackupScheduler(app, backupDirectory));
  app.addHook("onClose", () => app.backups.stopSchedule());

  app.setValidatorCompiler(validatorCompiler);
  // Responses are typed from their schemas and checked against them in tests, not on each request.
  app.setSerializerCompiler(() => (response) => JSON.stringify(response));
  registerErrorHandlers(app);
  await registerSecurityHeaders(app, { isHttps: tlsCredentials !== null });
  if (corsOrigins) {
    await app.register(fastifyCors, {
      origin: corsOrigins,
      methods: ["GET", "POST", "PATCH"],
      exposedHeaders: ["content-disposition"],
    });
  }
  await app.register(fastifyRateLimit, { global: false });
  registerAuthentication(app);
  registerLineLimit(app);
  await registerOpenApi(app);
  await registerLiveStream(app);
  registerRoutes(app);
  if (webDirectory) await registerWebApp(app, webDirectory);
  return app;
}
