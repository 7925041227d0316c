import AsyncStorage from '@react-native-async-storage/async-storage'
import { DAY_MS } from '@rental/rules'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import type { PersistedClient, PersistQueryClientProviderProps } from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { ROOTS } from '@/services/data/read'
import { refetchAfterEvent } from '@/services/data/refetch'
import { CACHE_KEY, tokenStore } from '@/services/session'

const KEEP_MS = 14 * DAY_MS

/** In characters. Android cannot read back an entry of over 2 MB. */
const STORED_LENGTH = 1_000_000
const LARGE_LENGTH = STORED_LENGTH / 4

/** Raise it when a cached answer changes shape: a cache in another format is dropped, not misread. */
const FORMAT = 2

/** A write is never queued while offline, and never repeated by itself. */
const WRITE_DEFAULTS = { retry: false, networkMode: 'always', gcTime: 1000 } as const

/** Signing in caches nothing, but its forms need a client. */
export const signedOutClient = new QueryClient({ defaultOptions: { mutations: WRITE_DEFAULTS } })

type StoredQuery = PersistedClient['clientState']['queries'][number]

const dataLengths = new WeakMap<object, number>()

/** Each answer is measured once: a large fleet's timeline has megabytes, and the cache is written after every fetch. */
const dataLengthOf = ({ state: { data } }: StoredQuery): number => {
  if (typeof data !== 'object' || data === null) {
    return JSON.stringify(data).length
  }
  const length = dataLengths.get(data) ?? JSON.stringify(data).length
  dataLengths.set(data, length)
  return length
}

/** Without the session the app cannot open offline. Statistics and large answers must not push out the daily lists. */
const RANKS: Partial<Record<string, number>> = { me: 1, business: 1, stats: -1 }

const rankOf = (query: StoredQuery): number =>
  RANKS[String(query.queryKey[0])] ?? (dataLengthOf(query) > LARGE_LENGTH ? -1 : 0)

const AS_STORED = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } as const

/** Keeps the newest answers that fit. A list whose last refetch failed is still a good list. */
export const serialize = (stored: PersistedClient): string => {
  let room = STORED_LENGTH
  const queries = [...stored.clientState.queries]
    .sort((a, b) => rankOf(b) - rankOf(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      cached_at: new Date(query.state.dataUpdatedAt).toISOString(),
      state: { ...query.state, ...AS_STORED },
    }))
    .filter((query) => {
      const length = JSON.stringify({ ...query, state: { ...query.state, data: null } }).length + dataLengthOf(query)
      const fits = length <= room
      room -= fits ? length : 0
      return fits
    })
  return JSON.stringify({ ...stored, clientState: { mutations: [], queries } })
}

/** Events are not replayed, so anything may have changed while the socket was down. */
export const onConnected = (client: QueryClient): void => refetchAfterEvent(client, ROOTS)

/** The cache of one sign-in. No other sign-in can read it, and it stops writing once that one has ended. */
export const openCache = (token: string): Pick<PersistQueryClientProviderProps, 'client' | 'persistOptions'> => ({
  client: new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: 30_000, gcTime: KEEP_MS, refetchOnReconnect: 'always' },
      mutations: WRITE_DEFAULTS,
    },
  }),
  persistOptions: {
    maxAge: KEEP_MS,
    buster: `${FORMAT}:${Constants.expoConfig?.version}:${token.slice(-10)}`,
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined && state.status !== 'pending',
      shouldDehydrateMutation: () => false,
    },
    persister: createAsyncStoragePersister({
      key: CACHE_KEY,
      serialize,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        setItem: async (key, value) => tokenStore.get() === token && AsyncStorage.setItem(key, value),
      },
    }),
  },
})
