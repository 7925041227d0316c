import type { Block, Timeline, TimelineCar, TimelineHold, TimelineUnit } from '@rental/contract'
import { DAY_MS, type DayRange, type Span, spanOfDays, wallClock } from '@rental/rules'
import { nameMatches, plateMatches } from '@/utils/carSearch'

export type TimelineScale = 'days' | 'hours'

/** What keeps a unit for some time. */
export type Taking = { hold: TimelineHold, block?: undefined } | { block: Block, hold?: undefined }

/** Bars that overlap lie in lanes of their own, so that none hides another. */
export type Bar = Taking & Span & { lane: number }

export interface UnitLine {
  unit: TimelineUnit
  /** In order of start, and cut to the days on show. */
  bars: Bar[]
  lanes: number
}

export interface ModelLine {
  car: TimelineCar
  unitCount: number
}

export type TimelineLine = UnitLine | ModelLine

/** Time in which a unit has no bar. */
export interface Gap extends Span {
  /** A rental ends where it starts, so the turnaround applies. */
  followsRental: boolean
  /** False where only the days on show end. */
  endsAtBar: boolean
}

/** Where an instant lies, in days from the first one on show, by the business's clocks. */
export const placeOf = (ms: number, { from }: DayRange, zone: string): number =>
  (wallClock(ms, zone) - Date.parse(from)) / DAY_MS

const inLanes = (unit: TimelineUnit, takings: (Taking & Span)[]): UnitLine => {
  const laneEnds: number[] = []
  const bars = takings.sort((a, b) => a.start - b.start).map((taking) => {
    const free = laneEnds.findIndex((end) => end <= taking.start)
    const lane = free < 0 ? laneEnds.length : free
    laneEnds[lane] = taking.end
    return { ...taking, lane }
  })
  return { unit, bars, lanes: Math.max(1, laneEnds.length) }
}

/** Every unit with its bars. */
export const unitLines = ({ units, holds, blocks }: Timeline, range: DayRange, zone: string): UnitLine[] => {
  const shown = spanOfDays(range, zone)
  const takings = new Map(units.map((unit): [string, (Taking & Span)[]] => [unit.id, []]))
  const add = (unitId: string, taking: Taking, { start, end }: Span): void => {
    takings.get(unitId)?.push({ ...taking, start: Math.max(start, shown.start), end: Math.min(end, shown.end) })
  }
  for (const hold of holds) {
    add(hold.unit_id, { hold }, { start: Date.parse(hold.from), end: Date.parse(hold.to) })
  }
  for (const block of blocks) {
    add(block.unit_id, { block }, spanOfDays({ from: block.from, to: block.to ?? range.to }, zone))
  }
  return units.map((unit) => inLanes(unit, takings.get(unit.id) ?? []))
}

/** The units that a search finds by their plate or their model's name, each model's under a line of its own. */
export const linesFound = (cars: TimelineCar[], lines: UnitLine[], search: string): TimelineLine[] =>
  cars.flatMap((car) => {
    const isNamed = nameMatches(car, search)
    const found = lines.filter(({ unit }) =>
      unit.car_model_id === car.id && (isNamed || plateMatches(unit.plate, search)))
    return found.length > 0 ? [{ car, unitCount: found.length }, ...found] : []
  })

export const gapsBetween = (bars: Bar[], within: Span): Gap[] => {
  const gaps: Gap[] = []
  let free = { start: within.start, followsRental: false }
  for (const bar of bars) {
    gaps.push({ ...free, end: bar.start, endsAtBar: true })
    if (bar.end > free.start) {
      free = { start: bar.end, followsRental: bar.hold !== undefined }
    }
  }
  return [...gaps, { ...free, end: within.end, endsAtBar: false }].filter((gap) => gap.start < gap.end)
}
