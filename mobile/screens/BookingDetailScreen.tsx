import { type ReactElement, useState } from 'react'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import AlreadyHandled from '@/components/bookings/actions/AlreadyHandled'
import AnswerActions from '@/components/bookings/actions/AnswerActions'
import { PickupActions, ReturnActions } from '@/components/bookings/actions/HandoverActions'
import BookingBody from '@/components/bookings/detail/BookingBody'
import type { UnitOption } from '@/components/bookings/UnitChoices'
import { AlreadyHandledContext, useAlreadyHandled } from '@/hooks/useAlreadyHandled'
import { useBooking } from '@/hooks/useBooking'
import { useLatestPassed } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { standingOf, turningPoints } from '@/utils/bookingStanding'

const BookingDetail = ({ id }: { id: string }): ReactElement => {
  const t = useT()
  const query = useBooking(id)
  const booking = query.error?.code === 'not_found' ? undefined : query.data
  const now = useLatestPassed(booking ? turningPoints(booking) : [])
  const [picked, setPicked] = useState<UnitOption>()
  const [alreadyHandled, setAlreadyHandled] = useAlreadyHandled(query.isFetchedAfterMount ? booking : undefined)

  const standing = booking && standingOf(booking, now)
  const actions = booking && standing && (
    (standing.state === 'requested' && <AnswerActions booking={booking} picked={picked} />)
    || (standing.state === 'accepted' && <PickupActions booking={booking} standing={standing} />)
    || (standing.state === 'picked_up' && <ReturnActions booking={booking} />)
  )
  const notice = booking && alreadyHandled && <AlreadyHandled booking={booking} />
  return (
    <AlreadyHandledContext value={setAlreadyHandled}>
      <Screen title={t('bookings.detail.title')} onRefresh={query.refetch} footer={(notice || actions) && <>{notice}{actions}</>}>
        <QueryState query={query}>{(data) => <BookingBody booking={data} standing={standingOf(data, now)} picked={picked} onPick={setPicked} />}</QueryState>
      </Screen>
    </AlreadyHandledContext>
  )
}

/** A link or a banner can point the open screen at another booking, which must start afresh. */
const BookingDetailScreen = ({ route: { params: { id } } }: ScreenProps<'BookingDetail'>): ReactElement => <BookingDetail key={id} id={id} />

export default BookingDetailScreen
