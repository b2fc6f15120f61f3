/** Joins class names and skips falsy entries. Conflicting classes are not merged. */
export function joinClasses(...classNames: (string | false | undefined)[]): string {
  return classNames.filter(Boolean).join(" ");
}
