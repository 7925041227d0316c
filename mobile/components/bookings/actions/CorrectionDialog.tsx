import { endpoints } from '@rental/contract'
import type { ReactElement } from 'react'
import type { z } from 'zod'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import ReadingField from '@/components/bookings/actions/ReadingField'
import FormText from '@/components/form/FormText'
import FormTime from '@/components/form/FormTime'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useChanges } from '@/hooks/useChanges'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { comingBack, goingOut, useReadingQuestion } from '@/hooks/useReadingQuestion'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { correctHandover } from '@/services/bookings'
import type { Question } from '@/services/confirm'
import { toast } from '@/services/feedback'
import { readingField } from '@/utils/handoverFields'
import type { Leg } from '@/utils/legs'

const schema = endpoints.correctHandover.body.extend({
  odometer_out: readingField,
  odometer_in: readingField.optional(),
})
type Correction = z.output<typeof schema>

/** Corrects what was entered for one car of a rental. The time of a swap stays as it was. */
const CorrectionDialog = ({ booking, leg, onClose }: BookingDialogProps & { leg: Leg }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const questionOn = useReadingQuestion()
  const stored = {
    picked_up_at: (leg.isFirst && leg.from) || undefined,
    odometer_out: leg.odometer_out ?? 0,
    returned_at: (leg.isLast && leg.to) || undefined,
    odometer_in: leg.odometer_in ?? undefined,
    notes: booking.notes,
  }
  const changesIn = useChanges<Correction>(stored)

  const askFirst = ({ odometer_out, odometer_in, picked_up_at, returned_at }: Correction): Question | undefined => {
    if (odometer_out === stored.odometer_out && odometer_in === stored.odometer_in) {
      return undefined
    }
    const corrected = { ...leg, odometer_out, from: picked_up_at ?? leg.from, to: returned_at ?? leg.to }
    // Once the car is back, the unit's last reading is this rental's own, or a later one.
    return questionOn(odometer_in === undefined
      ? goingOut(leg.plate, odometer_out, booking.last_odometer)
      : comingBack(odometer_in, corrected))
  }

  const save = useSaveForm({
    schema,
    defaults: {
      ...stored,
      odometer_out: format.number(stored.odometer_out),
      odometer_in: stored.odometer_in === undefined ? undefined : format.number(stored.odometer_in),
      notes: stored.notes ?? '',
    },
    askFirst,
    ...useBookingAction<Correction>({
      send: (values) => correctHandover(booking.id, { ...changesIn(values), hold: leg.hold }),
      onDone: () => toast.success(t('bookings.handover.corrected')),
      onSettled: onClose,
    }),
  })
  const field = <Name extends keyof typeof stored>(
    name: Name,
  ): { control: typeof save.control, name: Name, label: string } =>
    ({ control: save.control, name, label: t(`bookings.events.fields.${name as keyof typeof stored}`) })

  return (
    <ActionDialog
      booking={booking}
      title={t('bookings.handover.correctTitle', { plate: leg.plate })}
      confirm={t('common.save')}
      save={save}
      onClose={onClose}
    >
      {stored.picked_up_at && <FormTime {...field('picked_up_at')} max={today} />}
      <ReadingField {...field('odometer_out')} last={leg.to ? undefined : booking.last_odometer} />
      {stored.returned_at && <FormTime {...field('returned_at')} max={today} />}
      {stored.odometer_in !== undefined && <ReadingField {...field('odometer_in')} />}
      <FormText multiline {...field('notes')} />
    </ActionDialog>
  )
}

export default CorrectionDialog
