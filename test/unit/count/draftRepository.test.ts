import { MILLISECONDS_PER_DAY } from "@fournil/domain";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { DraftRepository } from "@/services/count/draftRepository";
import { createEntry } from "@/services/count/entry";
import { createStorage } from "./support";

let storage: ReturnType<typeof createStorage>;

async function openDraft({ serverId = "server", userId = "aicha", sessionId = "session" } = {}) {
  return (await DraftRepository.open(storage, serverId)).getDraft([userId, sessionId]);
}

beforeEach(async () => {
  storage = createStorage();
  const draft = await openDraft();
  draft.setEntry("baguette", createEntry(12, 0));
  draft.moveCursor("loaf");
});

afterEach(() => {
  vi.useRealTimers();
});

it("restores the figures and the cursor after a restart", async () => {
  const draft = await openDraft();
  expect(draft.getEntry("baguette")).toEqual(createEntry(12, 0));
  expect(draft.state.cursorId).toBe("loaf");
});

it("continues a half-typed figure after a restart", async () => {
  (await openDraft()).setEntry("loaf", createEntry(4, 0));
  expect((await openDraft()).isEditing).toBe(true);
});

it.each(["serverId", "userId", "sessionId"])("gives another %s a blank draft", async (field) => {
  expect((await openDraft({ [field]: "other" })).getEntry("baguette")).toBeNull();
});

it("removes a cleared draft from storage", async () => {
  (await openDraft()).clear();
  expect(storage.values.size).toBe(0);
});

it("removes an expired draft from storage", async () => {
  vi.setSystemTime(Date.now() + 15 * MILLISECONDS_PER_DAY);
  await openDraft();
  expect(storage.values.size).toBe(0);
});
