import { type Day, laterDay } from '../days'
import { areTight } from '../holds'
import { lastDayAtRisk } from '../risk'
import { type Board, lengthOf, type Rental, type Schedule } from './board'
import { COST, neighboursOn, pairCost, unitCost } from './costs'

export const NEVER: Day = ''
const FOREVER: Day = '9999-12-31'

/** A unit, as a sweep fills it. */
export interface Row {
  schedule: Schedule
  /** In order of time. */
  rentals: Rental[]
  /** Up to this day the unit is restricted: it may refuse a rental that any other idle unit would take. */
  restrictedUntil: Day
}

/** The rentals that a sweep has placed so far. */
export interface Layout {
  board: Board
  /** No placement may cost this much. */
  ceiling: number
  /** In the order of the board's schedules. */
  rows: Row[]
  /** Those that have left the unit that they have now, and the wanted one. */
  moved: Map<Rental, Schedule>
}

/** Units differ in their past, so a wanted rental that has begun chooses first, and may try each of them. */
export const choosesFirst = ({ wanted, clock }: Board): boolean => wanted.start <= clock.now

/** The last day on which a block, an overdue renter, the want or a direct booking's past sets a unit apart. */
const lastRestrictedDay = (board: Board, schedule: Schedule, hasDirectBegun: boolean): Day => {
  const { want, wanted, clock } = board
  const { unit, blocks, overdueId, ended } = schedule
  const isSingledOut = unit.id === want.unitId || (want.leavesUnit && schedule === wanted.home)
  return [
    ...blocks.map((block) => block.to ?? FOREVER),
    overdueId === null ? NEVER : lastDayAtRisk(clock),
    unit.addedOn > clock.today ? unit.addedOn : NEVER,
    isSingledOut && !choosesFirst(board) ? wanted.from : NEVER,
    hasDirectBegun && ended.length > 0 ? clock.today : NEVER,
  ].reduce(laterDay)
}

export const emptyLayout = (board: Board, ceiling: number): Layout => {
  const hasDirectBegun = board.schedules.some(({ movable: [first] }) =>
    first?.hold?.isDirect && first.start < board.clock.now)
  const rows = board.schedules.map((schedule): Row =>
    ({ schedule, rentals: [], restrictedUntil: lastRestrictedDay(board, schedule, hasDirectBegun) }))
  return { board, ceiling, rows, moved: new Map() }
}

/** The rentals at the end of a row that are tight with one that starts no earlier, latest first. */
export const tightAtEnd = ({ board }: Layout, { rentals }: Row, rental: Rental): Rental[] => {
  const tight: Rental[] = []
  for (let index = rentals.length - 1; index >= 0; index -= 1) {
    const other = rentals[index]
    if (!other || !areTight(other, rental, board.turnaroundMinutes)) {
      break
    }
    tight.push(other)
  }
  return tight
}

/** The cost of adding a rental to a row. */
export const costOn = (layout: Layout, row: Row, rental: Rental): number => {
  const { board, ceiling } = layout
  const pairs = tightAtEnd(layout, row, rental).reduce((sum, other) => sum + pairCost(board, other, rental), 0)
  return pairs < ceiling ? pairs + unitCost(board, rental, row.schedule) : COST.refused
}

/** Where no pair may become tight, a pair that is so already saves room by staying together. */
const keepsPairs = ({ board, ceiling }: Layout): boolean =>
  board.turnaroundMinutes !== null || ceiling <= COST.tightPair

/** The rental's own row, if it can stay there at no cost and no neighbour that it should follow has left. */
export const ownRow = (layout: Layout, rental: Rental): Row | undefined => {
  const { board, rows, moved } = layout
  const { wanted } = board
  const row = rental.home && rental !== wanted ? rows[rental.home.index] : undefined
  if (!row || costOn(layout, row, rental) > 0) {
    return undefined
  }
  const hasNeighbourLeft = keepsPairs(layout) && moved.size > 0 && (
    (wanted.home === rental.home && areTight(wanted, rental, board.turnaroundMinutes))
    || neighboursOn(board, rental, row.schedule).some((other) => moved.has(other)))
  return hasNeighbourLeft ? undefined : row
}

/** What a row that can take a rental has to offer. */
interface Offer {
  row: Row
  cost: number
  /** It would follow a neighbour that it is tight with already. */
  follows: boolean
  isHome: boolean
  /** The start of the first rental that it would push out. */
  clearUntil: number
  pushedMs: number
}

const offerOf = (layout: Layout, row: Row, rental: Rental, cost: number): Offer => {
  const { board, ceiling, moved } = layout
  const pushed = neighboursOn(board, rental, row.schedule)
    .filter((other) => other !== rental && !moved.has(other) && pairCost(board, other, rental) >= ceiling)
  return {
    row,
    cost,
    follows: keepsPairs(layout) && tightAtEnd(layout, row, rental).length > 0,
    isHome: row.schedule === rental.home,
    clearUntil: pushed[0]?.start ?? Number.MAX_SAFE_INTEGER,
    pushedMs: lengthOf(pushed),
  }
}

/** Counting the rentals pushed out, not their time, would pass the trouble round every unit that turns over at once. */
const byLeastTrouble = (a: Offer, b: Offer): number =>
  a.cost - b.cost
  || Number(b.follows) - Number(a.follows)
  || Number(b.isHome) - Number(a.isHome)
  || b.clearUntil - a.clearUntil
  || a.pushedMs - b.pushedMs

/** The rows worth trying for a rental, best first. Of the idle ones that are not restricted, one stands for all. */
export const rowsFor = (layout: Layout, rental: Rental): Row[] => {
  const offers: Offer[] = []
  for (const row of layout.rows) {
    const cost = costOn(layout, row, rental)
    if (cost < layout.ceiling) {
      offers.push(offerOf(layout, row, rental, cost))
    }
  }
  offers.sort(byLeastTrouble)
  const triesEach = rental === layout.board.wanted && choosesFirst(layout.board)
  const isRestricted = ({ row }: Offer): boolean => triesEach || rental.from <= row.restrictedUntil
  const standIn = offers.find((offer) => !isRestricted(offer))
  return offers.filter((offer) => offer === standIn || offer.follows || isRestricted(offer)).map(({ row }) => row)
}

/**
 * Whether a rental that no row can take proves that nothing will work: it and those in its way need a unit each, and
 * are more than the units that could take any of them.
 */
export const isOverfull = (layout: Layout, rental: Rental): boolean => {
  const { board, ceiling, rows } = layout
  const rivals = [rental]
  for (const row of rows) {
    const last = row.rentals.at(-1)
    if (last && rivals.every((rival) => pairCost(board, last, rival) >= ceiling)) {
      rivals.push(last)
    }
  }
  const usable = rows.filter(({ schedule }) => rivals.some((rival) => unitCost(board, rival, schedule) < ceiling))
  return rivals.length > usable.length
}
