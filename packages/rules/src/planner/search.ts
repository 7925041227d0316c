import { areTight } from '../holds'
import { firstInOrder } from '../sorted'
import { type Board, lengthOf, type Rental, type Schedule } from './board'
import { type Arrangement, COST, neighboursOn, pairCost, unitCost } from './costs'

/** A step is about one look at one unit or rental. Counting steps, not time, gives every machine the same plan. */
const MAX_STEPS = 30_000
const WIDENING = 4
/** How many moves a pass may try for each draft that it keeps, so that one long chain cannot use up the steps. */
const MOVES_PER_WIDTH = 8
/** Of more tight neighbours than this, the rest stay. Each one doubles the ways to land. */
const MOST_NEIGHBOURS = 4

/** What putting a rental on a unit would do to the rentals that are there now. */
interface Landing {
  schedule: Schedule
  cost: number
  /** They must move. */
  inTheWay: Rental[]
  /** They may move, or stay and make a tight pair. */
  tight: Rental[]
}

/** An arrangement in the making: `rental` has just landed, after those of the drafts before it. */
interface Draft {
  before: Draft | null
  rental: Rental
  schedule: Schedule
  pushed: Rental[]
  /** The cost of the cautions so far. */
  cautions: number
  /** The rentals pushed out so far. */
  moves: number
  /** The length of those that have no new unit yet; 0 in a finished arrangement. */
  waitingMs: number
}

/** What is known of the best arrangement's cost before the search. */
export interface Bounds {
  /** Its cautions cost at least this. */
  floor: number
  /** It is of use only if it costs less than this. */
  ceiling: number
}

const byWorkLeft = (a: Draft, b: Draft): number =>
  a.waitingMs - b.waitingMs || a.cautions - b.cautions || a.moves - b.moves

const historyOf = (last: Draft | null): Draft[] => {
  const history: Draft[] = []
  for (let draft = last; draft; draft = draft.before) {
    history.push(draft)
  }
  return history
}

const ONLY_NONE: Rental[][] = [[]]

/** Every way to choose some of the first few neighbours. */
const subsetsOf = (neighbours: Rental[]): Rental[][] => neighbours.reduce(
  (subsets, item, index) =>
    (index < MOST_NEIGHBOURS ? subsets.map((subset) => [...subset, item]).concat(subsets) : subsets),
  ONLY_NONE,
)

/** Those that are still on their unit. That is mostly all of them, and then nothing is copied. */
const stillThere = (rentals: Rental[], displaced: Set<Rental>): Rental[] =>
  (rentals.some((other) => displaced.has(other)) ? rentals.filter((other) => !displaced.has(other)) : rentals)

/** The units that could take a rental once others had moved: its own first, and overdue ones last. */
const landingsOf = (board: Board, rental: Rental): Landing[] => {
  const rankOf = (schedule: Schedule): number => (schedule === rental.home ? -1 : Number(schedule.overdueId !== null))
  const landings: Landing[] = []
  for (const schedule of board.schedules) {
    const hasLeft = schedule === rental.home && rental !== board.wanted
    const cost = hasLeft ? COST.refused : unitCost(board, rental, schedule)
    if (cost < COST.refused) {
      const neighbours = neighboursOn(board, rental, schedule)
      const inTheWay = neighbours.filter((other) => pairCost(board, rental, other) === COST.refused)
      const tight = neighbours.filter((other) => pairCost(board, rental, other) === COST.tightPair)
      landings.push({ schedule, cost, inTheWay, tight })
    }
  }
  return landings.sort((a, b) => rankOf(a.schedule) - rankOf(b.schedule))
}

/**
 * Looks for an arrangement that costs less than `known`. It lands the wanted rental, then each rental that this
 * pushes out, and so on, keeping only the drafts with the least left to do. It starts again with more drafts until
 * the steps run out, or until none was dropped, which proves the result the best there is.
 */
