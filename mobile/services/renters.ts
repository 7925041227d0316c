import { type Customer, endpoints, type RenterProfile, type Review } from '@rental/contract'
import { keepPreviousData } from '@tanstack/react-query'
import type { BodyOf } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'

/** Read at each visit: no event tells of a colleague's rating, or of what the renter did elsewhere. */
export const readRenter = (id: string): Read<RenterProfile> =>
  read('renters', endpoints.readRenter, { params: { id } }, { staleTime: 0 })

export const rateRenter = (body: BodyOf<'createReview'>): Write<Review> =>
  write(endpoints.createReview, { body }, { stale: ['renters', 'bookings'] })

/** The last suggestions stay on show while the next are fetched. */
export const suggestCustomers = (text: string): Read<{ items: Customer[] }> =>
  read('renters', endpoints.suggestCustomers, { query: { q: text } }, { gcTime: 0, placeholderData: keepPreviousData })

export const updateCustomer = (id: string, body: BodyOf<'updateCustomer'>): Write<Customer> =>
  write(endpoints.updateCustomer, { params: { id }, body }, { stale: ['renters', 'bookings', 'home', 'allotment'] })
