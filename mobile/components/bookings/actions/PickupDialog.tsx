import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import Button from '@/components/base/Button'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import HandoverTime from '@/components/bookings/actions/HandoverTime'
import ReadingField from '@/components/bookings/actions/ReadingField'
import ChangeUnitDialog from '@/components/bookings/ChangeUnitDialog'
import Obstacles from '@/components/bookings/Obstacles'
import { useBookingAction } from '@/hooks/useBookingAction'
import { goingOut, useReadingQuestion } from '@/hooks/useReadingQuestion'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { pickUpBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'
import { pickupTimeField, readingField } from '@/utils/handoverFields'

const PickupDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const questionOn = useReadingQuestion()
  const [changingUnit, setChangingUnit] = useState(false)
  const plate = booking.plate ?? ''
  const schema = z.object({ odometer_out: readingField, picked_up_at: pickupTimeField(booking).nullable() })
  const save = useSaveForm({
    schema,
    defaults: { odometer_out: '', picked_up_at: null },
    askFirst: ({ odometer_out }) => questionOn(goingOut(plate, odometer_out, booking.last_odometer)),
    ...useBookingAction<z.output<typeof schema>>({
      send: (body) => pickUpBooking(booking.id, body),
      onDone: () => toast.success(t('bookings.pickup.done')),
      onSettled: onClose,
    }),
  })
  if (changingUnit) {
    return <ChangeUnitDialog bookingId={booking.id} onClose={onClose} />
  }

  const { cause, ...obstacles } = save.failure?.details ?? {}
  const refusal = cause === 'still_out' || cause === 'blocked'
    ? (
        <Obstacles
          tone="danger"
          message={t(`bookings.pickup.${cause}`, { plate })}
          carId={booking.car_model_id}
          obstacles={obstacles}
        >
          <Button
            small
            writes
            variant="dangerOutline"
            label={t('bookings.pickup.otherUnit')}
            onPress={() => setChangingUnit(true)}
          />
        </Obstacles>
      )
    : undefined
  return (
    <ActionDialog
      booking={booking}
      title={t('bookings.pickup.title', { plate })}
      confirm={t('bookings.pickup.confirm')}
      save={save}
      refusal={refusal}
      onClose={onClose}
    >
      <ReadingField
        autoFocus
        control={save.control}
        name="odometer_out"
        label={t('bookings.pickup.odometer')}
        last={booking.last_odometer ?? null}
        onSubmitEditing={save.submit}
      />
      <HandoverTime
        control={save.control}
        name="picked_up_at"
        label={t('bookings.events.fields.picked_up_at')}
        nowText={t('bookings.pickup.now')}
        bookedAt={booking.start_at}
      />
    </ActionDialog>
  )
}

export default PickupDialog
