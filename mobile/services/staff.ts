import { endpoints, type Invitation, type Me, type Member } from '@rental/contract'
import { storeMe } from '@/services/account'
import type { BodyOf } from '@/services/data/api'
import { amend, type PagedRead, pagedRead, type Read, read } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'

const INVITATIONS_EVERY_MS = 10_000

/** Read at each visit: no event tells that someone has left. */
export const listStaff = (): PagedRead<Member> => ({ ...pagedRead('staff', endpoints.listStaff, {}), staleTime: 0 })

export const inviteStaff = (body: BodyOf<'inviteStaff'>): Write<Member> =>
  write(endpoints.inviteStaff, { body }, { stale: ['staff'] })

export const removeStaff = (memberId: string): Write<void> =>
  write(endpoints.removeStaff, { params: { id: memberId } }, { stale: ['staff'] })

export const leaveBusiness = (ownMemberId: string): Write<void> =>
  write(endpoints.removeStaff, { params: { id: ownMemberId } }, { stale: ['me'] })

/** Asked for again and again while on show: a user with no business has no socket. */
export const listInvitations = (): Read<{ items: Invitation[] }> =>
  read('me', endpoints.listInvitations, {}, { staleTime: 0, refetchInterval: INVITATIONS_EVERY_MS })

const answerInvitation = (endpoint: typeof endpoints.acceptInvitation | typeof endpoints.declineInvitation) =>
  (id: string): Write<Me> => write(endpoint, { params: { id } }, {
    stale: ['me'],
    store: (client, me) => {
      storeMe(client, me)
      amend(client, listInvitations().queryKey, ({ items }) => ({ items: items.filter((item) => item.id !== id) }))
    },
  })

export const acceptInvitation = answerInvitation(endpoints.acceptInvitation)

export const declineInvitation = answerInvitation(endpoints.declineInvitation)
