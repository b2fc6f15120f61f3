import { describe, expect, it } from "vitest";
import {
  computeOccurredAt,
  getInstant,
  getShopTime,
  getTimeRange,
  isWriteAgePlausible,
} from "../src";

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

describe("the instant of a shop time", () => {
  it.each([
    ["at a fixed offset", "2027-03-02", "00:30", "Africa/Douala", "2027-03-01T23:30:00.000Z"],
    ["after a transition", "2027-03-28", "09:00", "Europe/Paris", "2027-03-28T07:00:00.000Z"],
    ["when it is skipped", "2027-03-14", "02:30", "America/Toronto", "2027-03-14T07:30:00.000Z"],
    ["when it is repeated", "2027-10-31", "02:30", "Europe/Paris", "2027-10-31T00:30:00.000Z"],
  ])("is resolved %s", (_title, day, time, timeZone, expected) => {
    expect(getInstant(day, time, timeZone)).toBe(expected);
  });
});
