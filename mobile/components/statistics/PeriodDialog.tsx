import { fieldErrors, statsPeriod } from '@rental/contract'
import { type DayRange, monthOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import ChoiceChips from '@/components/base/ChoiceChips'
import Dialog from '@/components/base/Dialog'
import DayField from '@/components/form/DayField'
import { useMessages } from '@/hooks/useMessages'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

interface PeriodDialogProps {
  initial: DayRange
  onPick: (period: DayRange) => void
  onClose: () => void
}

const SHORTCUTS = ['thisMonth', 'lastMonth', 'thisYear'] as const

const PeriodDialog = ({ initial, onPick, onClose }: PeriodDialogProps): ReactElement => {
  const t = useT()
  const today = useToday()
  const { problemText } = useMessages()
  const [period, setPeriod] = useState(initial)
  const { error } = statsPeriod.safeParse(period)
  const problems = error ? fieldErrors(error) : {}
  const ranges = {
    thisMonth: { from: monthOf(today).from, to: today },
    lastMonth: monthOf(today, -1),
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  }

  return (
    <Dialog title={t('statistics.period.choose')} onClose={onClose} action={{ label: t('statistics.period.show'), disabled: Boolean(error), onPress: () => onPick(period) }}>
      <ChoiceChips
        label={t('statistics.period.shortcuts')}
        options={SHORTCUTS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={SHORTCUTS.find((name) => ranges[name].from === period.from && ranges[name].to === period.to)}
        onPick={(name) => setPeriod(ranges[name])}
      />
      {(['from', 'to'] as const).map((end) => (
        <DayField
          key={end}
          label={t(`statistics.period.${end}`)}
          value={period[end]}
          error={problems[end] && problemText(problems[end])}
          onChange={(day) => setPeriod({ ...period, [end]: day })}
        />
      ))}
    </Dialog>
  )
}

export default PeriodDialog
