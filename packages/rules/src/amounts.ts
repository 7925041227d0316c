import { asTyped } from './text'

export interface Currency {
  currency: string
  currency_decimals: number
}

export type AmountProblem = 'not_a_number' | 'no_decimals' | 'unclear_separators' | 'other_currency'

export type ParsedAmount = { value: number } | { problem: AmountProblem }

const SYMBOLS: Partial<Record<string, string>> = { IDR: 'Rp' }

const MARKS = {
  en: { thousands: ',', decimal: '.' },
  id: { thousands: '.', decimal: ',' },
}

export type Language = keyof typeof MARKS

/** The currencies that a sign or a word can stand for, besides their own codes. */
const CURRENCIES_BY_SIGN: Partial<Record<string, string[]>> = {
  RP: ['IDR'],
  RUPIAH: ['IDR'],
  RM: ['MYR'],
  $: ['USD', 'AUD', 'BND', 'CAD', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '฿': ['THB'],
  '₱': ['PHP'],
  '₫': ['VND'],
  '₹': ['INR'],
}

/** A number between what is written in front of it, a closing `,-` as on Indonesian receipts, and what is behind it. */
const LABELLED = /^([a-z$€£¥฿₱₫₹]+\.?)? ?(\d(?:[\d.,' ]*\d)?)(?:[.,]-+)? ?([a-z$€£¥฿₱₫₹]+)?$/i
/** `350.000,00` is how rupiah are written on paper. After thousands marks, the zeros cannot be a mistyped group. */
const ZERO_CENTS = /(\.\d{3}),00$|(,\d{3})\.00$/
const GROUPED = /^(?:\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*)$/

/** What is wrong with a word or a sign beside a number. An unknown one may be a multiplier, such as `rb` or `mio`. */
const labelProblem = (label: string, currency: string | undefined): AmountProblem | undefined => {
  const name = label.toUpperCase().replace('.', '')
  if (!currency) {
    return name === 'KM' ? undefined : 'not_a_number'
  }
  if (name === currency || CURRENCIES_BY_SIGN[name]?.includes(currency)) {
    return undefined
  }
  const isCurrency = name in CURRENCIES_BY_SIGN || /^[A-Z]{3}$|\$/.test(label)
  return isCurrency ? 'other_currency' : 'not_a_number'
}

/**
 * Reads a number as people type it: with `money`, a price in that currency, into minor units; without, a count or
 * an odometer. A mark before exactly three digits groups thousands. Anything that could mean two amounts is a
 * problem, never a guess.
 */
export const parseAmount = (typed: string, money?: Currency): ParsedAmount => {
  const decimals = money?.currency_decimals ?? 0
  const tidy = asTyped(typed).replace(/\s+/g, ' ').replaceAll('’', '\'')
  const [, before, number, after] = LABELLED.exec(tidy) ?? []
  if (!number) {
    return { problem: 'not_a_number' }
  }
  const problem = [before, after].map((label) => label && labelProblem(label, money?.currency)).find(Boolean)
  if (problem) {
    return { problem }
  }
  const text = number.replace(ZERO_CENTS, '$1$2')
  const [, whole = text, mark = '', fraction = ''] = /^(.+)([.,])(\d{1,2})$/.exec(text) ?? []
  if (fraction && decimals === 0) {
    return { problem: 'no_decimals' }
  }
  if (!GROUPED.test(whole) || fraction.length > decimals || (mark && whole.includes(mark))) {
    return { problem: 'unclear_separators' }
  }
  const value = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'))
  return Number.isSafeInteger(value) ? { value } : { problem: 'not_a_number' }
}

/** Whether an amount is under a hundredth of a usual one, as when `150` is typed for 150,000. Zero is not. */
export const looksLikeShorthand = (amount: number, usual: number): boolean => amount > 0 && amount * 100 < usual

/** Written without `Intl`, whose engines disagree on how many decimals a currency has. */
export const formatAmount = (minorUnits: number, decimals: number, language: Language): string => {
  const { thousands, decimal } = MARKS[language]
  const digits = String(Math.abs(Math.round(minorUnits))).padStart(decimals + 1, '0')
  const whole = digits.slice(0, digits.length - decimals).replace(/\B(?=(\d{3})+$)/g, thousands)
  return `${Math.round(minorUnits) < 0 ? '-' : ''}${whole}${decimals ? decimal + digits.slice(-decimals) : ''}`
}

export const currencySymbol = (currency: string): string => SYMBOLS[currency] ?? currency

export const formatMoney = (minorUnits: number, money: Currency, language: Language): string =>
  `${currencySymbol(money.currency)}\u00a0${formatAmount(minorUnits, money.currency_decimals, language)}`
