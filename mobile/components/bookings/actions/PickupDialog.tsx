import { odometerField } from '@rental/contract'
import type { ReactElement } from 'react'
import { z } from 'zod'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import FormAmount from '@/components/form/FormAmount'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useFormat } from '@/hooks/useFormat'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { pickUpBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'
import { typedAmount } from '@/utils/typedAmount'

const schema = z.object({ odometer_out: typedAmount(odometerField) })

const PickupDialog = ({ booking, onClose, onOtherUnit }: BookingDialogProps & { onOtherUnit: () => void }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const save = useSaveForm({
    schema,
    defaults: { odometer_out: '' },
    ...useBookingAction<z.output<typeof schema>>({
      send: (body) => pickUpBooking(booking.id, body),
      onDone: () => toast.success(t('bookings.pickup.done')),
      onSettled: onClose,
    }),
  })
  const plate = booking.plate ?? ''
  const cause = save.failure?.details.cause
  const refusal = (cause === 'still_out' || cause === 'blocked') && (
    <>
      <Banner tone="danger" message={t(`bookings.pickup.${cause}`, { plate })} />
      <Button small writes variant="secondary" icon="swap-horiz" label={t('bookings.pickup.otherUnit')} onPress={onOtherUnit} />
    </>
  )
  const hint = typeof booking.last_odometer === 'number' ? t('bookings.pickup.lastReading', { distance: format.number(booking.last_odometer) }) : t('bookings.pickup.firstReading')
  return (
    <ActionDialog title={t('bookings.pickup.title', { plate })} confirm={t('bookings.pickup.confirm')} save={save} refusal={refusal} onClose={onClose}>
      <FormAmount autoFocus control={save.control} name="odometer_out" label={t('bookings.pickup.odometer')} unit="km" helper={hint} onSubmitEditing={save.submit} />
    </ActionDialog>
  )
}

export default PickupDialog
