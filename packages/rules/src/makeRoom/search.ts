import { spansOverlap } from '../zones'
import { admits, type Landing, landingOn, type Lane, lengthOf, newTurnarounds, type Piece, type Placements } from './lanes'

/** A step is about one look at one unit or booking. Counting steps, not time, keeps the plan the same on every machine. */
const MAX_STEPS = 30_000
const WIDENING = 4

/** A plan in the making: `piece` has just landed, after those of the drafts before it. */
interface Draft {
  before: Draft | null
  piece: Piece
  landing: Landing
  /** The length of the bookings that have lost their unit and have no new one yet; 0 in a finished plan. */
  waitingMs: number
  /** An estimate, for ranking. */
  turnarounds: number
}

const byPromise = (a: Draft, b: Draft): number => a.waitingMs - b.waitingMs || a.turnarounds - b.turnarounds

const historyOf = (last: Draft | null): Draft[] => {
  const history: Draft[] = []
  for (let draft = last; draft; draft = draft.before) {
    history.push(draft)
  }
  return history
}

/**
 * Looks for a plan with fewer moves than `known`, or as many and fewer new turnarounds. It lands the request,
 * then each booking that this pushes out, and so on, keeping only the most promising drafts at each depth.
 * It starts again with a wider beam until the steps run out, or until no draft was dropped, which proves the
 * result the best there is.
 */
export const searchBetter = (lanes: Lane[], request: Piece, known: Placements | null): Placements | null => {
  let best = known
  let bestTurnarounds = known ? newTurnarounds(known) : Infinity
  let steps = 0
  const landingsByPiece = new Map<Piece, Landing[]>()

  const landingsOf = (piece: Piece): Landing[] => {
    let landings = landingsByPiece.get(piece)
    if (!landings) {
      landings = lanes.filter((lane) => lane !== piece.home && admits(lane, piece)).map((lane) => landingOn(lane, piece))
      landingsByPiece.set(piece, landings)
      steps += 2 * lanes.length
    }
    return landings
  }

  /** Each way to land the earliest waiting booking that could still beat the best plan. */
  const extend = (before: Draft | null): Draft[] => {
    const history = historyOf(before)
    const pushedOut = new Set([request])
    history.forEach((draft) => draft.landing.inTheWay.forEach((other) => pushedOut.add(other)))
    const waiting = new Set(pushedOut)
    history.forEach((draft) => waiting.delete(draft.piece))
    const piece = [...waiting].reduce((a, b) => (b.start < a.start ? b : a))
    const taken = new Set(history.filter((draft) => spansOverlap(draft.piece, piece)).map((draft) => draft.landing.lane))
    const spare = (best?.size ?? Infinity) - pushedOut.size - (bestTurnarounds === 0 ? 1 : 0)
    const drafts: Draft[] = []
    for (const landing of landingsOf(piece)) {
      let pushed = 0
      let waitingMs = (before?.waitingMs ?? lengthOf(request)) - lengthOf(piece)
      for (const other of landing.inTheWay) {
        if (!pushedOut.has(other)) {
          pushed += 1
          waitingMs += lengthOf(other)
        }
      }
      if (pushed <= spare && !taken.has(landing.lane)) {
        const turnarounds = (before?.turnarounds ?? 0) + landing.turnarounds
        drafts.push({ before, piece, landing, waitingMs, turnarounds })
      }
      steps += 1 + landing.inTheWay.length / 4
    }
    steps += 2 * pushedOut.size
    return drafts
  }

  const consider = (finished: Draft): void => {
    const placements: Placements = new Map(historyOf(finished).map(({ piece, landing }) => [piece, landing.lane]))
    const turnarounds = newTurnarounds(placements)
    placements.forEach((lane) => (steps += lane.pieces.length))
    if (!best || placements.size < best.size || (placements.size === best.size && turnarounds < bestTurnarounds)) {
      best = placements
      bestTurnarounds = turnarounds
    }
  }

  /** True when a wider beam would find nothing more. */
  const searchAt = (width: number): boolean => {
    let exhaustive = true
    let drafts = extend(null)
    while (drafts.length > 0) {
      exhaustive &&= drafts.length <= width
      const beam = drafts.sort(byPromise).slice(0, width)
      const finished = beam.filter((draft) => draft.waitingMs === 0)
      if (finished.length > 0) {
        finished.forEach(consider)
        break
      }
      drafts = beam.flatMap((draft) => (steps < MAX_STEPS ? extend(draft) : []))
    }
    return exhaustive
  }

  let width = 1
  while (!searchAt(width) && steps < MAX_STEPS) {
    width *= WIDENING
  }
  return best
}
