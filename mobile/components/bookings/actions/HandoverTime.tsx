import { MINUTE_MS } from '@rental/rules'
import type { ReactElement } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import DialogLine from '@/components/bookings/actions/DialogLine'
import type { Bound } from '@/components/form/FormText'
import FormTime from '@/components/form/FormTime'
import { useNow, useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

interface HandoverTimeProps<Typed extends FieldValues, Values> extends Bound<Typed, Values> {
  label: string
  /** What it reads while the form holds no time. */
  nowText: string
  /** When the handover was booked for: the likeliest time for one that is entered late. */
  bookedAt: string
}

/** When a car changed hands: now, by the server's clock, unless the user asks for an earlier time. */
const HandoverTime = <Typed extends FieldValues, Values>(
  { nowText, bookedAt, ...bound }: HandoverTimeProps<Typed, Values>,
): ReactElement => {
  const t = useT()
  const now = useNow(MINUTE_MS)
  const today = useToday()
  const { field } = useController(bound)
  const suggest = (): void => field.onChange(new Date(Math.min(now, Date.parse(bookedAt))).toISOString())
  return field.value
    ? <FormTime {...bound} max={today} />
    : <DialogLine text={nowText} action={t('bookings.handover.earlier')} onPress={suggest} />
}

export default HandoverTime
