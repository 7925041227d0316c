import { endpoints, type Member } from '@rental/contract'
import type { BodyOf } from '@/services/data/api'
import { type PagedRead, pagedRead } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'

/** Read at each visit: no event tells that someone has joined or left. */
export const listStaff = (): PagedRead<Member> => ({ ...pagedRead('staff', endpoints.listStaff, {}), staleTime: 0 })

export const inviteStaff = (body: BodyOf<'inviteStaff'>): Write<Member> =>
  write(endpoints.inviteStaff, { body }, { stale: ['staff'] })

export const removeStaff = (memberId: string): Write<void> =>
  write(endpoints.removeStaff, { params: { id: memberId } }, { stale: ['staff'] })

export const leaveBusiness = (ownMemberId: string): Write<void> =>
  write(endpoints.removeStaff, { params: { id: ownMemberId } }, { stale: ['me'] })
