/** Marks that take no room: soft hyphens, zero-width spaces and joiners, and the direction marks that chat apps add. */
const INVISIBLE = /[\u00ad\u061c\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** Hyphens, dashes and the minus sign, which word processors put in place of `-`. */
const DASHES = /[\u2010-\u2015\u2212]/g

/** Letters whose stroke or ligature Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ł: 'l', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ',
}

/** Whether a text shows nothing. */
export const isBlank = (text: string): boolean => text.replace(INVISIBLE, '').trim() === ''

/**
 * A pasted code, number or address as it would have been typed: no invisible marks, no wide or typographic forms,
 * and no spaces around it. Not for free text, where a joiner is part of an emoji or a word.
 */
export const asTyped = (text: string): string =>
  text.replace(INVISIBLE, '').normalize('NFKC').replace(DASHES, '-').trim()

/**
 * What a search compares: the letters and digits of a text, without case, accents, spacing or punctuation.
 * `Díli` gives `dili`, and `B 1234-XY` gives `b1234xy`. The vowel signs of scripts such as Thai stay.
 */
export const foldText = (text: string): string => text
  .normalize('NFKD')
  .toLowerCase()
  .replace(/[\u0300-\u036f]|[\ufe00-\ufe0f]|\u02bc|[^\p{L}\p{M}\p{N}]/gu, '')
  .replace(/[^a-z\d]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
