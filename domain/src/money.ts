const CFA_CURRENCIES = ["XAF", "XOF"];

// Constructing an Intl formatter costs far more than using one.
const decimalsByCurrency = new Map<string, number>();
const formattersByKey = new Map<string, Intl.NumberFormat>();

export function isCfaCurrency(currency: string): boolean {
  return CFA_CURRENCIES.includes(currency);
}

export function getCurrencyDecimals(currency: string): number {
  let decimals = decimalsByCurrency.get(currency);
  if (decimals === undefined) {
    const formatter = new Intl.NumberFormat("en", { style: "currency", currency });
    decimals = formatter.resolvedOptions().maximumFractionDigits ?? 0;
    decimalsByCurrency.set(currency, decimals);
  }
  return decimals;
}

export function getCurrencyLabel(currency: string): string {
  return isCfaCurrency(currency) ? "FCFA" : currency;
}

/** Formats `amount`, in the smallest unit of `currency`, without the currency label. */
export function formatAmount(amount: number, currency: string, language: string): string {
  const decimals = getCurrencyDecimals(currency);
  const key = `${language}:${decimals}`;
  let formatter = formattersByKey.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(language, { minimumFractionDigits: decimals });
    formattersByKey.set(key, formatter);
  }
  // French groups digits with U+202F, which is too narrow to read in the app's typeface.
  return formatter.format(amount / 10 ** decimals).replace(/\u202f/g, "\u00a0");
}

export function formatMoney(amount: number, currency: string, language: string): string {
  return `${formatAmount(amount, currency, language)}\u00a0${getCurrencyLabel(currency)}`;
}
