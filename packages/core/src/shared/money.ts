import bigInt, { type BigInteger } from 'big-integer';
import { LANGUAGE_TABLE, type Language } from '../locales/languages';

/*
 * An amount travels as a decimal string with a point, and is stored in minor units: hundredths, in every currency.
 * Quantities and unit prices may have a third decimal.
 */

const PLAIN = /^(\d*)(?:[.,](\d{0,3})0*)?$/;
/** Thousands set apart by spaces, or by a mark that cannot be the decimal one: the other follows, or it repeats. */
const GROUPED = [
  /^\d{1,3}(\s)\d{3}(?:\s\d{3})*(?:[.,]\d*)?$/,
  /^\d{1,3}([.,])\d{3}(?:\1\d{3})*(?:\1\d{3}|(?!\1)[.,]\d+)$/,
];

/**
 * A number as people type it, with at least `decimals` decimals. A lone comma or point is the decimal mark.
 * Null for anything else, which includes a sign and a fourth decimal other than zero.
 */
export function readDecimal(typed: string, decimals = 0): string | null {
  const text = typed.trim().replace(/\s/g, ' ');
  const mark = GROUPED.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  const [, whole = '', fraction = ''] = PLAIN.exec(mark ? text.split(mark).join('') : text) ?? [];
  if (!whole && !fraction) return null;
  const kept = fraction.replace(/0+$/, '').padEnd(decimals, '0');
  return `${whole.replace(/^0+/, '') || '0'}${kept && `.${kept}`}`;
}

const TWO_WAYS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Whether the lone mark of a figure such as `1,500` may set thousands apart as well as decimals. */
export const readsTwoWays = (typed: string) => TWO_WAYS.test(typed.trim());

/** A figure that can be read only with its mark as the decimal one: `1.125` becomes `1.1250`. */
export const asDecimal = (figure: string) => (readsTwoWays(figure) ? `${figure.trim()}0` : figure);

function thousandths(decimal: string): BigInteger {
  const [whole, fraction = ''] = decimal.split('.');
  return bigInt(`${whole}${fraction.padEnd(3, '0')}`);
}

/** `33550` is "335.50". */
export function fromMinor(minor: number | BigInteger): string {
  const digits = minor.toString().padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export const toMinor = (amount: string): number => thousandths(amount).divide(10).toJSNumber();

/** Quantity times price, rounded half up to two decimals. */
export const multiplyMoney = (quantity: string, price: string): string =>
  fromMinor(thousandths(quantity).multiply(thousandths(price)).add(5000).divide(10_000));

export const sumMoney = (amounts: readonly string[]): string =>
  fromMinor(amounts.reduce((sum, amount) => sum.add(thousandths(amount)), bigInt.zero).divide(10));

const formatters = new Map<string, Intl.NumberFormat>();

/** A double holds 15 digits exactly, which is more than an invoice may have. */
function format(decimal: string, language: Language, currency?: string) {
  const key = `${language} ${currency}`;
  const money = {
    ...(currency && ({ style: 'currency', currency } as const)),
    minimumFractionDigits: currency === undefined ? 0 : 2,
  };
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(LANGUAGE_TABLE[language].locale, { ...money, maximumFractionDigits: 3 });
  formatters.set(key, formatter);
  return formatter.format(Number(decimal));
}

/** Two decimals in every currency, and the third of a unit price that has one. */
export const formatMoney = (amount: string, currency: string, language: Language) => format(amount, language, currency);

/** An amount with no currency, for a column whose heading names it. */
export const formatAmount = (amount: string, language: Language) => format(amount, language, '');

export const formatQuantity = (quantity: string, language: Language) => format(quantity, language);
