import { type ReactElement, useEffect, useState } from 'react'
import { ActivityIndicator } from 'react-native'
import List, { type ListProps } from '@/components/base/List'
import QueryState from '@/components/base/QueryState'
import { colors } from '@/config/theme'
import type { PagedRows } from '@/hooks/useRead'

interface PagedListProps<Item>
  extends Pick<ListProps<Item>, 'renderItem' | 'empty' | 'ListHeaderComponent' | 'fromBottom' | 'ref'> {
  list: PagedRows<Item>
}

/** A `usePagedRead` with its loading, empty and error states. The next page loads as the end comes near. */
const PagedList = <Item extends { id: string }>({
  list: { query, items }, ...list
}: PagedListProps<Item>): ReactElement => {
  // A refetch cancels a page on its way, and the list asks only once, so the wish is kept until the page is there.
  const [wanted, setWanted] = useState(1)
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query
  const loaded = data?.pages.length ?? 0
  useEffect(() => {
    if (loaded < wanted && hasNextPage && fetchStatus === 'idle' && !isError) {
      void fetchNextPage({ cancelRefetch: false })
    }
  })

  return (
    <QueryState query={{ ...query, refetch: query.isFetchNextPageError ? fetchNextPage : query.refetch }}>
      {() => (
        <List
          items={items}
          onRefresh={query.refetch}
          onEndReached={() => setWanted(loaded + 1)}
          ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={colors.brand} /> : null}
          {...list}
        />
      )}
    </QueryState>
  )
}

export default PagedList
