import { type ReactElement, useState } from 'react'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import ActionPair from '@/components/bookings/actions/ActionPair'
import InactiveNotice from '@/components/bookings/actions/InactiveNotice'
import NoRoom from '@/components/bookings/actions/NoRoom'
import RejectDialog from '@/components/bookings/actions/RejectDialog'
import UnitPickerDialog from '@/components/bookings/UnitPickerDialog'
import SaveError from '@/components/form/SaveError'
import { useSession } from '@/context/SessionContext'
import type { ShownBooking } from '@/hooks/useBooking'
import { useBookingAction } from '@/hooks/useBookingAction'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { acceptBooking, listSubstitutes } from '@/services/bookings'
import { haptics, toast } from '@/services/feedback'
import { type Placement, placementsOf, unitChoiceOf } from '@/utils/placements'

const AnswerActions = ({ booking, picked }: { booking: ShownBooking, picked?: Placement }): ReactElement => {
  const t = useT()
  const isActive = useSession().business.status === 'active'
  const [dialog, setDialog] = useState<'reject' | 'upgrade'>()
  const close = (): void => setDialog(undefined)
  const accept = useWrite(useBookingAction<Placement | undefined>({
    send: (placement) => acceptBooking(booking.id, placement ? unitChoiceOf(placement) : {}),
    onDone: ({ plate }) => {
      haptics.success()
      toast.success(t('bookings.accept.done', { plate: plate ?? '' }))
    },
  }))
  const { obstacles } = booking
  const substitutes = useRead(listSubstitutes(booking.id), { enabled: Boolean(obstacles) }).data?.items

  const placements = placementsOf(booking)
  const chosen = placements.find(({ key }) => key === picked?.key)
  const offered = chosen ?? placements.at(0)
  const moveCount = offered?.moves.length ?? 0
  // A plain suggestion is left to the server, so that it does no harm if it was taken meanwhile.
  const send = (): void => void accept.run(chosen ?? (moveCount > 0 ? offered : undefined))
  const offerUpgrade = (): void => {
    accept.reset()
    setDialog('upgrade')
  }
  // The booking has been read again since a refusal, so its obstacles and moves are those of now.
  const refused = accept.failure?.code === 'no_unit_free'

  return (
    <>
      <InactiveNotice />
      {picked && !chosen && offered && (
        <Banner
          tone="warning"
          message={t('bookings.unit.taken', { plate: picked.unit.plate, instead: offered.unit.plate })}
        />
      )}
      {obstacles && (
        <NoRoom title={t('bookings.stock.noRoom')} refused={refused} carId={booking.car_model_id} obstacles={obstacles}>
          {substitutes?.some(({ upgrade }) => upgrade) && (
            <Button
              small
              writes
              variant="secondary"
              icon="upgrade"
              label={t('bookings.accept.offerUpgrade')}
              onPress={offerUpgrade}
            />
          )}
        </NoRoom>
      )}
      {refused && moveCount > 0 && (
        <Banner
          tone="warning"
          title={t('errors.no_unit_free')}
          message={t('bookings.stock.moves', { count: moveCount })}
        />
      )}
      {!refused && dialog !== 'upgrade' && <SaveError write={accept} />}
      <ActionPair
        decline={{ label: t('bookings.reject.action'), disabled: accept.busy, onPress: () => setDialog('reject') }}
        main={{
          label: moveCount > 0 ? t('bookings.accept.andMove', { count: moveCount }) : t('bookings.accept.action'),
          disabled: !isActive,
          busy: accept.busy,
          onPress: send,
        }}
      />
      {dialog === 'reject' && <RejectDialog booking={booking} onClose={close} />}
      {dialog === 'upgrade' && (
        <UnitPickerDialog
          bookingId={booking.id}
          state="requested"
          title={t('bookings.accept.offerUpgrade')}
          action={t('bookings.accept.withUpgrade')}
          write={accept}
          onChoose={accept.run}
          onClose={close}
        />
      )}
    </>
  )
}

export default AnswerActions
