import { type Day, type DayRange, PRESET_PERIODS, type PresetPeriod, presetPeriod } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import Segments from '@/components/base/Segments'
import Panels from '@/components/statistics/Panels'
import PeriodDialog from '@/components/statistics/PeriodDialog'
import { carName, useCars } from '@/hooks/useCars'
import { useToday } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { ReportContext } from '@/hooks/useReport'
import { useT } from '@/hooks/useT'
import { readStats } from '@/services/statistics'

/** A preset is kept by name, so that it moves on at midnight. */
type Choice = PresetPeriod | DayRange

const choiceOf = (range: DayRange, today: Day): Choice =>
  PRESET_PERIODS.find((preset) => range.to === today && range.from === presetPeriod(preset, today).from) ?? range

/** The figures of the whole fleet, or of one model, for a period that the owner picks. */
const ReportScreen = ({ carId, initial }: { carId?: string, initial?: DayRange }): ReactElement => {
  const t = useT()
  const today = useToday()
  const [choice, setChoice] = useState<Choice>(initial ? choiceOf(initial, today) : 'month')
  const [choosing, setChoosing] = useState(false)
  const period = typeof choice === 'string' ? presetPeriod(choice, today) : choice
  const query = useRead(readStats({ ...period, car_model_id: carId }))
  const fleet = useCars().data
  const car = carId && (fleet?.find(({ id }) => id === carId) ?? query.data?.top_cars[0])

  const segments = (
    <Segments
      options={[...PRESET_PERIODS, 'custom' as const].map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
      value={typeof choice === 'string' ? choice : 'custom'}
      onChange={(value) => (value === 'custom' ? setChoosing(true) : setChoice(value))}
    />
  )
  const pick = (range: DayRange): void => {
    setChoice(range)
    setChoosing(false)
  }

  return (
    <Screen title={car ? `${carName(car)} ${car.year}` : t('tabs.Statistics')} subtitle={car && t('tabs.Statistics')} top={segments} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(stats) => <ReportContext key={stats.from + stats.to} value={{ stats, carId }}><Panels /></ReportContext>}
      </QueryState>
      {choosing && <PeriodDialog initial={period} onPick={pick} onClose={() => setChoosing(false)} />}
    </Screen>
  )
}

export default ReportScreen
