import { AUDIT_ACTIONS, type AuditAction, type AuditEntry } from "@fournil/domain";
import { createInstance } from "i18next";
import { expect, test } from "vitest";

import { buildAuditSentence } from "@/components/audit/buildAuditSentence";
import { listAuditDetails } from "@/components/audit/listAuditDetails";
import type { AuditContext } from "@/components/audit/auditSnapshot";
import { en } from "@/locales/en";
import { fr } from "@/locales/fr";

function createContext(language = "en") {
  const i18n = createInstance({ resources: { en, fr }, lng: language, showSupportNotice: false });
  void i18n.init({ defaultNS: "audit", initAsync: false, interpolation: { escapeValue: false } });
  return {
    t: i18n.t,
    format: {
      formatMoney: (amount) => `${amount} F`,
      formatQuantity: String,
      formatDayAndTime: String,
    },
    getStaffName: (id) => id ?? "",
    productsById: new Map([["baguette", { name: "Baguette", unitPrice: 150 }]]),
  } as unknown as AuditContext;
}

function createEntry(action: AuditAction, fields: Partial<AuditEntry> = {}) {
  return { action, userId: "Pauline", entityId: "Brice", at: "14:20", ...fields } as AuditEntry;
}

test.each(["en", "fr"])("every action has a complete sentence in %s", (language) => {
  const context = createContext(language);
  for (const action of AUDIT_ACTIONS) {
    expect(buildAuditSentence(createEntry(action), context)).toMatch(/^[^{}_]+\.$/);
  }
});

test.each<[AuditAction, Partial<AuditEntry>, string]>([
  [
    "session_ended",
    { after: { sellerId: "Brice", witnessId: "Samuel" } },
    "Samuel signed as witness to end Brice’s session.",
  ],
  [
    "movement_reversed",
    { after: { type: "return", productId: "baguette", qty: 0 } },
    "Pauline reversed a return of Baguette (150 F).",
  ],
  [
    "movement_reversed",
    { after: { type: "receipt", productId: "baguette", qty: 180 } },
    "Pauline corrected a receipt of Baguette (150 F).",
  ],
  [
    "user_updated",
    { before: { active: true }, after: { name: "Brice", active: false } },
    "Pauline deactivated Brice’s account.",
  ],
  ["pin_reset", { userId: null }, "Brice’s PIN was reset on the server itself."],
])("selects the sentence of %s from %j", (action, fields, expected) => {
  expect(buildAuditSentence(createEntry(action, fields), createContext())).toBe(expected);
});

test("an update lists only the changed fields", () => {
  const entry = createEntry("user_updated", {
    before: { name: "Brice", role: "seller", section: "bakery" },
    after: { name: "Brice", role: "clerk", section: null },
  });
  expect(listAuditDetails(entry, createContext())).toEqual([
    { label: "Role", before: "Salesperson", after: "Clerk" },
    { label: "Section", before: "Bakery", after: "none" },
  ]);
});

test("a late return lists its lines, its reason and when it happened", () => {
  const firstLines = [{ productId: "baguette", qty: 5 }];
  const entry = createEntry("return_recorded", {
    after: { firstLines, lineCount: 3, reason: "damaged", occurredAt: "13:50" },
  });
  const values = listAuditDetails(entry, createContext()).map(({ after }) => after);
  expect(values).toEqual(["5 Baguette (150 F) and 2 more", "Damaged", "13:50"]);
});
