import { createInterface } from "node:readline";
import { isActiveAdmin, LIMITS } from "@fournil/domain";
import { PIN_PATTERN, usernameSchema } from "@fournil/domain/schemas";
import { createServerClock } from "../clock";
import { listUsers } from "../users/queries";
import { hashNewPin, resetPin } from "../users/writes";
import type { CliContext } from "./command";

/** Reads from standard input with no echo. An argument would stay in the shell's history. */
async function readSecret(prompt: string): Promise<string> {
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  console.log(prompt);
  const { value = "" } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value.trim();
}

export async function runResetPin({ database, argument }: CliContext): Promise<void> {
  const clock = await createServerClock(database, Date.now);
  const admins = (await listUsers(database, clock.getTime())).filter(isActiveAdmin);
  const username = usernameSchema.safeParse(argument).data;
  const admin = admins.find((user) => user.username === username);
  if (!admin) {
    const usernames = admins.map((user) => user.username).join(", ");
    throw new Error(`reset-pin <username> expects an active administrator: ${usernames}`);
  }

  const pin = await readSecret(`Type the new PIN for ${admin.name}, then press Enter:`);
  if (!PIN_PATTERN.test(pin)) {
    throw new Error(`A PIN has ${LIMITS.minPinLength} to ${LIMITS.maxPinLength} digits.`);
  }
  const pinHash = await hashNewPin(database, pin);
  await database.transaction((transaction) =>
    resetPin(transaction, { deviceId: null, now: clock.getTime() }, admin.id, pinHash),
  );
  console.log(`The PIN of ${admin.username} is reset, and that account is signed out everywhere.`);
}
