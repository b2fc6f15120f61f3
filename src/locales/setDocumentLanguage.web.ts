/** Screen readers select their voice from the `lang` attribute. */
export function setDocumentLanguage(language: string): void {
  document.documentElement.lang = language;
}
