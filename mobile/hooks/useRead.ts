import { useIsFocused } from '@react-navigation/native'
import { useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { PagedRead, Pages, Read, ReadOptions } from '@/services/data/read'

/** Shows a service's read. It is kept fresh only while its screen has the focus, and catches up when that returns. */
export const useRead = <Data>(read: Read<Data>, options?: ReadOptions<NoInfer<Data>>): UseQueryResult<Data> =>
  useQuery({ ...read, ...options, subscribed: useIsFocused() })

export interface PagedRows<Item> {
  query: UseInfiniteQueryResult<Pages<Item>>
  items: Item[]
}

/** As `useRead`, for a list that comes a page at a time. */
export const usePagedRead = <Item extends { id: string }>(read: PagedRead<Item>): PagedRows<Item> => {
  const query = useInfiniteQuery({ ...read, subscribed: useIsFocused() })
  const items = useMemo(() => {
    // A row that moves while its list is being paged can arrive twice.
    const rows = query.data?.pages.flatMap((page) => page.items) ?? []
    return [...new Map(rows.map((row) => [row.id, row])).values()]
  }, [query.data])
  return { query, items }
}
