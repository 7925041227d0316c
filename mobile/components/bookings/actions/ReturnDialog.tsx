import { endpoints } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import type { z } from 'zod'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import CorrectionDialog from '@/components/bookings/actions/CorrectionDialog'
import DialogLine from '@/components/bookings/actions/DialogLine'
import HandoverTime from '@/components/bookings/actions/HandoverTime'
import ReadingField from '@/components/bookings/actions/ReadingField'
import FormText from '@/components/form/FormText'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useKilometres } from '@/hooks/useKilometres'
import { comingBack, useReadingQuestion } from '@/hooks/useReadingQuestion'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { returnBooking } from '@/services/bookings'
import { toast } from '@/services/feedback'
import { readingField } from '@/utils/handoverFields'
import { lastLeg } from '@/utils/legs'

const schema = endpoints.returnBooking.body.extend({ odometer_in: readingField })

const ReturnDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const km = useKilometres()
  const questionOn = useReadingQuestion()
  const [correcting, setCorrecting] = useState(false)
  const leg = lastLeg(booking)
  const save = useSaveForm({
    schema,
    defaults: { odometer_in: '', returned_at: null, notes: booking.notes ?? '' },
    askFirst: ({ odometer_in, returned_at: to = null }) => questionOn(comingBack(odometer_in, { ...leg, to })),
    ...useBookingAction<z.output<typeof schema>>({
      send: (body) => returnBooking(booking.id, body),
      onDone: () => toast.success(t('bookings.return.done')),
      onSettled: onClose,
    }),
  })

  // A slip at the pickup often shows only now, when the true reading is refused as too low.
  if (correcting) {
    const resume = (): void => {
      save.form.clearErrors()
      setCorrecting(false)
    }
    return <CorrectionDialog booking={booking} leg={leg} onClose={resume} />
  }
  return (
    <ActionDialog
      booking={booking}
      title={t('bookings.return.title', { plate: leg.plate })}
      confirm={t('bookings.return.confirm')}
      save={save}
      onClose={onClose}
    >
      <DialogLine
        text={t('bookings.return.atPickup', { distance: km(leg.odometer_out ?? 0) })}
        action={t('bookings.handover.correct')}
        onPress={() => setCorrecting(true)}
      />
      <ReadingField autoFocus control={save.control} name="odometer_in" label={t('bookings.pickup.odometer')} />
      <HandoverTime
        control={save.control}
        name="returned_at"
        label={t('bookings.events.fields.returned_at')}
        nowText={t('bookings.return.now')}
        bookedAt={booking.end_at}
      />
      <FormText
        multiline
        control={save.control}
        name="notes"
        label={t('bookings.return.notes')}
        helper={t('bookings.return.notesHint')}
      />
    </ActionDialog>
  )
}

export default ReturnDialog
