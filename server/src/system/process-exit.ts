import type { FastifyInstance } from "fastify";
import { formatErrorMessage } from "../db/errors";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function stopServer(app: FastifyInstance): Promise<void> {
  // A phone that has left the network never closes its socket. Every write is one transaction, so
  // exiting with a request unfinished leaves no partial record.
  setTimeout(() => process.exit(), SHUTDOWN_TIMEOUT_MS).unref();
  // A keep-alive connection that is busy now would otherwise stay open after its response.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  await app.close();
  await app.database.$client.end();
  console.log("Fournil has stopped.");
}

/** On SIGTERM or SIGINT, finishes the requests in progress and lets the process exit. */
export function registerShutdownHandlers(app: FastifyInstance): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      shutdown ??= stopServer(app).catch(exitWithError);
    });
  }
}

export function exitWithError(error: Error): never {
  console.error(formatErrorMessage(error));
  process.exit(1);
}
