import type { TimelineHold } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import Dialog from '@/components/base/Dialog'
import QueryState from '@/components/base/QueryState'
import Text from '@/components/base/Text'
import BookingCard from '@/components/bookings/BookingCard'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'
import { useHoldNotes } from '@/hooks/useHoldNotes'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { readBooking } from '@/services/bookings'

/** A booking tapped on the timeline: its card opens it, and an accepted one can change its unit. */
const BarDialog = ({ hold, onClose }: { hold: TimelineHold, onClose: () => void }): ReactElement => {
  const t = useT()
  const notesOn = useHoldNotes()
  const query = useRead(readBooking(hold.booking_id))
  const [moving, setMoving] = useState(false)
  if (moving) {
    return <ChangeUnitDialog bookingId={hold.booking_id} onClose={onClose} />
  }
  const move = { label: t('allotment.timeline.changeUnit'), writes: true, onPress: () => setMoving(true) }
  return (
    <Dialog
      title={t('allotment.timeline.booking')}
      closeLabel={t('common.close')}
      action={query.data?.state === 'accepted' ? move : undefined}
      onClose={onClose}
    >
      <QueryState query={query}>{(booking) => <BookingCard booking={booking} onOpen={onClose} />}</QueryState>
      {notesOn(hold).map((note) => <Text key={note} color="muted">{note}</Text>)}
    </Dialog>
  )
}

export default BarDialog
