import { type BookingState, isActive } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import AlreadyHandled from '@/components/bookings/actions/AlreadyHandled'
import BookingDialogs, { type DialogName } from '@/components/bookings/actions/BookingDialogs'
import MainActions from '@/components/bookings/actions/MainActions'
import BookingBody, { type DetailProps } from '@/components/bookings/detail/BookingBody'
import { AlreadyHandledContext, useAlreadyHandled } from '@/hooks/useAlreadyHandled'
import { useBooking } from '@/hooks/useBooking'
import { useLatestPassed } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { standingOf, turningPoints } from '@/utils/bookingStanding'
import type { Placement } from '@/utils/placements'

const BookingDetail = ({ id }: { id: string }): ReactElement => {
  const t = useT()
  const query = useBooking(id)
  const booking = query.error?.code === 'not_found' ? undefined : query.data
  const now = useLatestPassed(booking ? turningPoints(booking) : [])
  const [picked, setPicked] = useState<Placement>()
  const [alreadyHandled, setAlreadyHandled] = useAlreadyHandled(query.isFetchedAfterMount ? booking : undefined)

  // A dialog belongs to the state in which it was opened, and goes when the booking leaves that.
  const [dialog, setDialog] = useState<{ name: DialogName, state: BookingState }>()
  if (dialog && dialog.state !== booking?.state) {
    setDialog(undefined)
  }

  const detail: DetailProps | undefined = booking && {
    booking,
    standing: standingOf(booking, now),
    picked,
    onPick: setPicked,
    onOpen: (name) => setDialog({ name, state: booking.state }),
  }
  const actions = detail && isActive(detail.standing.state) && (
    <MainActions {...detail} />
  )
  const notice = booking && alreadyHandled && <AlreadyHandled booking={booking} />
  return (
    <AlreadyHandledContext value={setAlreadyHandled}>
      <Screen
        title={t('bookings.detail.title')}
        subtitle={booking && t('bookings.detail.reference', { reference: booking.reference })}
        onRefresh={query.refetch}
        footer={(notice || actions) && <>{notice}{actions}</>}
      >
        <QueryState query={query}>{() => detail && <BookingBody {...detail} />}</QueryState>
      </Screen>
      {booking && dialog && (
        <BookingDialogs name={dialog.name} booking={booking} onClose={() => setDialog(undefined)} />
      )}
    </AlreadyHandledContext>
  )
}

/** A link or a banner can point the open screen at another booking, which must start afresh. */
const BookingDetailScreen = ({ route: { params: { id } } }: ScreenProps<'BookingDetail'>): ReactElement =>
  <BookingDetail key={id} id={id} />

export default BookingDetailScreen
