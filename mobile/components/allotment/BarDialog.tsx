import { type ReactElement, useState } from 'react'
import Dialog from '@/components/base/Dialog'
import QueryState from '@/components/base/QueryState'
import BookingCard from '@/components/bookings/BookingCard'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { readBooking } from '@/services/bookings'

/** A booking tapped on the timeline: its card opens it, and an accepted one can change its unit. */
const BarDialog = ({ bookingId, onClose }: { bookingId: string, onClose: () => void }): ReactElement => {
  const t = useT()
  const query = useRead(readBooking(bookingId))
  const [moving, setMoving] = useState(false)
  if (moving) {
    return <ChangeUnitDialog bookingId={bookingId} onClose={onClose} />
  }
  const move = query.data?.state === 'accepted' ? { label: t('allotment.timeline.changeUnit'), writes: true, onPress: () => setMoving(true) } : undefined
  return (
    <Dialog title={t('allotment.timeline.booking')} closeLabel={t('common.close')} action={move} onClose={onClose}>
      <QueryState query={query}>{(booking) => <BookingCard booking={booking} onOpen={onClose} />}</QueryState>
    </Dialog>
  )
}

export default BarDialog
