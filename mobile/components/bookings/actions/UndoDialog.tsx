import { type ReactElement, useState } from 'react'
import Banner from '@/components/base/Banner'
import Text from '@/components/base/Text'
import type { BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import BookingDialog from '@/components/bookings/BookingDialog'
import MoveList from '@/components/bookings/MoveList'
import Refusal from '@/components/bookings/Refusal'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { previewUndo, undoHandover } from '@/services/bookings'
import { toast } from '@/services/feedback'

/** Undoes a pickup or a return. A return's undo waits until the bookings that it would move are on show. */
const UndoDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const [state] = useState(booking.state === 'returned' ? 'returned' as const : 'picked_up' as const)
  const preview = useRead(previewUndo(booking.id), { enabled: booking.state === 'returned' })
  const undo = useWrite(useBookingAction<void>({
    send: () => undoHandover(booking.id, { state }),
    onDone: () => toast.success(t(`bookings.undo.${state}.done`)),
    onSettled: onClose,
  }))

  const refused = undo.failure || undo.busy ? undo : { failure: preview.error, retry: preview.refetch }
  const title = t(`bookings.undo.${state}.action`)
  const disabled = state === 'returned' && !preview.isSuccess
  return (
    <BookingDialog
      title={title}
      onClose={onClose}
      action={{ label: title, writes: true, disabled, busy: undo.busy, onPress: undo.run }}
    >
      <Text>
        {t(`bookings.undo.${state}.message`, { plate: booking.plate ?? '', name: booking.renter.display_name })}
      </Text>
      {preview.isSuccess && <MoveList moves={preview.data.moves} />}
      {refused.failure?.code === 'too_late'
        ? <Banner tone="danger" message={t('bookings.undo.tooLate')} />
        : <Refusal write={refused} carId={booking.car_model_id} />}
    </BookingDialog>
  )
}

export default UndoDialog
