import { plateKey } from './plates'
import { asTyped } from './text'

export interface PlateList {
  plates: string[]
  /** Headings and other columns, to show beside the plates. Bare punctuation is not among them. */
  leftOut: string[]
  /** The first line that could be read in two ways, counted from 1. None of its text is in `plates`. */
  unclear?: { line: number, text: string }
}

type Row = Pick<PlateList, 'plates' | 'leftOut'>

const BETWEEN_CELLS = /[\t,;|]| [/&] /
const ROW_NUMBER = /^\d{1,3}[.)]?$/
/** `1.`, `2)` or a bullet, in front of a word. */
const LIST_MARK = /^(?:\d{1,3}[.)] ?(?=\p{L})|\d{1,3}[.)] |[-*•·] )/u
const LONG_WORD = /(?:^|[^\p{L}\d])\p{L}{5,}(?![\p{L}\d])/u
const HEADING = /^(?:NO|NOMOR|NOPOL|POL|POLISI|PLAT|PELAT|PLATE|PLATES|NUMBER|LICEN[CS]E|REGISTRATION)+$/
/** Region, number and series. Only this form is known well enough to be found where spaces are all that divide it. */
const INDONESIAN_PLATE = /\b[a-z]{1,2} \d{1,4} [a-z]{1,3}\b/gi

const hasDigit = (cell: string): boolean => /\d/.test(cell)

const hasLetter = (cell: string): boolean => /\p{L}/u.test(cell)

/** Letters with digits, but not a title or a model's name, such as `Armada 2027`, nor an amount. */
const looksLikePlate = (cell: string): boolean =>
  hasDigit(cell) && hasLetter(cell) && !LONG_WORD.test(cell) && !/\d[.,]000/.test(cell)

/** The plates of a text that is nothing but Indonesian plates. A one-line field turns line ends into spaces. */
const indonesianPlates = (text: string): string[] | undefined => {
  const plates = text.match(INDONESIAN_PLATE)
  return plates?.join(' ') === text ? plates : undefined
}

const tidy = (cell: string): string =>
  asTyped(cell).replace(/\s+/g, ' ').replace(/^=?"(.*)"$/, '$1').trim().replace(LIST_MARK, '')

const cellsOf = (line: string): string[] => {
  const cells = line.split(BETWEEN_CELLS).map(tidy).filter(plateKey)
  const isNumbered = ROW_NUMBER.test(cells[0] ?? '') && cells.slice(1).some((cell) => !ROW_NUMBER.test(cell))
  return isNumbered ? cells.slice(1) : cells
}

/** Gives nothing for a row in which the plates cannot be told from the rest. */
const readRow = (cells: string[]): Row | undefined => {
  const spaced = indonesianPlates(cells.join(' '))
  if (spaced) {
    return { plates: spaced, leftOut: [] }
  }
  const likely = cells.filter(looksLikePlate)
  const numbers = cells.filter((cell) => !hasLetter(cell) && !ROW_NUMBER.test(cell))
  const plates = likely.length > 0 ? likely : numbers
  const leftOut = cells.filter((cell) => !plates.includes(cell))
  const isClear = plates.length === 0 || leftOut.length === 0 || likely.length === 1
  return isClear ? { plates, leftOut } : undefined
}

/** Lines that start `1 `, `2 `, `3 ` lose those numbers, as a table copied from a document has them. */
const withoutCount = (lines: string[]): string[] => {
  const numbers = lines.map((line) => /^\s*(\d{1,3}) +(?=\S)/.exec(line))
  const count = numbers.flatMap((match) => (match ? [Number(match[1])] : []))
  const isCounted = count.length > 1 && count.every((number, index) => number === index + 1)
  return isCounted ? lines.map((line, index) => line.slice(numbers[index]?.[0].length)) : lines
}

/** Finds the plates in what was typed or pasted: a few with commas, a numbered list, or rows from a sheet. */
export const readPlateList = (text: string): PlateList => {
  const lines = withoutCount(text.split(/\r\n|[\n\r\u2028]/))
  const rows = lines.map(cellsOf).map(readRow)
  const plates = rows.flatMap((row) => row?.plates ?? [])
  const leftOut = rows.flatMap((row) => row?.leftOut ?? [])
  const unclearAt = rows.indexOf(undefined)
  if (unclearAt >= 0) {
    return { plates, leftOut, unclear: { line: unclearAt + 1, text: tidy(lines[unclearAt] ?? '') } }
  }
  // One word alone is meant as a plate, though it has no digit.
  const isLoneWord = plates.length === 0 && leftOut.length === 1 && !HEADING.test(plateKey(text))
  return isLoneWord ? { plates: leftOut, leftOut: [] } : { plates, leftOut }
}
