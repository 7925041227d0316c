import type { Booking } from '@rental/contract'
import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import ExtendButton from '@/components/bookings/ExtendButton'
import Rescue from '@/components/bookings/Rescue'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { mayExtend, type Standing } from '@/utils/bookingStanding'
import { rejectReasonText } from '@/utils/rejectReasons'

/** What has gone wrong with a booking and what to do about it, or why it ended. */
const StandingNotes = ({ booking, standing }: { booking: Booking, standing: Standing }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { isOwner } = useSession()
  const { state, label, trouble, atRisk, ended } = standing
  const reason = booking.reject_reason ? rejectReasonText(booking.reject_reason, t) : booking.cancel_reason
  const time = format.dateTime(trouble === 'late' ? booking.start_at : booking.end_at)
  return (
    <>
      {trouble && (
        <Banner tone="warning" message={t(`bookings.detail.${trouble}`, { time })}>
          {mayExtend(booking, standing, isOwner) && <ExtendButton booking={booking} />}
        </Banner>
      )}
      {atRisk && <Rescue booking={booking} />}
      {state === 'requested' && ended && <Banner tone="warning" message={t('errors.too_late')} />}
      {state === 'expired' && <Banner tone="neutral" icon="timer-off" message={t('bookings.detail.expired')} />}
      {label === 'withdrawn' && <Banner tone="neutral" message={t('bookings.detail.withdrawn')} />}
      {reason ? <Banner tone="neutral" message={t('bookings.detail.reason', { reason })} /> : null}
    </>
  )
}

export default StandingNotes
