/** Joins the parts of a subtitle, skipping those that do not apply. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}
