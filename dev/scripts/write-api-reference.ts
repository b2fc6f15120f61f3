import { writeFile } from "node:fs/promises";
import { STATUS_BY_ERROR_CODE, groupBy } from "@fournil/domain";
import { format } from "prettier";
import { buildApp } from "../../server/src/app";
import { connectDatabase } from "../../server/src/db/connection";
import { migrateDatabase } from "../../server/src/db/migrate";
import { createScratchDatabase } from "../support/databases";

const OUTPUT_PATH = "docs/api-reference.md";

type ObjectSchema = { properties?: Record<string, unknown>; required?: string[] };
type Payload = { content?: Record<string, { schema?: ObjectSchema }> };
type Operation = {
  summary: string;
  description: string;
  parameters?: { name: string; in: string; required?: boolean }[];
  requestBody?: Payload;
  responses: Record<string, Payload>;
};
type OpenApiDocument = { paths: Record<string, Record<string, Operation>> };

async function fetchOpenApiDocument(): Promise<OpenApiDocument> {
  const scratch = await createScratchDatabase();
  const database = connectDatabase(scratch.url);
  await migrateDatabase(database);
  const app = await buildApp({ database, systemClock: () => Date.now() });
  const response = await app.inject("/openapi.json");
  await app.close();
  await database.$client.end();
  await scratch.drop();
  return response.json();
}

function formatField(name: string, isRequired = false): string {
  return `\`${name}${isRequired ? "" : "?"}\``;
}

function listPayloadFields(payload: Payload | undefined): string[] {
  const { properties = {}, required = [] } = payload?.content?.["application/json"]?.schema ?? {};
  return Object.keys(properties).map((name) => formatField(name, required.includes(name)));
}

function formatOperation(path: string, method: string, operation: Operation): string {
  const queryParameters =
    operation.parameters?.filter((parameter) => parameter.in === "query") ?? [];
  const fieldLists = Object.entries({
    Query: queryParameters.map(({ name, required }) => formatField(name, required)),
    Body: listPayloadFields(operation.requestBody),
    Response: listPayloadFields(operation.responses["200"]),
  }).filter(([, fields]) => fields.length > 0);
  const items = [
    operation.description,
    ...fieldLists.map(([label, fields]) => `${label}: ${fields.join(", ")}`),
  ];
  return `### \`${method.toUpperCase()} ${path}\`\n\n${operation.summary}.\n\n- ${items.join("\n- ")}`;
}

function formatErrorTable(): string {
  const rows = [...groupBy(Object.entries(STATUS_BY_ERROR_CODE), ([, status]) => status)].map(
    ([status, entries]) =>
      `| ${status} | ${entries.map(([code]) => formatField(code, true)).join(", ")} |`,
  );
  return ["| Status | Codes |", "|---|---|", ...rows].join("\n");
}

async function writeApiReference(): Promise<void> {
  const { paths } = await fetchOpenApiDocument();
  const sections = [
    "# API reference",
    "`npm run docs:api` writes this page from the server's `/openapi.json`, which also has every field's type. A `?` marks an optional field. [The API](api.md) has the conventions.",
    "## Error codes",
    formatErrorTable(),
    "## Routes",
    ...Object.entries(paths).flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) =>
        formatOperation(path, method, operation),
      ),
    ),
  ];
  await writeFile(OUTPUT_PATH, await format(sections.join("\n\n"), { parser: "markdown" }));
}

void writeApiReference();
