import type { ReactElement } from 'react'
import PagedList from '@/components/base/PagedList'
import Screen from '@/components/base/Screen'
import BookingCard from '@/components/bookings/BookingCard'
import ListSums from '@/components/statistics/ListSums'
import PreventExpiry from '@/components/statistics/PreventExpiry'
import { useSession } from '@/context/SessionContext'
import { useBookingList } from '@/hooks/useBookingList'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readListSums } from '@/services/statistics'

/** The bookings behind a figure. An owner also sees what they add up to. */
const BookingListScreen = ({ route: { params } }: ScreenProps<'BookingList'>): ReactElement => {
  const { title, subtitle, filter } = params
  const t = useT()
  const { isOwner } = useSession()
  const list = useBookingList(filter)
  const { data: sums } = useRead(readListSums(filter), { enabled: isOwner })
  const footer = sums && sums.count > 0 && <ListSums sums={sums} />
  return (
    <Screen title={title} subtitle={subtitle} scroll={false} footer={footer}>
      <PagedList
        list={list}
        ListHeaderComponent={isOwner && filter.state === 'expired' ? <PreventExpiry /> : null}
        renderItem={(booking) => <BookingCard showNet={isOwner} booking={booking} />}
        empty={{
          icon: 'event-note',
          title: t('bookings.empty.filtered.title'),
          message: t('bookings.empty.filtered.message'),
        }}
      />
    </Screen>
  )
}

export default BookingListScreen
