import type { CarFigures, PlateFigures } from '@rental/contract'
import { amountScale, MONEY, type Scale, SHARE, type Wording } from '@/utils/changes'

/** One figure by which models or plates are ranked. */
export interface Measure<Row> {
  name: 'earnings' | 'perDay' | 'utilisation' | 'rentals' | 'kilometres'
  scale: Scale
  now: (row: Row) => number | null
  before: (row: Row) => number | null
  /** The value in words that stand by themselves, where the scale's do not. */
  phrase?: (text: string, wording: Wording) => string
}

export type RankedRow = CarFigures | PlateFigures

const SHARED: Measure<RankedRow>[] = [
  { name: 'earnings', scale: MONEY, now: (row) => row.earnings, before: (row) => row.previous_earnings },
  {
    name: 'perDay',
    scale: MONEY,
    now: (row) => row.earnings_per_unit_day,
    before: (row) => row.previous_earnings_per_unit_day,
    phrase: (amount, { t }) => t('statistics.cars.aDay', { amount }),
  },
  {
    name: 'utilisation',
    scale: SHARE,
    now: (row) => row.utilisation,
    before: (row) => row.previous_utilisation,
    phrase: (percent, { t }) => t('statistics.cars.booked', { percent }),
  },
]

export const CAR_MEASURES: Measure<CarFigures>[] = [...SHARED, {
  name: 'rentals',
  scale: amountScale((count, { counted }) => counted('statistics.rentals', count)),
  now: (row) => row.rentals,
  before: (row) => row.previous_rentals,
}]

export const PLATE_MEASURES: Measure<PlateFigures>[] = [...SHARED, {
  name: 'kilometres',
  scale: amountScale((count, { counted }) => counted('statistics.cars.km', count)),
  now: (row) => row.kilometres,
  before: (row) => row.previous_kilometres,
}]

/** It had no day in the fleet in the compared period, so its zeros there say nothing about it. */
export const isNew = (row: RankedRow): boolean =>
  row.previous_earnings_per_unit_day === null && row.previous_earnings === 0

/** A row with no value comes last either way: it is neither the best nor the weakest. */
export const rankedBy = <Row>(rows: Row[], { now }: Measure<Row>, order: 'best' | 'weakest'): Row[] => {
  const sign = order === 'best' ? -1 : 1
  const measured = rows.filter((row) => now(row) !== null)
  measured.sort((a, b) => sign * ((now(a) ?? 0) - (now(b) ?? 0)))
  return [...measured, ...rows.filter((row) => now(row) === null)]
}
