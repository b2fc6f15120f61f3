import type { Config } from "../config";
import type { Database } from "../db/connection";

export type CliContext = { config: Config; database: Database; argument: string | undefined };

/** Prints its result. A thrown error's message is printed too, and sets exit code 1. */
export type CliCommand = (context: CliContext) => Promise<void>;
