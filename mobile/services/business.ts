import { type Business, endpoints } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { forgetDrafts } from '@/services/chatDrafts'
import { type BodyOf, call } from '@/services/data/api'
import { composedRead, type Read, type Root } from '@/services/data/read'
import { refetchAfterEvent } from '@/services/data/refetch'
import { type Write, write } from '@/services/data/write'

/** Its status and its selling rules decide what can be accepted, and on which unit. */
const STALE_AFTER_BUSINESS: Root[] = ['business', 'bookings', 'rescues', 'home', 'allotment', 'cars', 'stats']

/** The server also says so when an invitation is answered. */
export const onBusinessChanged = (client: QueryClient): void =>
  refetchAfterEvent(client, [...STALE_AFTER_BUSINESS, 'staff'])

export const readBusiness = (id: string | null | undefined): Read<Business> =>
  composedRead(['business', id], (signal) => call(endpoints.readBusiness, { signal }), { enabled: Boolean(id) })

export const createBusiness = (body: BodyOf<'createBusiness'>): Write<Business> =>
  write(endpoints.createBusiness, { body }, { stale: ['me'] })

export const updateBusiness = (body: BodyOf<'updateBusiness'>): Write<Business> =>
  write(endpoints.updateBusiness, { body }, {
    stale: STALE_AFTER_BUSINESS,
    store: (client, business) => client.setQueryData(readBusiness(business.id).queryKey, business),
  })

/** Wipes what the phone keeps of the business that the user has left. `businessId` is the one they have now, if any. */
export const forgetOtherBusinesses = (client: QueryClient, businessId: string | null | undefined): void => {
  client.removeQueries({ predicate: ({ queryKey: [root, id] }) => root !== 'me' && id !== businessId })
  void forgetDrafts()
}
