import type { Endpoint, Page } from '@rental/contract'
import type { DataTag, InfiniteData, QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query'
import { type Answer, type CallInput, send, type UncheckedInput } from '@/services/data/api'
import type { Failure } from '@/services/failure'

/** The first element of every cache key. A change makes whole roots stale. */
export const ROOTS = [
  'me', 'business', 'staff', 'home', 'bookings', 'rescues', 'renters', 'cars', 'allotment', 'blocks', 'stats',
  'conversations', 'messages', 'unread', 'banners',
] as const
export type Root = (typeof ROOTS)[number]

export type ReadOptions<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>

/** How one answer is fetched and cached. `useRead` shows it. */
export type Read<Data> = UseQueryOptions<Data> & { queryKey: DataTag<QueryKey, Data, Failure> }

export type Pages<Item> = InfiniteData<Page<Item>>

/** How a list is fetched and cached, a page at a time. `usePagedRead` shows it. */
export interface PagedRead<Item> {
  queryKey: DataTag<QueryKey, Pages<Item>, Failure>
  queryFn: (context: { pageParam: unknown, signal: AbortSignal }) => Promise<Page<Item>>
  initialPageParam: unknown
  getNextPageParam: (page: Page<Item>) => string | null
  staleTime?: number
}

/** For an answer that takes several calls, or that is reshaped before it is cached. */
export const composedRead = <Data>(
  key: [Root, ...unknown[]],
  fetch: (signal: AbortSignal) => Promise<Data>,
  options?: ReadOptions<Data>,
): Read<Data> => ({
  queryKey: key as QueryKey as Read<Data>['queryKey'],
  queryFn: ({ signal }) => fetch(signal),
  ...options,
})

/** One GET, cached under `[root, path, input]`. */
export const read = <E extends Endpoint>(
  root: Root,
  endpoint: E,
  input: CallInput<E>,
  options?: ReadOptions<Answer<E>>,
): Read<Answer<E>> => {
  const fetch = (signal: AbortSignal): Promise<Answer<E>> => send(endpoint, { ...input as UncheckedInput, signal })
  return composedRead([root, endpoint.path, input], fetch, options)
}

type ItemOf<E extends Endpoint> = Answer<E> extends Page<infer Item> ? Item : never

/** A list route, cached under `[root, path, input, 'pages']`. */
export const pagedRead = <E extends Endpoint>(root: Root, endpoint: E, input: CallInput<E>): PagedRead<ItemOf<E>> => {
  const { params, query } = input as UncheckedInput
  return {
    queryKey: [root, endpoint.path, input, 'pages'] as QueryKey as PagedRead<ItemOf<E>>['queryKey'],
    queryFn: ({ pageParam, signal }) => send(endpoint, { params, query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
  }
}

/** Corrects part of each cached answer whose key starts so. The rest is no newer for it, so each keeps its age. */
export const amend = <Data>(
  client: QueryClient,
  queryKey: DataTag<QueryKey, Data, Failure> | [Root, ...unknown[]],
  change: (data: Data, key: QueryKey) => Data,
): void => {
  for (const { queryKey: key, state } of client.getQueryCache().findAll({ queryKey })) {
    if (state.data !== undefined) {
      client.setQueryData(key, change(state.data as Data, key), { updatedAt: state.dataUpdatedAt })
    }
    if (state.isInvalidated) {
      void client.invalidateQueries({ queryKey: key, exact: true, refetchType: 'none' })
    }
  }
}

export const withItems = <Item>(list: Pages<Item>, change: (items: Item[], page: Page<Item>) => Item[]): Pages<Item> =>
  ({ ...list, pages: list.pages.map((page) => ({ ...page, items: change(page.items, page) })) })

/** The rows with `row` in place of its older copy, or else at the end. */
export const withRow = <Row extends { id: string }>(rows: Row[], row: Row): Row[] =>
  rows.some(({ id }) => id === row.id) ? rows.map((old) => (old.id === row.id ? row : old)) : [...rows, row]
