import { type Day, runsOf } from '@rental/rules'
import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const SHOWN = 12

interface ShortDaysProps {
  /** Named where there are several cars. */
  cars: { name?: string, days: { date: Day, short: number }[] }[]
}

export const countShortDays = (cars: ShortDaysProps['cars']): number =>
  new Set(cars.flatMap(({ days }) => days.map(({ date }) => date))).size

/** Warns of the days that a change would leave with more bookings than open units. */
const ShortDays = ({ cars }: ShortDaysProps): ReactElement | null => {
  const t = useT()
  const format = useFormat()
  const runs = cars.flatMap(({ name, days }) => runsOf(days, (day) => day.short).map((run) => ({ name, ...run })))
  const lines = runs.slice(0, SHOWN)
    .map(
      (run) => t('allotment.edit.shortBy', {
        days: [run.name, format.dayRange(run)].filter(Boolean).join(', '),
        count: run.first.short,
      }),
    )
    .concat(runs.length > SHOWN ? t('allotment.more', { count: runs.length - SHOWN }) : [])
  const count = countShortDays(cars)
  return count > 0
    ? <Banner tone="danger" icon="warning" title={t('allotment.edit.goShort', { count })} message={lines.join('\n')} />
    : null
}

export default ShortDays
