import type { Booking } from '@rental/contract'
import type { ReactElement } from 'react'
import Tag from '@/components/base/Tag'
import { useCountdown, useLateness } from '@/hooks/useCountdown'
import { useT } from '@/hooks/useT'
import type { Standing } from '@/utils/bookingStanding'

const CountdownTag = ({ until }: { until: string }): ReactElement => {
  const t = useT()
  const { text, urgent } = useCountdown(until)
  return (
    <Tag
      icon={urgent ? 'alarm' : 'hourglass-top'}
      tone={urgent ? 'danger' : 'warning'}
      label={t('bookings.flags.left', { time: text })}
    />
  )
}

const LateTag = ({ kind, since }: { kind: 'overdue' | 'late', since: string }): ReactElement => {
  const t = useT()
  return <Tag icon="error-outline" tone="danger" label={t(`bookings.flags.${kind}`, { time: useLateness(since) })} />
}

/** What is pressing about a booking, as tags for a wrapping row. */
const BookingFlags = (
  { booking, standing: { state, change, trouble, atRisk } }: { booking: Booking, standing: Standing },
): ReactElement => {
  const t = useT()
  return (
    <>
      {state === 'requested' && <CountdownTag until={booking.expires_at} />}
      {change && <CountdownTag until={change.expires_at} />}
      {trouble === 'overdue' && <LateTag kind="overdue" since={booking.end_at} />}
      {trouble === 'late' && <LateTag kind="late" since={booking.start_at} />}
      {trouble === 'noShow' && <Tag icon="person-off" tone="danger" label={t('bookings.flags.noShow')} />}
      {atRisk && <Tag icon="warning-amber" tone="danger" label={t('bookings.flags.atRisk')} />}
    </>
  )
}

export default BookingFlags
