import { asTyped, foldText } from './text'

/** One number has these last digits whether it is written with its country's code or with a leading 0. */
const TELLING_DIGITS = 8

const COUNTRY_CODE_LENGTHS = [1, 2, 3]

/** Fewer digits would match most numbers. */
const FEWEST_SOUGHT_DIGITS = 3

/** What a search compares of a name. A name with no letter or digit is kept whole, so that two of them differ. */
export const nameKey = (name: string): string => foldText(name) || name

/** The digits of a phone number, without the 0 or 00 that is dialled before it. */
export const phoneDigits = (phone: string): string => asTyped(phone).replace(/\D/g, '').replace(/^0+/, '')

/**
 * Two entries are one customer when these are equal: the same name and the same number, however they are written.
 * The name alone is not enough, since many people share one; nor is the number, which a family or an office shares.
 */
export const customerKey = ({ name, phone }: { name: string, phone?: string | null }): string =>
  `${phoneDigits(phone ?? '').slice(-TELLING_DIGITS)} ${nameKey(name)}`

/**
 * How to find a typed number among stored `phoneDigits`: it is `within` one, or, if it was typed with a country's code
 * that the stored one lacks, one `startsWith` the rest. Null for text that is not part of a number.
 */
export const soughtPhone = (typed: string): { within: string, startsWith: string[] } | null => {
  const digits = phoneDigits(typed)
  if (digits.length < FEWEST_SOUGHT_DIGITS || /\D/.test(foldText(typed))) {
    return null
  }
  const hasCountryCode = /^\(?(\+|00)/.test(asTyped(typed)) || digits.length > TELLING_DIGITS
  const rests = hasCountryCode ? COUNTRY_CODE_LENGTHS.map((length) => digits.slice(length)) : []
  return { within: digits, startsWith: rests.filter((rest) => rest.length >= FEWEST_SOUGHT_DIGITS) }
}
