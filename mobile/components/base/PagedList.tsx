import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'
import List, { type ListProps } from '@/components/base/List'
import QueryState from '@/components/base/QueryState'
import { colors } from '@/config/theme'
import type { PagedRead } from '@/hooks/useRead'

interface PagedListProps<Item> extends Pick<ListProps<Item>, 'renderItem' | 'empty' | 'ListHeaderComponent' | 'fromBottom' | 'ref'> {
  list: PagedRead<Item>
}

/** A `usePagedRead` with its loading, empty and error states. The next page loads as the end comes near. */
const PagedList = <Item extends { id: string }>({ list: { query, items }, ...list }: PagedListProps<Item>): ReactElement => (
  <QueryState query={{ ...query, refetch: query.isFetchNextPageError ? query.fetchNextPage : query.refetch }}>
    {() => (
      <List
        items={items}
        onRefresh={query.refetch}
        onEndReached={async () => {
          // Asking for a page during a refetch only joins that refetch.
          const latest = query.isRefetching ? await query.fetchNextPage({ cancelRefetch: false }) : query
          if (latest.hasNextPage && !latest.isError) {
            await query.fetchNextPage({ cancelRefetch: false })
          }
        }}
        ListFooterComponent={query.isFetchingNextPage ? <ActivityIndicator color={colors.brand} /> : null}
        {...list}
      />
    )}
  </QueryState>
)

export default PagedList
