import { endpoints, instantField } from '@rental/contract'
import { MINUTE_MS } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import Card from '@/components/base/Card'
import SwitchRow from '@/components/base/SwitchRow'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import ReadingField from '@/components/bookings/actions/ReadingField'
import FormText from '@/components/form/FormText'
import FormTime from '@/components/form/FormTime'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useNow, useToday } from '@/hooks/useNow'
import { comingBack, goingOut, useReadingQuestion } from '@/hooks/useReadingQuestion'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { correctHandover, pickUpBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'
import { pickupTimeField, readingField } from '@/utils/handoverFields'

/** Enters a rental that nobody entered: whole, or only its pickup while the car is still out. */
const RecordDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const today = useToday()
  const now = useNow(MINUTE_MS)
  const questionOn = useReadingQuestion()
  const [isBack, setIsBack] = useState(true)
  const plate = booking.plate ?? ''
  const notAhead = (instant: string): string => new Date(Math.min(now, Date.parse(instant))).toISOString()

  const schema = z.object({
    picked_up_at: pickupTimeField(booking),
    odometer_out: readingField,
    returned_at: instantField,
    odometer_in: isBack ? readingField : z.string().transform(() => undefined),
    notes: endpoints.correctHandover.body.shape.notes,
  })
  const save = useSaveForm({
    schema,
    defaults: {
      picked_up_at: notAhead(booking.start_at),
      odometer_out: '',
      returned_at: notAhead(booking.end_at),
      odometer_in: '',
      notes: booking.notes ?? '',
    },
    askFirst: ({ picked_up_at: from, odometer_out, returned_at: to, odometer_in = odometer_out }) => questionOn(
      goingOut(plate, odometer_out, booking.last_odometer),
      comingBack(odometer_in, { plate, odometer_out, from, to }),
    ),
    ...useBookingAction<z.output<typeof schema>>({
      send: (rental) => (rental.odometer_in === undefined
        ? pickUpBooking(booking.id, { picked_up_at: rental.picked_up_at, odometer_out: rental.odometer_out })
        : correctHandover(booking.id, rental)),
      onDone: ({ state }) => toast.success(t(state === 'returned' ? 'bookings.record.done' : 'bookings.pickup.done')),
      onSettled: onClose,
    }),
  })
  const { control } = save

  return (
    <ActionDialog
      booking={booking}
      title={t('bookings.record.action')}
      confirm={t('bookings.record.confirm')}
      save={save}
      onClose={onClose}
    >
      <FormTime control={control} name="picked_up_at" label={t('bookings.events.fields.picked_up_at')} max={today} />
      <ReadingField
        control={control}
        name="odometer_out"
        label={t('bookings.events.fields.odometer_out')}
        last={booking.last_odometer}
      />
      <Card rows><SwitchRow title={t('bookings.record.isBack')} value={isBack} onChange={setIsBack} /></Card>
      {isBack && (
        <>
          <FormTime control={control} name="returned_at" label={t('bookings.events.fields.returned_at')} max={today} />
          <ReadingField control={control} name="odometer_in" label={t('bookings.events.fields.odometer_in')} />
          <FormText multiline control={control} name="notes" label={t('bookings.return.notes')} />
        </>
      )}
    </ActionDialog>
  )
}

export default RecordDialog
