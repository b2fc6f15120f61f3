/** The keys of an English namespace with any string values, so a missing key fails `tsc`. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};
