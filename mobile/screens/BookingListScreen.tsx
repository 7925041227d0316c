import type { ReactElement } from 'react'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import BookingCard from '@/components/bookings/BookingCard'
import NetSums from '@/components/bookings/NetSums'
import { useSession } from '@/context/SessionContext'
import { useBookingList } from '@/hooks/useBookingList'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { serverNow } from '@/services/clock'
import { netKindOf, standingOf } from '@/utils/bookingStanding'

const BookingListScreen = ({ route: { params: { title, filter } } }: ScreenProps<'BookingList'>): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  const list = useBookingList(filter)
  const addsUp = isOwner && list.items.some((booking) => netKindOf(standingOf(booking, serverNow())))
  // The sum of only some pages would pass for the whole.
  const sums = list.query.hasNextPage ? <Text color="muted" align="center">{t('bookings.sums.partial')}</Text> : <NetSums bookings={list.items} />
  return (
    <Screen title={title} scroll={false} footer={addsUp && sums}>
      <PagedList
        list={list}
        renderItem={(booking) => <BookingCard showNet={isOwner} booking={booking} />}
        empty={{ icon: 'event-note', title: t('bookings.empty.filtered.title'), message: t('bookings.empty.filtered.message') }}
      />
    </Screen>
  )
}

export default BookingListScreen
