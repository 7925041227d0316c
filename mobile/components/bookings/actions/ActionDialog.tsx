import type { ReactElement, ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'
import BookingDialog from '@/components/bookings/BookingDialog'
import Refusal from '@/components/bookings/Refusal'
import type { ShownBooking } from '@/hooks/useBooking'
import type { SaveForm } from '@/hooks/useSaveForm'

export interface BookingDialogProps {
  booking: ShownBooking
  onClose: () => void
}

interface ActionDialogProps<Typed extends FieldValues, Values> extends BookingDialogProps {
  title: string
  /** The label of the main button. */
  confirm: string
  closeLabel?: string
  danger?: boolean
  disabled?: boolean
  save: SaveForm<Typed, Values>
  /** In place of the usual wording of the failure. */
  refusal?: ReactNode
  children: ReactNode
}

/** The frame of a form that acts on a booking. */
const ActionDialog = <Typed extends FieldValues, Values>(
  { booking, confirm, danger, disabled, save, refusal, children, ...dialog }: ActionDialogProps<Typed, Values>,
): ReactElement => {
  const variant = danger ? 'danger' : 'primary'
  const action = { label: confirm, variant, disabled, writes: true, busy: save.busy, onPress: save.submit } as const
  return (
    <BookingDialog {...dialog} dirty={save.form.formState.isDirty} action={action}>
      {children}
      {refusal ?? <Refusal write={save} carId={booking.car_model_id} />}
    </BookingDialog>
  )
}

export default ActionDialog
