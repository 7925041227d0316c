export interface Currency {
  currency: string
  currency_decimals: number
}

export type AmountProblem = 'not_a_number' | 'no_decimals' | 'unclear_separators'

export type ParsedAmount = { value: number } | { problem: AmountProblem }

const SYMBOLS: Partial<Record<string, string>> = { IDR: 'Rp' }

const MARKS = {
  en: { thousands: ',', decimal: '.' },
  id: { thousands: '.', decimal: ',' },
}

export type Language = keyof typeof MARKS

/** A currency sign or code in front; `km`, the rupiah or the Indonesian `,-` behind. Other endings may be multipliers. */
const DECORATION = /^(?:rp\.?|[a-z]{3}|[$€£¥])\s*|\s*(?:km|rp|idr|rupiah|[.,]-+)$/gi
/** `350.000,00` is how rupiah are written on paper. After thousands marks, the zeros cannot be a mistyped group. */
const ZERO_CENTS = /(\.\d{3}),00$|(,\d{3})\.00$/
const GROUPED = /^(?:\d+|[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*)$/

/**
 * Reads a price or an odometer as people type it, into minor units. A mark before exactly three digits
 * groups thousands. Anything that could mean two amounts is a problem, never a guess.
 */
export const parseAmount = (typed: string, decimals = 0): ParsedAmount => {
  const text = typed.normalize('NFKC').trim().replace(DECORATION, '').replace(ZERO_CENTS, '$1$2').replace(/\s+/g, ' ')
  if (!/^\d[\d.,' ]*$/.test(text)) {
    return { problem: 'not_a_number' }
  }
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

/** Written without `Intl`, whose engines disagree on how many decimals a currency has. */
export const formatAmount = (minorUnits: number, decimals: number, language: Language): string => {
  const { thousands, decimal } = MARKS[language]
  const digits = String(Math.abs(Math.round(minorUnits))).padStart(decimals + 1, '0')
  const whole = digits.slice(0, digits.length - decimals).replace(/\B(?=(\d{3})+$)/g, thousands)
  return `${Math.round(minorUnits) < 0 ? '-' : ''}${whole}${decimals ? decimal + digits.slice(-decimals) : ''}`
}

export const currencySymbol = (currency: string): string => SYMBOLS[currency] ?? currency

export const formatMoney = (minorUnits: number, { currency, currency_decimals }: Currency, language: Language): string =>
  `${currencySymbol(currency)}\u00a0${formatAmount(minorUnits, currency_decimals, language)}`
