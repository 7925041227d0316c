import { type ReactElement, useState } from 'react'
import Screen from '@/components/base/Screen'
import Segments from '@/components/base/Segments'
import SegmentList, { type Segment, SEGMENTS } from '@/components/bookings/SegmentList'
import ActiveFilters from '@/components/search/ActiveFilters'
import FilterDialog from '@/components/search/FilterDialog'
import SearchField from '@/components/search/SearchField'
import SearchResults from '@/components/search/SearchResults'
import { useNewBookingAction } from '@/hooks/useNewBookingAction'
import { useSettled } from '@/hooks/useSettled'
import { useT } from '@/hooks/useT'
import { hasFilters, type SearchFilters } from '@/services/bookingLists'

/** The four segments; or, while there is a text or a filter, a search across all of them. */
const BookingsScreen = (): ReactElement => {
  const t = useT()
  const newBooking = useNewBookingAction()
  const [segment, setSegment] = useState<Segment>('requests')
  const [typed, setTyped] = useState('')
  const [filters, setFilters] = useState<SearchFilters>({})
  const [choosingFilters, setChoosingFilters] = useState(false)
  const settled = useSettled(typed.trim())
  const text = typed.trim() && settled
  const isSearching = text !== '' || hasFilters(filters)

  const segments = SEGMENTS.map((value) => ({ value, label: t(`bookings.segments.${value}`) }))
  const top = (
    <>
      <SearchField value={typed} onChange={setTyped} onOpenFilters={() => setChoosingFilters(true)} />
      {isSearching
        ? <ActiveFilters filters={filters} onChange={setFilters} />
        : <Segments options={segments} value={segment} onChange={setSegment} />}
    </>
  )
  const apply = (chosen: SearchFilters): void => {
    setFilters(chosen)
    setChoosingFilters(false)
  }

  return (
    <Screen title={t('tabs.Bookings')} actions={[newBooking]} scroll={false} top={top}>
      {isSearching ? <SearchResults text={text} filters={filters} /> : <SegmentList key={segment} segment={segment} />}
      {choosingFilters && <FilterDialog filters={filters} onApply={apply} onClose={() => setChoosingFilters(false)} />}
    </Screen>
  )
}

export default BookingsScreen