export const improve = (board: Board, known: Arrangement | null, { floor, ceiling }: Bounds): Arrangement | null => {
  const { wanted, turnaroundMinutes } = board
  const landingsByRental = new Map<Rental, Landing[]>()
  let best = known
  let steps = 0

  const couldWin = (cautions: number, moves: number): boolean =>
    Math.max(cautions, floor) + moves * COST.move < Math.min(best?.cost ?? ceiling, ceiling)

  const landingsFor = (rental: Rental): Landing[] => {
    let landings = landingsByRental.get(rental)
    if (!landings) {
      landings = landingsOf(board, rental)
      landingsByRental.set(rental, landings)
      steps += 4 * board.schedules.length
    }
    return landings
  }

  /** Adds to `drafts` each way to land the earliest waiting rental that could still win. */
  const extend = (drafts: Draft[], before: Draft | null): Draft[] => {
    const history = historyOf(before)
    const displaced = new Set([wanted])
    history.forEach((draft) => draft.pushed.forEach((other) => displaced.add(other)))
    const waiting = new Set(displaced)
    history.forEach((draft) => waiting.delete(draft.rental))
    const rental = [...waiting].reduce((a, b) => (b.start < a.start ? b : a))
    const arrivalCosts = new Map<Schedule, number>()
    for (const { schedule, rental: arrival } of history) {
      if (areTight(arrival, rental, turnaroundMinutes)) {
        arrivalCosts.set(schedule, (arrivalCosts.get(schedule) ?? 0) + pairCost(board, arrival, rental))
      }
    }
    steps += 2 * displaced.size

    const movesBefore = before?.moves ?? 0
    const stillWaitingMs = before ? before.waitingMs - lengthOf([rental]) : 0
    for (const landing of landingsFor(rental)) {
      const { schedule } = landing
      const cost = (before?.cautions ?? 0) + landing.cost + (arrivalCosts.get(schedule) ?? 0)
      steps += 1 + landing.inTheWay.length / 4
      if (!couldWin(cost, movesBefore)) {
        continue
      }
      const inTheWay = stillThere(landing.inTheWay, displaced)
      if (!couldWin(cost, movesBefore + inTheWay.length)) {
        continue
      }
      const tight = stillThere(landing.tight, displaced)
      for (const leaving of subsetsOf(tight)) {
        const pushed = leaving.length > 0 ? inTheWay.concat(leaving) : inTheWay
        const cautions = cost + (tight.length - leaving.length) * COST.tightPair
        const moves = movesBefore + pushed.length
        if (couldWin(cautions, moves)) {
          const waitingMs = stillWaitingMs + lengthOf(pushed)
          drafts.push({ before, rental, schedule, pushed, cautions, moves, waitingMs })
        }
        steps += 2
      }
    }
    return drafts
  }

  const keepIfBest = (finished: Draft): void => {
    if (couldWin(finished.cautions, finished.moves)) {
      const units = new Map(historyOf(finished).map(({ rental, schedule }) => [rental, schedule]))
      best = { units, cost: finished.cautions + finished.moves * COST.move }
    }
  }

  /** True when a wider pass would find nothing more. */
  const searchAt = (width: number): boolean => {
    const mostMoves = Math.max(best?.units.size ?? 0, width * MOVES_PER_WIDTH)
    let isExhaustive = true
    let drafts = extend([], null)
    while (drafts.length > 0) {
      drafts.filter((draft) => draft.waitingMs === 0).forEach(keepIfBest)
      const open = drafts.filter((draft) => draft.waitingMs > 0 && couldWin(draft.cautions, draft.moves))
      const kept = firstInOrder(open.filter((draft) => draft.moves <= mostMoves), width, byWorkLeft)
      isExhaustive &&= kept.length === open.length
      drafts = kept.reduce<Draft[]>((next, draft) => (steps < MAX_STEPS ? extend(next, draft) : next), [])
    }
    return isExhaustive
  }

  let width = 1
  while (!searchAt(width) && steps < MAX_STEPS) {
    width *= WIDENING
  }
  return best
}
