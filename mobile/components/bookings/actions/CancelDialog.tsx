import { endpoints } from '@rental/contract'
import type { ReactElement } from 'react'
import Text from '@/components/base/Text'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import FormText from '@/components/form/FormText'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { cancelBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'

const CancelDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const save = useSaveForm({
    schema: endpoints.cancelBooking.body,
    defaults: { reason: '' },
    ...useBookingAction<{ reason?: string | null }>({
      send: (body) => cancelBooking(booking.id, body),
      onDone: () => toast.success(t('bookings.cancel.done')),
      onSettled: onClose,
    }),
  })
  return (
    <ActionDialog
      danger
      booking={booking}
      title={t('bookings.cancel.title')}
      confirm={t('bookings.cancel.confirm')}
      closeLabel={t('bookings.cancel.keep')}
      save={save}
      onClose={onClose}
    >
      <Text>{t('bookings.cancel.message', { name: booking.renter.display_name, plate: booking.plate ?? '' })}</Text>
      <FormText multiline control={save.control} name="reason" label={t('bookings.cancel.reason')} />
    </ActionDialog>
  )
}

export default CancelDialog
