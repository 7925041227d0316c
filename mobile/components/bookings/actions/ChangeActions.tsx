import { type DateChange, endpoints } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import type { z } from 'zod'
import Text from '@/components/base/Text'
import ActionDialog, { type BookingDialogProps } from '@/components/bookings/actions/ActionDialog'
import ActionPair from '@/components/bookings/actions/ActionPair'
import InactiveNotice from '@/components/bookings/actions/InactiveNotice'
import NoRoom from '@/components/bookings/actions/NoRoom'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useFormat } from '@/hooks/useFormat'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { acceptChange, rejectChange } from '@/services/bookings'
import { haptics, toast } from '@/services/feedback'

const schema = endpoints.rejectChange.body

const RejectChangeDialog = (
  { booking, change, onClose }: BookingDialogProps & { change: DateChange },
): ReactElement => {
  const t = useT()
  const format = useFormat()
  const save = useSaveForm({
    schema,
    defaults: { reason: '' },
    ...useBookingAction<z.output<typeof schema>>({
      send: (body) => rejectChange(booking.id, body, { change_id: change.id }),
      onDone: () => {
        haptics.warning()
        toast.success(t('bookings.change.rejected'))
      },
      onSettled: onClose,
    }),
  })
  return (
    <ActionDialog
      danger
      booking={booking}
      title={t('bookings.change.rejectTitle')}
      confirm={t('bookings.change.rejectConfirm')}
      save={save}
      onClose={onClose}
    >
      <Text>{t('bookings.change.rejectMessage', { dates: format.span(booking.start_at, booking.end_at) })}</Text>
      <FormText multiline control={save.control} name="reason" label={t('bookings.cancel.reason')} />
    </ActionDialog>
  )
}

/** The answer to a renter's change of dates. */
const ChangeActions = ({ booking, change }: { booking: ShownBooking, change: DateChange }): ReactElement => {
  const t = useT()
  const isActive = useSession().business.status === 'active'
  const [rejecting, setRejecting] = useState(false)
  const { plan, obstacles } = booking.change_outlook ?? {}
  const moveCount = plan?.moves.length ?? 0
  const accept = useWrite(useBookingAction<boolean>({
    send: (make_room) => acceptChange(booking.id, { make_room }, { change_id: change.id }),
    onDone: () => {
      haptics.success()
      toast.success(t('bookings.change.accepted'))
    },
  }))
  const refused = accept.failure?.code === 'no_unit_free'

  return (
    <>
      <InactiveNotice />
      {obstacles && (
        <NoRoom
          title={t('bookings.stock.noRoomForDates')}
          refused={refused}
          carId={booking.car_model_id}
          obstacles={obstacles}
        />
      )}
      {!refused && <SaveError write={accept} />}
      <ActionPair
        decline={{ label: t('bookings.reject.action'), disabled: accept.busy, onPress: () => setRejecting(true) }}
        main={{
          label: moveCount > 0 ? t('bookings.accept.andMove', { count: moveCount }) : t('bookings.change.accept'),
          disabled: !isActive,
          busy: accept.busy,
          onPress: () => accept.run(moveCount > 0),
        }}
      />
      {rejecting && <RejectChangeDialog booking={booking} change={change} onClose={() => setRejecting(false)} />}
    </>
  )
}

export default ChangeActions
