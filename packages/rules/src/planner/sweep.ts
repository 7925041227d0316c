import { laterDay } from '../days'
import { areTight } from '../holds'
import type { Board, Rental } from './board'
import { type Arrangement, COST } from './costs'
import { choosesFirst, costOn, emptyLayout, isOverfull, NEVER, ownRow, type Row, rowsFor, tightAtEnd } from './rows'

/** The most work spent on going back over choices. A step is about one look at one unit. */
const MAX_STEPS = 10_000

/** Where a rental is for now, and where else it could go. */
interface Choice {
  rental: Rental
  row: Row
  cost: number
  /** Null until needed, for a rental that simply kept its unit. */
  untried: Row[] | null
}

/**
 * Finds an arrangement in which no single placement costs `ceiling` or more, with no great care for how many rentals
 * move. `rentals` are the movable ones and the wanted one, in order of start.
 *
 * Each rental in turn keeps its unit if it can, and otherwise takes one that is idle. Idle units are all alike for
 * the rentals still to come, so the choice among them cannot lose an arrangement. Restricted units are the exception:
 * at a dead end, the sweep goes back over the choices that involved them.
 */
export const sweep = (board: Board, rentals: Rental[], ceiling: number): Arrangement | 'impossible' | 'gave_up' => {
  const { wanted } = board
  const queue = choosesFirst(board) ? [wanted, ...rentals.filter((rental) => rental !== wanted)] : rentals
  const layout = emptyLayout(board, ceiling)
  const restrictedRows = layout.rows.filter((row) => row.restrictedUntil !== NEVER)
  const lastRestrictedDay = restrictedRows.reduce((last, row) => laterDay(last, row.restrictedUntil), NEVER)
  // If the only restricted unit is one that the wanted rental leaves, there are few enough states to try them all.
  const isSmall = restrictedRows.every(({ schedule }) => schedule === wanted.home && schedule.blocks.length === 0)

  const choices: Choice[] = []
  const deadEnds = new Set<string>()
  /** How many rentals had been reached at the furthest dead end. Only work before that counts as steps. */
  let furthest = 0
  let steps = 0

  /** All that earlier choices can change for this rental and the later ones: who is still on a restricted unit. */
  const stateAt = (rental: Rental): string => {
    const isWantedNear = choosesFirst(board) && areTight(wanted, rental, board.turnaroundMinutes)
    let state = `${choices.length} ${isWantedNear ? choices[0]?.row.schedule.index : ''}`
    for (const row of restrictedRows) {
      for (const other of tightAtEnd(layout, row, rental)) {
        state += other.from <= row.restrictedUntil ? ` ${row.schedule.index}:${other.id}` : ''
      }
    }
    steps += 1 + restrictedRows.length
    return state
  }

  const listRows = (rental: Rental): Row[] => {
    steps += choices.length < furthest ? layout.rows.length : 0
    return rowsFor(layout, rental)
  }

  const placeOn = (rental: Rental, row: Row | undefined, untried: Row[] | null): boolean => {
    if (!row) {
      return false
    }
    choices.push({ rental, row, untried, cost: untried ? costOn(layout, row, rental) : 0 })
    row.rentals.push(rental)
    if (rental === wanted || row.schedule !== rental.home) {
      layout.moved.set(rental, row.schedule)
    }
    return true
  }

  const placeOnFirst = (rental: Rental, [row, ...untried]: Row[]): boolean => placeOn(rental, row, untried)

  const placeNext = (rental: Rental): boolean => {
    const hasFailedBefore = choices.length < furthest && deadEnds.has(stateAt(rental))
    return !hasFailedBefore
      && (placeOn(rental, ownRow(layout, rental), null) || placeOnFirst(rental, listRows(rental)))
  }

  /** Takes back choices until one can be made differently. False when none can. */
  const goBack = (): boolean => {
    for (let choice = choices.pop(); choice; choice = choices.pop()) {
      const { rental, row, untried } = choice
      row.rentals.pop()
      layout.moved.delete(rental)
      const others = untried ?? (rental.from <= lastRestrictedDay ? listRows(rental) : [])
      if (placeOnFirst(rental, others.filter((other) => other !== row))) {
        return true
      }
      deadEnds.add(stateAt(rental))
    }
    return false
  }

  for (let rental = queue[0]; rental; rental = queue[choices.length]) {
    if (placeNext(rental)) {
      continue
    }
    const isFurthest = choices.length >= furthest
    furthest = Math.max(furthest, choices.length + 1)
    if ((isFurthest && isOverfull(layout, rental)) || !goBack()) {
      return 'impossible'
    }
    if (steps > MAX_STEPS && !isSmall) {
      return 'gave_up'
    }
  }
  const cautions = choices.reduce((sum, choice) => sum + choice.cost, 0)
  return { units: layout.moved, cost: cautions + (layout.moved.size - 1) * COST.move }
}
