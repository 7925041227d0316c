import { type Day, laterDay } from '../days'
import { areTight } from '../holds'
import { lastDayAtRisk } from '../risk'
import type { Board, Rental, Schedule } from './board'
import { type Arrangement, COST, neighboursOn, pairCost, unitCost } from './costs'

/** The most work spent on going back over choices. A step is about one look at one unit. */
const MAX_STEPS = 15_000

const NEVER: Day = ''
const FOREVER: Day = '9999-12-31'

/** A unit, as the sweep fills it. */
interface Row {
  schedule: Schedule
  /** In order of time. */
  rentals: Rental[]
  /** Up to this day, the unit may refuse a rental that another idle unit would take. */
  restrictedUntil: Day
}

/** Where a rental is for now, and where else it could go. */
interface Choice {
  rental: Rental
  row: Row
  cost: number
  /** Null until needed, for a rental that simply kept its unit. */
  untried: Row[] | null
}

/** The last day on which a block, an overdue renter or a direct booking's past sets this unit apart. */
const lastTroubledDay = ({ clock }: Board, schedule: Schedule, hasDirectBegun: boolean): Day => {
  const { unit, blocks, overdueId, ended } = schedule
  return [
    ...blocks.map((block) => block.to ?? FOREVER),
    overdueId === null ? NEVER : lastDayAtRisk(clock),
    unit.addedOn > clock.today ? unit.addedOn : NEVER,
    hasDirectBegun && ended.length > 0 ? clock.today : NEVER,
  ].reduce(laterDay)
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
  const { want, wanted, turnaroundMinutes, clock } = board
  const isTight = (a: Rental | undefined, b: Rental): boolean => a !== undefined && areTight(a, b, turnaroundMinutes)
  // Units differ in their past, so a wanted rental that has begun chooses first, and may try each of them.
  const hasBegun = wanted.start <= clock.now
  const queue = hasBegun ? [wanted, ...rentals.filter((rental) => rental !== wanted)] : rentals
  const hasDirectBegun = rentals.some((each) => each !== wanted && each.hold?.isDirect && each.start < clock.now)
  const troubledDays = board.schedules.map((schedule) => lastTroubledDay(board, schedule, hasDirectBegun))
  const rows = board.schedules.map((schedule): Row => {
    const isSingledOut = schedule.unit.id === want.unitId || (want.leavesUnit && schedule === wanted.home)
    const singledOutUntil = isSingledOut && !hasBegun ? wanted.from : NEVER
    return { schedule, rentals: [], restrictedUntil: laterDay(troubledDays[schedule.index] ?? NEVER, singledOutUntil) }
  })
  const restrictedRows = rows.filter((row) => row.restrictedUntil !== NEVER)
  const lastRestrictedDay = restrictedRows.reduce((last, row) => laterDay(last, row.restrictedUntil), NEVER)
  // With one restricted unit at most, there are few enough states to try them all.
  const maxSteps = troubledDays.every((day) => day === NEVER) && want.unitId === undefined ? Infinity : MAX_STEPS
  const refusesTight = turnaroundMinutes !== null || ceiling <= COST.tightPair

  const choices: Choice[] = []
  /** The rentals placed so far that are not on the unit that they have now, and the wanted one. */
  const moved = new Map<Rental, Schedule>()
  const deadEnds = new Set<string>()
  let deepest = 0
  let steps = 0

  const costOn = (row: Row, rental: Rental): number => {
    let cost = 0
    for (let index = row.rentals.length - 1; index >= 0 && cost < ceiling; index -= 1) {
      const other = row.rentals[index]
      if (!other || !isTight(other, rental)) {
        break
      }
      cost += pairCost(board, other, rental)
    }
    return cost < ceiling ? cost + unitCost(board, rental, row.schedule) : COST.refused
  }

  /** The rental's own unit, if it can stay at no cost and no neighbour that it could follow has left. */
  const ownRow = (rental: Rental): Row | undefined => {
    const row = rental.home && rental !== wanted ? rows[rental.home.index] : undefined
    if (!row || costOn(row, rental) > 0) {
      return undefined
    }
    const mayFollow = refusesTight && moved.size > 0 && (
      (wanted.home === rental.home && isTight(wanted, rental))
      || neighboursOn(board, rental, row.schedule).some((other) => moved.has(other)))
    return mayFollow ? undefined : row
  }

  /**
   * The units worth trying, best first. Following a neighbour that it is tight with already leaves the most room.
   * Else it goes where it stays clear for longest, and then pushes out the least time: counting the rentals pushed
   * out instead would pass the trouble round every unit that turns over at one instant.
   */
  const rowsFor = (rental: Rental): Row[] => {
    const offers = []
    for (const row of rows) {
      const cost = costOn(row, rental)
      if (cost < ceiling) {
        const pushed = neighboursOn(board, rental, row.schedule).filter((other) =>
          other !== rental && !moved.has(other) && pairCost(board, other, rental) >= ceiling)
        offers.push({
          row,
          cost,
          follows: Number(refusesTight && isTight(row.rentals.at(-1), rental)),
          isHome: Number(row.schedule === rental.home),
          clearUntil: pushed[0]?.start ?? Number.MAX_SAFE_INTEGER,
          pushedMs: pushed.reduce((sum, other) => sum + other.end - other.start, 0),
        })
      }
    }
    offers.sort((a, b) =>
      a.cost - b.cost || b.follows - a.follows || b.isHome - a.isHome
      || b.clearUntil - a.clearUntil || a.pushedMs - b.pushedMs)
    const isApart = (row: Row): boolean => rental.from <= row.restrictedUntil || (rental === wanted && hasBegun)
    const bestAlike = offers.find(({ row }) => !isApart(row))
    steps += choices.length < deepest ? rows.length + 4 * offers.length : 0
    return offers.filter((offer) => offer === bestAlike || offer.follows || isApart(offer.row)).map(({ row }) => row)
  }

  /** All that earlier choices can change for this rental and the later ones: who is still on a restricted unit. */
  const stateBefore = (rental: Rental): string => {
    const wantedRow = hasBegun && isTight(wanted, rental) ? choices[0]?.row : undefined
    let state = wantedRow ? `${wantedRow.schedule.index};` : ''
    for (const { schedule, rentals: placed, restrictedUntil } of restrictedRows) {
      for (let index = placed.length - 1; index >= 0 && isTight(placed[index], rental); index -= 1) {
        const other = placed[index]
        state += other && other.from <= restrictedUntil ? `${schedule.index}:${other.id};` : ''
      }
    }
    steps += 1 + restrictedRows.length
    return state
  }
  const keyOf = (rental: Rental): string => `${choices.length}|${stateBefore(rental)}`

  const place = (rental: Rental, row: Row, untried: Row[] | null): void => {
    choices.push({ rental, row, untried, cost: costOn(row, rental) })
    row.rentals.push(rental)
    if (rental === wanted || row.schedule !== rental.home) {
      moved.set(rental, row.schedule)
    }
  }

  const placeOnFirst = (rental: Rental, [row, ...untried]: Row[]): boolean => {
    if (row) {
      place(rental, row, untried)
    }
    return row !== undefined
  }

  const placeNext = (rental: Rental): boolean => {
    if (choices.length < deepest && deadEnds.has(keyOf(rental))) {
      return false
    }
    const own = ownRow(rental)
    if (own) {
      place(rental, own, null)
    }
    return own !== undefined || placeOnFirst(rental, rowsFor(rental))
  }

  /** Takes back choices until one can be made differently. False when none can. */
  const goBack = (): boolean => {
    for (let choice = choices.pop(); choice; choice = choices.pop()) {
      const { rental, row, untried } = choice
      row.rentals.pop()
      moved.delete(rental)
      const others = untried ?? (rental.from <= lastRestrictedDay ? rowsFor(rental).filter((each) => each !== row) : [])
      if (placeOnFirst(rental, others)) {
        return true
      }
      deadEnds.add(keyOf(rental))
    }
    return false
  }

  for (let rental = queue[0]; rental; rental = queue[choices.length]) {
    if (placeNext(rental)) {
      continue
    }
    deepest = Math.max(deepest, choices.length + 1)
    const isBeyondRestrictions = rental.from > lastRestrictedDay && stateBefore(rental) === ''
    if (isBeyondRestrictions || !goBack()) {
      return 'impossible'
    }
    if (steps > maxSteps) {
      return 'gave_up'
    }
  }
  const cautions = choices.reduce((sum, choice) => sum + choice.cost, 0)
  return { units: moved, cost: cautions + (moved.size - 1) * COST.move }
}
