import type { ReactElement } from 'react'
import type { BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import CancelDialog from '@/components/bookings/actions/CancelDialog'
import DatesDialog from '@/components/bookings/actions/DatesDialog'
import PickupDialog from '@/components/bookings/actions/PickupDialog'
import RecordDialog from '@/components/bookings/actions/RecordDialog'
import ReturnDialog from '@/components/bookings/actions/ReturnDialog'
import SwapDialog from '@/components/bookings/actions/SwapDialog'
import UndoDialog from '@/components/bookings/actions/UndoDialog'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'

/** The dialogs that both the body and the foot of Booking Detail open. */
const DIALOGS = {
  pickup: PickupDialog,
  return: ReturnDialog,
  cancel: CancelDialog,
  record: RecordDialog,
  swap: SwapDialog,
  undo: UndoDialog,
  dates: DatesDialog,
  unit: ({ booking, onClose }: BookingDialogProps) => <ChangeUnitDialog bookingId={booking.id} onClose={onClose} />,
}

export type DialogName = keyof typeof DIALOGS

const BookingDialogs = ({ name, ...props }: BookingDialogProps & { name: DialogName }): ReactElement => {
  const Shown = DIALOGS[name]
  return <Shown {...props} />
}

export default BookingDialogs
