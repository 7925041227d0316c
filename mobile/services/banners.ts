import type { Booking } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { newestListed } from '@/services/bookingLists'
import { readBooking } from '@/services/bookings'
import { listedConversations, readConversation } from '@/services/chat'
import { composedRead, type Read } from '@/services/data/read'
import { caughtUp } from '@/services/data/refetch'
import { Failure } from '@/services/failure'
import type { PushMessage } from '@/services/push'

export type BannerSubject = Pick<Booking, 'renter'> & Partial<Pick<Booking, 'car'>>

/** The chat list knows who made a request, though not for which car. */
const listedSubject = (client: QueryClient, { kind, id }: PushMessage): BannerSubject | undefined => (kind === 'request'
  ? newestListed(client, id)?.data ?? listedConversations(client).find((row) => row.booking_id === id)
  : listedConversations(client).find((row) => row.id === id))

/** Whom a banner is about. The list on show is about to have that, so the server is asked only if no list has. */
export const readBannerSubject = (client: QueryClient, push: PushMessage): Read<BannerSubject> => {
  const fetch = async (signal: AbortSignal): Promise<BannerSubject> => {
    await caughtUp(client)
    const listed = listedSubject(client, push)
    // A newer banner has taken its place.
    if (signal.aborted) {
      throw new Failure('no_answer')
    }
    return listed ?? (push.kind === 'request'
      ? client.fetchQuery(readBooking(push.id))
      : client.fetchQuery(readConversation(push.id)))
  }
  return composedRead(['banners', push.id], fetch, { initialData: () => listedSubject(client, push), gcTime: 0 })
}
