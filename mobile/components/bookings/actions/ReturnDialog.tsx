import { endpoints, odometerField } from '@rental/contract'
import type { ReactElement } from 'react'
import type { z } from 'zod'
import Text from '@/components/base/Text'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import FormAmount from '@/components/form/FormAmount'
import FormText from '@/components/form/FormText'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useFormat } from '@/hooks/useFormat'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { returnBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'
import { typedAmount } from '@/utils/typedAmount'

const schema = endpoints.returnBooking.body.extend({ odometer_in: typedAmount(odometerField) })

const ReturnDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const save = useSaveForm({
    schema,
    defaults: { odometer_in: '', notes: '' },
    ...useBookingAction<z.output<typeof schema>>({
      send: (body) => returnBooking(booking.id, body),
      onDone: () => toast.success(t('bookings.return.done')),
      onSettled: onClose,
    }),
  })
  return (
    <ActionDialog title={t('bookings.return.title', { plate: booking.plate ?? '' })} confirm={t('bookings.return.confirm')} save={save} onClose={onClose}>
      <Text color="muted">{t('bookings.return.atPickup', { distance: format.number(booking.odometer_out ?? 0) })}</Text>
      <FormAmount autoFocus control={save.control} name="odometer_in" label={t('bookings.pickup.odometer')} unit="km" />
      <FormText multiline control={save.control} name="notes" label={t('bookings.return.notes')} helper={t('bookings.return.notesHint')} />
    </ActionDialog>
  )
}

export default ReturnDialog
