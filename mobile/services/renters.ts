import { endpoints, type RenterProfile, type Review } from '@rental/contract'
import type { BodyOf } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'

/** Read at each visit: no event tells of a colleague's rating, or of what the renter did elsewhere. */
export const readRenter = (id: string): Read<RenterProfile> =>
  read('renters', endpoints.readRenter, { params: { id } }, { staleTime: 0 })

export const rateRenter = (body: BodyOf<'createReview'>): Write<Review> =>
  write(endpoints.createReview, { body }, { stale: ['renters', 'bookings'] })
