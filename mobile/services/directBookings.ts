import { type AvailableCar, type Booking, endpoints, type ShownPlan } from '@rental/contract'
import { AFTER_BOOKING_WRITE } from '@/services/bookings'
import type { BodyOf, QueryOf } from '@/services/data/api'
import { type Read, read } from '@/services/data/read'
import { type Write, write } from '@/services/data/write'

export type Times = QueryOf<'readAvailability'>

/** A promise to a customer must not rest on an old answer, so none is kept. */
const NEVER_KEPT = { staleTime: 0, gcTime: 0 }

export const readAvailability = (times: Times): Read<{ items: AvailableCar[] }> =>
  read('allotment', endpoints.readAvailability, { query: times }, NEVER_KEPT)

export const planDirectBooking = (carId: string, times: Times): Read<ShownPlan> =>
  read('allotment', endpoints.planDirectBooking, { params: { id: carId }, query: times }, NEVER_KEPT)

export const createDirectBooking = (body: BodyOf<'createDirectBooking'>): Write<Booking> =>
  write(endpoints.createDirectBooking, { body }, AFTER_BOOKING_WRITE)
