import { endpoints, type Sent } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import Banner from '@/components/base/Banner'
import ActionPair from '@/components/bookings/actions/ActionPair'
import NoUnitFree from '@/components/bookings/actions/NoUnitFree'
import RejectDialog from '@/components/bookings/actions/RejectDialog'
import type { UnitOption } from '@/components/bookings/UnitChoices'
import SaveError from '@/components/form/SaveError'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { acceptBooking } from '@/services/bookings'
import { haptics, toast } from '@/services/feedback'

type AcceptBody = NonNullable<Sent<typeof endpoints.acceptBooking, 'body'>>

const AnswerActions = ({ booking, picked }: { booking: ShownBooking, picked?: UnitOption }): ReactElement => {
  const t = useT()
  const { status } = useSession().business
  const [rejecting, setRejecting] = useState(false)
  const { unit_options: options = [], moves = [] } = booking
  const accept = useWrite(useBookingAction<AcceptBody>({
    send: (body) => acceptBooking(booking.id, body),
    onDone: ({ plate }) => {
      haptics.success()
      toast.success(t('bookings.accept.done', { plate: plate ?? '' }))
    },
  }))

  const pickLost = picked !== undefined && options.length > 0 && !options.some(({ id }) => id === picked.id)
  // Only the user's own choice is named. Otherwise the server picks, so a suggestion that was taken meanwhile does no harm.
  const body: AcceptBody = moves.length > 0 ? { make_room: true } : { unit_id: options.find(({ id }) => id === picked?.id)?.id }
  const refused = accept.failure?.code === 'no_unit_free'
  // A refusal holds for the stock that it was given on; the booking has been read again since.
  const stillNoRoom = options.length === 0 && moves.length === 0

  return (
    <>
      {status !== 'active' && <Banner tone="warning" title={t(`business.${status}.title`)} message={t('errors.business_not_active')} />}
      {pickLost && <Banner tone="warning" message={t('bookings.unit.taken', { plate: picked.plate, instead: options[0]?.plate ?? '' })} />}
      {refused && stillNoRoom && <NoUnitFree carId={booking.car_model_id} fullDays={(booking.days ?? []).filter(({ free }) => free === 0).map(({ date }) => date)} />}
      {refused && moves.length > 0 && <Banner tone="warning" title={t('errors.no_unit_free')} message={t('bookings.stock.moves', { count: moves.length })} />}
      {!refused && <SaveError write={{ ...accept, retry: () => accept.run(body) }} />}
      <ActionPair
        decline={{ label: t('bookings.reject.action'), disabled: accept.busy, onPress: () => setRejecting(true) }}
        main={{
          label: moves.length > 0 ? t('bookings.accept.andMove', { count: moves.length }) : t('bookings.accept.action'),
          disabled: status !== 'active',
          busy: accept.busy,
          onPress: () => accept.run(body),
        }}
      />
      {rejecting && <RejectDialog booking={booking} onClose={() => setRejecting(false)} />}
    </>
  )
}

export default AnswerActions
