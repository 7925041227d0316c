import { PRESET_PERIODS } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import Segments from '@/components/base/Segments'
import MonthStepper from '@/components/statistics/MonthStepper'
import PeriodDialog from '@/components/statistics/PeriodDialog'
import { useToday } from '@/hooks/useNow'
import type { StatsPeriod } from '@/hooks/useStatsPeriod'
import { useT } from '@/hooks/useT'
import type { PeriodChoice } from '@/utils/periods'

const KINDS: PeriodChoice['kind'][] = [...PRESET_PERIODS, 'calendarMonth', 'custom']

const PeriodPicker = ({ period: { choice, days, choose } }: { period: StatsPeriod }): ReactElement => {
  const t = useT()
  const today = useToday()
  const [choosing, setChoosing] = useState(false)
  const pickKind = (kind: PeriodChoice['kind']): void => {
    if (kind === 'custom') {
      setChoosing(true)
    } else {
      choose(kind === 'calendarMonth' ? { kind, day: today } : { kind })
    }
  }
  return (
    <>
      <Segments
        options={KINDS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={choice.kind}
        onChange={pickKind}
      />
      {choice.kind === 'calendarMonth' && (
        <MonthStepper day={choice.day} onChange={(day) => choose({ ...choice, day })} />
      )}
      {choosing && (
        <PeriodDialog
          initial={days}
          onPick={(range) => {
            choose({ kind: 'custom', range })
            setChoosing(false)
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  )
}

export default PeriodPicker
