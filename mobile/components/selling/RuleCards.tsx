import type { HandoverHours } from '@rental/rules'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Text from '@/components/base/Text'
import TimeOfDayField from '@/components/form/TimeOfDayField'
import MinutesStepper from '@/components/selling/MinutesStepper'
import RuleCard from '@/components/selling/RuleCard'
import { layout } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useRuleTexts } from '@/hooks/useRuleTexts'
import { useT } from '@/hooks/useT'

const inMinutes = (hours: number[]): number[] => hours.map((count) => count * 60)

const TURNAROUND_STEPS = inMinutes([0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 18, 24])
const NOTICE_STEPS = inMinutes([0.5, 1, 2, 3, 4, 6, 12, 24, 48, 72, 96, 120, 144, 168])

/** What each rule starts at when it is switched on. Over half of all returns are late, so the turnaround is not 0. */
const SUGGESTED = { turnaround: 3 * 60, notice: 2 * 60, hours: { from: '08:00', to: '20:00' } }

interface RuleProps<Value> {
  /** Null: the rule is off. */
  value: Value | null
  onChange: (value: Value | null) => void
}

export const TurnaroundCard = ({ value, onChange }: RuleProps<number>): ReactElement => {
  const t = useT()
  const texts = useRuleTexts()
  const title = t('selling.turnaround.title')
  const isShort = value !== null && value < SUGGESTED.turnaround
  return (
    <RuleCard
      title={title}
      hint={t('selling.turnaround.hint')}
      on={value !== null}
      onSwitch={(on) => onChange(on ? SUGGESTED.turnaround : null)}
      example={texts.turnaroundExample(value)}
      advice={isShort ? t('selling.turnaround.suggested', { time: texts.length(SUGGESTED.turnaround) }) : undefined}
    >
      <MinutesStepper rule={title} value={value ?? 0} steps={TURNAROUND_STEPS} onChange={onChange} />
    </RuleCard>
  )
}

export const NoticeCard = ({ value, onChange }: RuleProps<number>): ReactElement => {
  const t = useT()
  const texts = useRuleTexts()
  const title = t('selling.notice.title')
  return (
    <RuleCard
      title={title}
      hint={t('selling.notice.hint')}
      on={value !== null}
      onSwitch={(on) => onChange(on ? SUGGESTED.notice : null)}
      example={texts.noticeExample(value)}
    >
      <MinutesStepper rule={title} value={value ?? 0} steps={NOTICE_STEPS} onChange={onChange} />
    </RuleCard>
  )
}

export const HoursCard = ({ value, onChange }: RuleProps<HandoverHours>): ReactElement => {
  const t = useT()
  const texts = useRuleTexts()
  const { isOwner } = useSession()
  const hours = value ?? SUGGESTED.hours
  const field = (end: keyof HandoverHours): ReactElement => (
    <TimeOfDayField
      label={t(`selling.hours.${end}`)}
      value={hours[end]}
      onChange={(time) => onChange({ ...hours, [end]: time })}
      style={layout.fill}
    />
  )
  return (
    <RuleCard
      title={t('selling.hours.title')}
      hint={t('selling.hours.hint')}
      on={value !== null}
      onSwitch={(on) => onChange(on ? hours : null)}
      example={texts.hoursExample(value)}
    >
      {isOwner
        ? <View style={layout.row}>{field('from')}{field('to')}</View>
        : <Text variant="figure">{texts.hours(hours)}</Text>}
    </RuleCard>
  )
}
