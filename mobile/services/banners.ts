import { type Booking, endpoints } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { newestListed } from '@/services/bookingLists'
import { listedConversation } from '@/services/chat'
import { call } from '@/services/data/api'
import { composedRead, type Read } from '@/services/data/read'
import { caughtUp } from '@/services/data/refetch'
import type { PushMessage } from '@/services/push'

export type BannerSubject = Pick<Booking, 'renter'> & Partial<Pick<Booking, 'car'>>

/** Whom a banner is about. The list on show is about to have that, so the server is asked only if no list has. */
export const readBannerSubject = (client: QueryClient, { kind, id }: PushMessage): Read<BannerSubject> => {
  const listed = (): BannerSubject | undefined =>
    (kind === 'request' ? newestListed(client, id)?.data : listedConversation(client, id))
  const fetch = async (signal: AbortSignal): Promise<BannerSubject> => {
    await caughtUp(client)
    const input = { params: { id }, signal }
    return listed() ?? (kind === 'request' ? call(endpoints.readBooking, input) : call(endpoints.readConversation, input))
  }
  return composedRead(['banners', id], fetch, { initialData: listed, gcTime: 0 })
}
