import { fieldErrors, statsPeriod } from '@rental/contract'
import { type DayRange, monthOf, monthPeriod } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import ChoiceChips from '@/components/base/ChoiceChips'
import Dialog from '@/components/base/Dialog'
import DayField from '@/components/form/DayField'
import { useMessages } from '@/hooks/useMessages'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import { sameDays } from '@/utils/periods'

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
    thisMonth: monthPeriod(today, today),
    lastMonth: monthOf(today, -1),
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
  }
  const show = { label: t('statistics.period.show'), disabled: Boolean(error), onPress: () => onPick(period) }

  return (
    <Dialog title={t('statistics.period.choose')} onClose={onClose} action={show}>
      <ChoiceChips
        label={t('statistics.period.shortcuts')}
        options={SHORTCUTS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={SHORTCUTS.find((name) => sameDays(ranges[name], period))}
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
