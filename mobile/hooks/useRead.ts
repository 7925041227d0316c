import type { Endpoint, Page } from '@rental/contract'
import {
  type InfiniteData, type QueryKey, useInfiniteQuery, type UseInfiniteQueryResult, useQuery, type UseQueryOptions, type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { type Answer, type CallInput, send, type UncheckedInput } from '@/services/api'
import type { Failure } from '@/services/failure'
import type { QueryRoot } from '@/services/queryKeys'

/** The key under which `useRead` keeps an answer. */
export const readKey = <E extends Endpoint>(root: QueryRoot, endpoint: E, input: CallInput<E>): QueryKey => [root, endpoint.path, input]

/** The key under which `usePagedRead` keeps its pages. */
export const pagesKey = <E extends Endpoint>(root: QueryRoot, endpoint: E, input: CallInput<E>): QueryKey => [...readKey(root, endpoint, input), 'pages']

/** One GET, cached under `root`, which decides what makes it stale. */
export const useRead = <E extends Endpoint>(
  root: QueryRoot,
  endpoint: E,
  input: CallInput<E>,
  options?: Omit<UseQueryOptions<Answer<E>>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Answer<E>> => useQuery({
  queryKey: readKey(root, endpoint, input),
  queryFn: ({ signal }) => send<Answer<E>>(endpoint, { ...(input as UncheckedInput), signal }),
  ...options,
})

type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never

export interface PagedRead<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, Failure>
  items: Item[]
}

/** A list route, a page at a time. */
export const usePagedRead = <E extends Endpoint>(root: QueryRoot, endpoint: E, input: CallInput<E>): PagedRead<ItemOf<E>> => {
  const { params, query: filter } = input as UncheckedInput
  const query = useInfiniteQuery({
    queryKey: pagesKey(root, endpoint, input),
    queryFn: ({ pageParam, signal }) => send<Page<ItemOf<E>>>(endpoint, { params, query: { ...filter, cursor: pageParam }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next_cursor,
  })
  const items = useMemo(() => {
    // A row that moves while its list is being paged can arrive twice.
    const rows = query.data?.pages.flatMap((page) => page.items) ?? []
    return [...new Map(rows.map((row) => [(row as { id: string }).id, row])).values()]
  }, [query.data])
  return { query, items }
}
