import type { ReactElement } from 'react'
import PagedList from '@/components/base/PagedList'
import BookingCard from '@/components/bookings/BookingCard'
import { usePagedRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { hasFilters, searchBookings, type SearchFilters } from '@/services/bookingLists'

const SearchResults = ({ text, filters }: { text: string, filters: SearchFilters }): ReactElement => {
  const t = useT()
  const list = usePagedRead(searchBookings(text, filters))
  const message = t(hasFilters(filters) ? 'search.emptyFiltered' : 'search.emptyText')
  return (
    <PagedList
      key={JSON.stringify([text, filters])}
      list={list}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={{ icon: 'search-off', title: t('search.emptyTitle'), message }}
    />
  )
}

export default SearchResults
