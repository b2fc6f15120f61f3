import type * as z from "zod";
import { createRandomInteger, type RandomInteger } from "../../../dev/support/random";

type JsonSchema = z.core.JSONSchema.JSONSchema;
/** Valid values by property name, such as the ids of existing records. */
export type KnownValues = Record<string, unknown[]>;

const WRONG_TYPES = [undefined, null, true, 0, "", "text", [], [null], {}, { toString: 1 }];
const EDGE_NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, "1"];
const EDGE_STRINGS = [
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "\r\n",
  "\u202e",
  "🥖",
  "İ",
  "%",
  "\\",
  "..",
  "__proto__",
  "constructor",
  "'; select 1 --",
  "<script>",
  "=1+1",
  "x".repeat(10_000),
];
const EDGE_VALUES_BY_FORMAT = {
  date: ["0000-01-01", "1970-01-01", "2027-02-30", "2028-02-29", "2999-12-31", "9999-12-31"],
  "date-time": [
    "0000-01-01T00:00:00Z",
    "2026-06-01T00:00:00Z",
    "2027-03-01T05:00Z",
    "2027-03-01T05:00:60Z",
    "2027-03-01T05:00:00+23:59",
    "2027-03-01T05:00:00.123456789Z",
    "9999-12-31T23:59:59-23:59",
  ],
  uuid: ["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF", "1234"],
};

/** Generates values from a schema, each part of which is malformed with a given probability. */
export class InputGenerator {
  /** How many malformed parts have been generated so far. */
  mutationCount = 0;
  readonly #randomInteger: RandomInteger;
  #knownValues: KnownValues = {};
  #mutationPercent = 0;
  #uuidCount = 0;

  constructor(seed: number) {
    this.#randomInteger = createRandomInteger(seed);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.#randomInteger(0, items.length - 1)];
  }

  generateInput(schema: JsonSchema, knownValues: KnownValues, mutationPercent: number) {
    this.#knownValues = knownValues;
    this.#mutationPercent = mutationPercent;
    return this.#generateValue(schema, "");
  }

  #generateValue(schema: JsonSchema, name: string): unknown {
    if (this.#randomInteger(1, 100) > this.#mutationPercent)
      return this.#generateValid(schema, name);
    this.mutationCount++;
    const isWrongType = this.#randomInteger(1, 4) === 1;
    return this.pickItem(isWrongType ? WRONG_TYPES : this.#listEdgeValues(schema, name));
  }

  #listEdgeValues(schema: JsonSchema, name: string): unknown[] {
    const { type, format, anyOf, maximum = 0, maxLength = 0 } = schema;
    if (anyOf) return this.#listEdgeValues(anyOf[0], name);
    if (format in EDGE_VALUES_BY_FORMAT) return EDGE_VALUES_BY_FORMAT[format];
    if (type === "integer") return [...EDGE_NUMBERS, maximum - 1, maximum, maximum + 1];
    if (type === "string")
      return [...EDGE_STRINGS, "é".repeat(maxLength), "é".repeat(maxLength + 1)];
    if (type !== "array") return WRONG_TYPES;
    const item = this.#generateValid(schema.items, name);
    return [[], [item, item], [[item]]];
  }

  #generateValid(schema: JsonSchema, name: string): unknown {
    if (schema.anyOf) return this.#generateValid(this.pickItem(schema.anyOf), name);
    if (schema.type === "null") return null;
    if (name in this.#knownValues) return this.pickItem(this.#knownValues[name]);
    if (schema.type === "array") {
      return Array.from({ length: this.pickItem([1, 1, 2]) }, () =>
        this.#generateValue(schema.items, name),
      );
    }
    if (schema.type === "object") return this.#generateObject(schema);
    if (schema.enum) return this.pickItem(schema.enum);
    if (schema.type === "boolean") return this.pickItem([true, false]);
    if (schema.type === "integer") return this.#randomInteger(1, 20);
    if (schema.format === "uuid")
      return `00000000-0000-4000-8000-${String(++this.#uuidCount).padStart(12, "0")}`;
    return `text${this.#randomInteger(1, 99)}`;
  }

  #generateObject({ properties = {}, required = [] }: JsonSchema) {
    const entries = Object.entries(properties)
      .filter(([name]) => required.includes(name) || this.pickItem([true, false]))
      .map(([name, property]) => [name, this.#generateValue(property, name)]);
    return Object.fromEntries(entries);
  }
}
