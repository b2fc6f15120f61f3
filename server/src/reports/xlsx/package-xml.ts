import {
  CELL_FORMATS,
  escapeXml,
  SPREADSHEET_NAMESPACE,
  XML_DECLARATION,
  type CellFormat,
} from "./worksheet-xml";

const PACKAGE_NAMESPACE = "http://schemas.openxmlformats.org/package/2006";
const RELATIONSHIP_NAMESPACE =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";
/** Lower ids are reserved for built-in number formats. */
const FIRST_CUSTOM_FORMAT_ID = 164;

export const XLSX_CONTENT_TYPE = `${CONTENT_TYPE_PREFIX}.sheet`;

type Relationship = { type: string; target: string };

/** Relative to the archive's xl/ directory. */
export function getWorksheetPath(sheetIndex: number): string {
  return `worksheets/sheet${sheetIndex + 1}.xml`;
}

function renderStyles(moneyDecimals: number): string {
  const formatCodes: Record<CellFormat, string> = {
    general: "General",
    text: "@",
    integer: "#,##0",
    money: moneyDecimals > 0 ? `#,##0.${"0".repeat(moneyDecimals)}` : "#,##0",
    percent: "0.0%",
    date: "dd/mm/yyyy",
    time: "hh:mm",
    dateTime: "dd/mm/yyyy hh:mm",
  };
  const numberFormats = CELL_FORMATS.map(
    (format, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${formatCodes[format]}"/>`,
  );
  const cellStyles = CELL_FORMATS.map(
    (_format, index) =>
      `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" fontId="0" xfId="0" applyNumberFormat="1"/>`,
  );
  return `${XML_DECLARATION}<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
    <numFmts>${numberFormats.join("")}</numFmts>
    <fonts>
      <font><sz val="11"/><name val="Calibri"/></font>
      <font><b/><sz val="11"/><name val="Calibri"/></font>
    </fonts>
    <fills>
      <fill><patternFill patternType="none"/></fill>
      <fill><patternFill patternType="gray125"/></fill>
    </fills>
    <borders><border/></borders>
    <cellStyleXfs><xf numFmtId="0" fontId="0"/></cellStyleXfs>
    <cellXfs>
      ${cellStyles.join("")}
      <xf numFmtId="0" fontId="1" xfId="0" applyFont="1" applyAlignment="1">
        <alignment horizontal="center" vertical="center" wrapText="1"/>
      </xf>
    </cellXfs>
    <cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
  </styleSheet>`;
}

function renderRelationships(relationships: Relationship[]): string {
  const elements = relationships.map(
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
    ${elements.join("")}
  </Relationships>`;
}

function renderContentTypes(parts: Relationship[]): string {
  const overrides = parts.map(
    ({ type, target }) =>
      `<Override PartName="/xl/${target}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `${XML_DECLARATION}<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Default Extension="xml" ContentType="application/xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
    ${overrides.join("")}
  </Types>`;
}

function renderWorkbook(sheetNames: string[]): string {
  const sheets = sheetNames.map(
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  return `${XML_DECLARATION}<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
    <bookViews><workbookView/></bookViews>
    <sheets>${sheets.join("")}</sheets>
  </workbook>`;
}

/** Every file of the archive except the worksheets, by path. */
export function renderPackageFiles(
  sheetNames: string[],
  moneyDecimals: number,
): Record<string, string> {
  const parts = [
    ...sheetNames.map((_name, index) => ({ type: "worksheet", target: getWorksheetPath(index) })),
    { type: "styles", target: "styles.xml" },
  ];
  return {
    "[Content_Types].xml": renderContentTypes(parts),
    "_rels/.rels": renderRelationships([{ type: "officeDocument", target: "xl/workbook.xml" }]),
    "xl/workbook.xml": renderWorkbook(sheetNames),
    "xl/_rels/workbook.xml.rels": renderRelationships(parts),
    "xl/styles.xml": renderStyles(moneyDecimals),
  };
}
