import { endpoints } from '@rental/contract'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import ChoiceChips from '@/components/base/ChoiceChips'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import FormText from '@/components/form/FormText'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { rejectBooking } from '@/services/bookings'
import { haptics, toast } from '@/services/feedback'
import { quickReasons, storedRejectReason } from '@/utils/rejectReasons'

const RejectDialog = ({ booking, onClose }: BookingDialogProps): ReactElement => {
  const t = useT()
  const save = useSaveForm({
    schema: endpoints.rejectBooking.body,
    defaults: { reason: '' },
    ...useBookingAction<{ reason: string }>({
      send: ({ reason }) => rejectBooking(booking.id, { reason: storedRejectReason(reason, t) }),
      onDone: () => {
        haptics.warning()
        toast.success(t('bookings.reject.done'))
      },
      onSettled: onClose,
    }),
  })
  const reason = useWatch({ control: save.control, name: 'reason' })
  const quick = quickReasons(t)
  const toggle = (text: string): void =>
    save.form.setValue('reason', text === reason ? '' : text, { shouldValidate: text !== reason })
  return (
    <ActionDialog
      danger
      booking={booking}
      title={t('bookings.reject.title')}
      confirm={t('bookings.reject.confirm')}
      save={save}
      onClose={onClose}
    >
      <ChoiceChips
        label={t('bookings.reject.quick')}
        options={quick.map((text) => ({ value: text, label: text }))}
        value={reason}
        // A stray tap must not replace the user's own words.
        disabled={reason.trim() !== '' && !quick.includes(reason)}
        onPick={toggle}
      />
      <FormText
        multiline
        control={save.control}
        name="reason"
        label={t('bookings.reject.reason')}
        helper={t('bookings.reject.hint')}
      />
    </ActionDialog>
  )
}

export default RejectDialog
