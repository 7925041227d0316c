import { randomUUID } from 'node:crypto'
import { ok } from './client'

export const CUSTOMER = { name: 'Budi Santoso', phone: '0812 3456 7890' }

export const directBody = (car, start_at, end_at, fields = {}) =>
  ({ id: randomUUID(), car_model_id: car.id, start_at, end_at, customer: CUSTOMER, ...fields })

/** A booking that a member enters for the business's own customer. */
export const directBooking = (member, ...rental: Parameters<typeof directBody>) =>
  ok(member.post('/bookings', directBody(...rental)))
