import { DEFAULT_TIME_ZONE, isTimeZone, listUnique } from "@fournil/domain";
import { getCalendars } from "expo-localization";

// Hermes has no `Intl.supportedValuesOf`, so the list cannot come from the runtime.
const COMMON_TIME_ZONES = [
  "Africa/Abidjan",
  "Africa/Algiers",
  "Africa/Bamako",
  "Africa/Bangui",
  "Africa/Brazzaville",
  "Africa/Casablanca",
  "Africa/Dakar",
  "Africa/Douala",
  "Africa/Johannesburg",
  "Africa/Kigali",
  "Africa/Kinshasa",
  "Africa/Lagos",
  "Africa/Libreville",
  "Africa/Lome",
  "Africa/Nairobi",
  "Africa/Ndjamena",
  "Africa/Tunis",
  "America/Toronto",
  "Europe/London",
  "Europe/Paris",
];

export function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone && isTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE;
}

/** The common time zones, with `selectedTimeZone` and the device's own. */
export function listTimeZoneOptions(selectedTimeZone: string): { value: string; label: string }[] {
  return listUnique([selectedTimeZone, getDeviceTimeZone(), ...COMMON_TIME_ZONES])
    .sort()
    .map((value) => ({ value, label: value.replaceAll("_", " ").replaceAll("/", " · ") }));
}
