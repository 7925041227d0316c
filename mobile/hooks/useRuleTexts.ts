import type { SellingRules } from '@rental/contract'
import { type HandoverHours, MINUTE_MS } from '@rental/rules'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { serverNow } from '@/services/clock'

const EXAMPLE_RETURN_HOUR = 10

/** The business's selling rules in words. An example of a rule that is null says what happens without it. */
interface RuleTexts {
  length: (minutes: number) => string
  hours: (hours: HandoverHours) => string
  turnaroundExample: (minutes: number | null) => string
  noticeExample: (minutes: number | null) => string
  hoursExample: (hours: HandoverHours | null) => string
  /** Those that are on, in one line; empty if none is. */
  summary: (rules: SellingRules) => string
}

export const useRuleTexts = (): RuleTexts => {
  const t = useT()
  const format = useFormat()
  const length: RuleTexts['length'] = (minutes) =>
    (minutes > 0 ? format.duration(minutes * MINUTE_MS) : t('selling.noTime'))
  const hours: RuleTexts['hours'] = ({ from, to }) => `${format.timeOfDay(from)} – ${format.timeOfDay(to)}`

  return {
    length,
    hours,
    turnaroundExample: (minutes) => {
      const back = format.hour(EXAMPLE_RETURN_HOUR)
      if (minutes === null) {
        return t('selling.turnaround.off', { back })
      }
      const ready = new Date((EXAMPLE_RETURN_HOUR * 60 + minutes) * MINUTE_MS)
      const out = format.timeOfDay(ready.toISOString().slice(11, 16))
      return t(ready.getUTCDate() > 1 ? 'selling.turnaround.nextDay' : 'selling.turnaround.sameDay', { back, out })
    },
    noticeExample: (minutes) => (minutes === null
      ? t('selling.notice.off')
      : t('selling.notice.example', { time: format.dateTime(serverNow() + minutes * MINUTE_MS) })),
    hoursExample: (value) => {
      if (value === null) {
        return t('selling.hours.off')
      }
      const times = { from: format.timeOfDay(value.from), to: format.timeOfDay(value.to) }
      if (value.from === value.to) {
        return t('selling.hours.oneTime', times)
      }
      return t(value.from < value.to ? 'selling.hours.sameDay' : 'selling.hours.overnight', times)
    },
    summary: ({ turnaround_minutes, notice_minutes, handover_hours }) => [
      turnaround_minutes !== null && t('selling.turnaround.summary', { time: length(turnaround_minutes) }),
      notice_minutes !== null && t('selling.notice.summary', { time: length(notice_minutes) }),
      handover_hours && hours(handover_hours),
    ].filter(Boolean).join(' · '),
  }
}
