import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, onTestFinished, vi } from "vitest";
import type { DriverSession, ShopDriver } from "../../../dev/support/shop-driver";
import type { HttpRequest, Transport } from "../../../dev/support/transport";
import type { Database } from "../../src/db/connection";

const RECEIPT_QUANTITIES = { Baguette: 1, Ficelle: 1, "Pain de mie": 1 };
const PAYMENT_AMOUNT = 100;
const RETRY_DELAY_MS = 25;

/** Concurrent clients that, like a phone's outbox, resend each write until it is acknowledged. */
export class WriteLoad {
  readonly receiptIds: string[] = [];
  readonly paymentIds: string[] = [];
  readonly failures = new Set<number | "no response">();
  readonly #abortController = new AbortController();
  #clients: Promise<void>[] = [];
  #isRunning = true;

  constructor(
    readonly shop: ShopDriver,
    readonly session: DriverSession,
  ) {
    const { transport } = shop;
    shop.transport = (request) => this.#sendUntilAnswered(transport, request);
    onTestFinished(() => this.#abortController.abort());
  }

  startClients() {
    const sendReceipt = async () => {
      const id = randomUUID();
      await this.shop.recordReceipt(RECEIPT_QUANTITIES, { id });
      this.receiptIds.push(id);
    };
    const sendPayment = async () => {
      const { id } = await this.shop.recordPayment(this.session, PAYMENT_AMOUNT);
      this.paymentIds.push(id);
    };
    this.#clients = [sendReceipt, sendReceipt, sendPayment, sendPayment].map(async (sendWrite) => {
      while (this.#isRunning) await sendWrite();
    });
  }

  async waitForAcknowledgements() {
    const countAcknowledged = () => this.receiptIds.length + this.paymentIds.length;
    const targetCount = countAcknowledged() + this.#clients.length;
    await vi.waitUntil(() => countAcknowledged() >= targetCount, { interval: 5, timeout: 30_000 });
  }

  async stopClients() {
    this.#isRunning = false;
    await Promise.all(this.#clients);
  }

  async #sendUntilAnswered(transport: Transport, request: HttpRequest) {
    while (true) {
      const response = await transport(request).catch(() => null);
      if (response && response.statusCode < 500) return response;
      this.failures.add(response?.statusCode ?? "no response");
      await sleep(RETRY_DELAY_MS, undefined, { signal: this.#abortController.signal });
    }
  }
}

/** Each acknowledged write has one record, all its lines, one audit entry and its share of the totals. */
export async function expectEachWriteOnce(database: Database, load: WriteLoad) {
  async function selectValues(query: string) {
    const { rows } = await database.$client.query({ text: query, rowMode: "array" });
    return rows.flat();
  }
  const receiptIds = load.receiptIds.toSorted();
  const paymentIds = load.paymentIds.toSorted();
  const lineCount = Object.keys(RECEIPT_QUANTITIES).length;

  expect(
    await selectValues("select id from movement_batches where type = 'receipt' order by id"),
  ).toEqual(receiptIds);
  expect(await selectValues("select id from payments order by id")).toEqual(paymentIds);
  expect(
    await selectValues(
      "select entity_id from audit_entries where entity in ('movement', 'payment') order by entity_id",
    ),
  ).toEqual([...receiptIds, ...paymentIds].sort());
  // Each receipt has a batch of assignments beside its own.
  expect(await selectValues("select count(*)::int from movements group by batch_id")).toEqual(
    Array(2 * receiptIds.length).fill(lineCount),
  );
  expect(await selectValues("select collected::int from session_totals")).toEqual([
    paymentIds.length * PAYMENT_AMOUNT,
  ]);
  const { lines } = await load.shop.getSession(load.session);
  expect(lines.map(({ assigned }) => assigned)).toEqual(Array(lineCount).fill(receiptIds.length));
}
