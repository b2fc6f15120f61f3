import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** SQLSTATEs: a connection exception, a shutdown or start in progress, or too many connections. */
const UNAVAILABLE_STATE_PATTERN = /^(0800.|57P0[1235]|53300)$/;
const SOCKET_SYSCALLS = ["connect", "getaddrinfo"];
const SOCKET_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EHOSTUNREACH", "EPIPE", "ETIMEDOUT"];
/** node-postgres gives its own connection errors no code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** A DrizzleQueryError's own message lists the query's parameters, which can hold a PIN hash. */
export function unwrapQueryError(error: Error): NodeJS.ErrnoException {
  return error instanceof DrizzleQueryError && error.cause ? error.cause : error;
}

/** True when PostgreSQL is down or the connection to it broke, so that a retry can succeed. */
export function isDatabaseUnavailable(error: Error): boolean {
  const cause = unwrapQueryError(error);
  const { code = "", syscall = "", message } = cause;
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(code);
  return (
    SOCKET_SYSCALLS.includes(syscall) ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}

export function formatErrorMessage(error: Error): string {
  const { message, code } = unwrapQueryError(error);
  // A refused connection to a name with several addresses is an AggregateError with no message.
  return message || `Connection failed with ${code}`;
}
