import type { Booking } from '@rental/contract'
import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import MoveButton from '@/components/bookings/MoveButton'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import type { Standing } from '@/utils/bookingStanding'
import { rejectReasonText } from '@/utils/rejectReasons'

/** What has gone wrong with a booking and what to do about it, or why it ended. */
const StandingNotes = ({ booking, standing: { state, trouble, atRisk, ended } }: { booking: Booking, standing: Standing }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const reason = booking.reject_reason ? rejectReasonText(booking.reject_reason, t) : booking.cancel_reason
  return (
    <>
      {trouble && <Banner tone="warning" message={t(`bookings.detail.${trouble}`, { time: format.dateTime(trouble === 'late' ? booking.start_at : booking.end_at) })} />}
      {atRisk && <Banner tone="warning" message={t('bookings.detail.atRisk', { plate: booking.plate ?? '' })} />}
      {atRisk && <MoveButton bookingId={booking.id} />}
      {state === 'requested' && ended && <Banner tone="warning" message={t('errors.too_late')} />}
      {state === 'expired' && <Banner tone="neutral" icon="timer-off" message={t('bookings.detail.expired')} />}
      {reason ? <Banner tone="neutral" message={t('bookings.detail.reason', { reason })} /> : null}
    </>
  )
}

export default StandingNotes
