import { randomUUID } from "node:crypto";

export function buildReceipt(lines, section = "bakery") {
  return { route: "recordMovement", body: { id: randomUUID(), type: "receipt", section, lines } };
}

export function buildReturn(lines, section = "bakery") {
  return {
    route: "recordMovement",
    body: { id: randomUUID(), type: "return", reason: "unsold", section, lines },
  };
}

export function buildCorrection(lineId, qty) {
  return {
    route: "reverseMovement",
    params: { id: lineId },
    body: { id: randomUUID(), note: "Typo", qty },
  };
}

export function buildOpening(counts = []) {
  return { route: "openSession", body: { id: randomUUID(), counts } };
}

export function buildQuickCount(sessionId, counts) {
  return {
    route: "recordQuickCount",
    params: { id: sessionId },
    body: { id: randomUUID(), counts },
  };
}

export function buildPayment(sessionId, amount, replaces?) {
  return {
    route: "recordPayment",
    params: { id: sessionId },
    body: { id: randomUUID(), method: "cash", amount, replaces },
  };
}
