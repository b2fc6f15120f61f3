import { expect, it } from "vitest";

import { html } from "@/services/print/html";
import { renderPage } from "@/services/print/renderPage";

it("escapes markup characters in an interpolated string", () => {
  expect(html`${`<>&"'`}`.markup).toBe("&#60;&#62;&#38;&#34;&#39;");
});

it("escapes the values of nested templates exactly once", () => {
  const items = ["A&B", "C"].map((name) => html`<b>${name}</b>`);
  expect(html`<p>${items}</p>`.markup).toBe("<p><b>A&#38;B</b><b>C</b></p>");
});

it("renders nothing for false, null and undefined", () => {
  expect(html`${false}${null}${undefined}`.markup).toBe("");
});

it("renders the number 0", () => {
  expect(html`${0}`.markup).toBe("0");
});

it("escapes every text option of a page", () => {
  const text = "<script>";
  const page = renderPage({
    format: "slip",
    language: "fr",
    businessName: text,
    title: text,
    subtitle: text,
    footer: text,
    body: html``,
  });
  expect(page.markup).not.toContain(text);
});
