import { rangesMeet } from '../days'
import { isNoShow } from '../lifecycle'
import { firstPassing } from '../sorted'
import { heldStay, type Stay, type Stock } from '../stock'
import { type Candidate, unitServes } from '../units'
import type { Clock, Span } from '../zones'

/** A booking that a plan may place: an `accepted` one that has not ended, or the request, which has no home. */
export interface Piece extends Candidate {
  home: Lane | null
}

/** One unit's time ahead. */
export interface Lane {
  unitId: string
  /** In order of time; they never overlap. */
  pieces: Piece[]
  /** The end of the last booking that cannot move, which is one that is out or a no-show. */
  readyAt: number
  /** The booking that the unit is out on. */
  out: Piece | null
  serves: (stay: Stay) => boolean
}

/** The new lane of the request and of each booking that moves. */
export type Placements = Map<Piece, Lane>

export const byStart = (a: Span, b: Span): number => a.start - b.start

export const lengthOf = ({ start, end }: Span): number => end - start

export const pieceOf = (id: string, { start, end, from, to }: Stay, home: Lane | null): Piece => ({ id, start, end, from, to, home })

export const lanesOf = (stock: Stock, clock: Clock): Lane[] => {
  const lanes = new Map(stock.units.map((unit): [string, Lane] => {
    const own = { ...stock, blocks: stock.blocks.filter((block) => block.unitId === unit.id) }
    const serves = (stay: Stay): boolean => unitServes(own, unit, stay, clock)
    return [unit.id, { unitId: unit.id, pieces: [], readyAt: -Infinity, out: null, serves }]
  }))
  for (const hold of stock.holds) {
    const lane = lanes.get(hold.unitId)
    if (!lane) {
      continue
    }
    const piece = pieceOf(hold.id, heldStay(hold, clock), lane)
    if (hold.state === 'picked_up') {
      lane.out = piece
    }
    if (hold.state === 'picked_up' || isNoShow(hold.state, hold.end, clock.now)) {
      lane.readyAt = Math.max(lane.readyAt, piece.end)
    } else {
      lane.pieces.push(piece)
    }
  }
  lanes.forEach((lane) => lane.pieces.sort(byStart))
  return [...lanes.values()]
}

/** Whether the lane could take the piece once the accepted bookings in its way had moved. */
export const admits = (lane: Lane, piece: Piece): boolean => lane.readyAt <= piece.start && lane.serves(piece)

/** What putting a piece on a lane would do to the bookings that are there now. */
export interface Landing {
  lane: Lane
  inTheWay: Piece[]
  /** Of the bookings just before and just after, how many share a day with the piece. */
  turnarounds: number
}

export const landingOn = (lane: Lane, piece: Piece): Landing => {
  const first = firstPassing(lane.pieces, (other) => other.end > piece.start)
  let after = first
  while ((lane.pieces[after]?.start ?? Infinity) < piece.end) {
    after += 1
  }
  const sharesDay = (other?: Piece | null): number => (other && rangesMeet(other, piece) ? 1 : 0)
  return {
    lane,
    inTheWay: lane.pieces.slice(first, after),
    turnarounds: sharesDay(first > 0 ? lane.pieces[first - 1] : lane.out) + sharesDay(lane.pieces[after]),
  }
}

/** Counts the bookings that would start on the day their unit comes back from one that they do not share it with now. */
export const newTurnarounds = (placements: Placements): number => {
  const rows = new Map<Lane, Piece[]>()
  for (const [piece, lane] of placements) {
    const row = rows.get(lane) ?? lane.pieces.filter((other) => !placements.has(other))
    row.push(piece)
    rows.set(lane, row)
  }
  let count = 0
  for (const [lane, row] of rows) {
    let previous = lane.out
    for (const piece of row.sort(byStart)) {
      count += previous && previous.home !== piece.home && rangesMeet(previous, piece) ? 1 : 0
      previous = piece
    }
  }
  return count
}
