import { describe, expect, it } from "vitest";
import { computeOccurredAt, getShopTime, getTimeRange, isWriteAgePlausible } from "../src";

describe("the time of a write", () => {
  const serverTime = "2027-03-01T12:00:00.000Z";

  it("uses the device's clock for the age only", () => {
    const times = { recordedAt: "1999-01-01T00:00:00Z", sentAt: "1999-01-01T00:30:00Z" };
    expect(computeOccurredAt(times, serverTime)).toBe("2027-03-01T11:30:00.000Z");
  });

  it("is never in the future", () => {
    const times = { recordedAt: "2027-03-01T13:00:00Z", sentAt: "2027-03-01T12:00:00Z" };
    expect(computeOccurredAt(times, serverTime)).toBe(serverTime);
  });

  it.each([
    ["2027-03-01T12:00:01Z", false],
    ["2027-02-28T12:00:00Z", true],
    ["2027-02-28T11:59:59Z", false],
  ])("recorded at %s is plausible: %s", (recordedAt, expected) => {
    expect(isWriteAgePlausible({ recordedAt, sentAt: serverTime })).toBe(expected);
  });
});

describe("the shop's days", () => {
  it("follow its time zone", () => {
    expect(getShopTime("2027-03-01T23:30:00Z", "Africa/Douala")).toEqual({
      day: "2027-03-02",
      time: "00:30",
    });
  });

  it("last 23 hours when daylight saving time starts", () => {
    expect(getTimeRange("2027-03-28", "2027-03-28", "Europe/Paris")).toEqual({
      start: "2027-03-27T23:00:00.000Z",
      end: "2027-03-28T22:00:00.000Z",
    });
  });
});
