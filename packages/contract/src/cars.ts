import { type Day, plateKey, readPlateList } from '@rental/rules'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { integerIn, pageOf, pageQuery, requiredText, uploadUrlField } from './fields'
import { LIMITS } from './limits'
import { PROBLEMS } from './problems'

export const transmissionSchema = z.enum(['manual', 'automatic'])
export const fuelSchema = z.enum(['petrol', 'diesel', 'electric', 'hybrid'])
const unitStatusSchema = z.enum(['available', 'maintenance', 'retired'])
export type Transmission = z.infer<typeof transmissionSchema>
export type Fuel = z.infer<typeof fuelSchema>
export type UnitStatus = z.infer<typeof unitStatusSchema>

/** Whether nothing came along with the plate: no second one, no row number and no other column. */
const isOnePlate = (text: string): boolean => plateKey(readPlateList(text).plates[0] ?? '') === plateKey(text)

/** Kept as it was typed. */
export const plateField = requiredText(LIMITS.plateLength)
  .refine(plateKey, PROBLEMS.plate)
  .refine(isOnePlate, { error: PROBLEMS.one_plate, when: ({ issues }) => issues.length === 0 })

const yearField = z.int().min(LIMITS.firstYear, PROBLEMS.year)

/** Up to next year by the business's calendar. The server and the form use this in place of the body's `year`. */
export const yearFieldOn = (today: Day): z.ZodNumber => yearField.max(Number(today.slice(0, 4)) + 1, PROBLEMS.year)

export const carFields = z.object({
  make: requiredText(LIMITS.nameLength),
  model: requiredText(LIMITS.nameLength),
  year: yearField,
  transmission: transmissionSchema,
  seats: integerIn(LIMITS.seats, 'seats'),
  fuel: fuelSchema,
  daily_price: integerIn(LIMITS.dailyPrice, 'daily_price'),
  driver_price: integerIn(LIMITS.driverPrice, 'driver_price').nullish(),
  photos: z.array(uploadUrlField).max(LIMITS.photosPerCar).optional(),
})

export const newCarBody = carFields.extend({
  plates: z.array(plateField).min(1, PROBLEMS.plates_missing).max(LIMITS.unitsPerCar),
})

const unitSchema = z.object({
  id: z.string(),
  plate: z.string(),
  status: unitStatusSchema,
  /** Present while another unit of the business, in any model, has the same plate but for its punctuation. */
  twin: z.literal(true).optional(),
})
export type Unit = z.infer<typeof unitSchema>

export const carModelSchema = z.object({
  id: z.string(),
  business_id: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  transmission: transmissionSchema,
  seats: z.int(),
  fuel: fuelSchema,
  daily_price: z.int(),
  driver_price: z.int().nullable(),
  photos: z.array(z.string()),
  active: z.boolean(),
})
export type CarModel = z.infer<typeof carModelSchema>

const carSchema = carModelSchema.extend({ units: z.array(unitSchema), free_today: z.int() })
export type Car = z.infer<typeof carSchema>

export const carEndpoints = defineEndpoints({
  listCars: {
    method: 'get', path: '/cars', access: 'member', summary: 'The fleet, in the order added', query: pageQuery,
    response: pageOf(carSchema),
  },
  createCar: {
    method: 'post', path: '/cars', access: 'owner', summary: 'Add a car model with its units', creates: true,
    body: newCarBody, response: carSchema,
  },
  readCar: { method: 'get', path: '/cars/:id', access: 'member', summary: 'One car model', response: carSchema },
  updateCar: {
    method: 'patch', path: '/cars/:id', access: 'member',
    summary: 'Edit a car; only the owner changes prices or hides it',
    body: carFields.extend({ active: z.boolean() }).partial(), response: carSchema,
  },
  deleteCar: {
    method: 'delete', path: '/cars/:id', access: 'owner',
    summary: 'Delete a car that has no active bookings; its history stays',
  },
  addUnit: {
    method: 'post', path: '/cars/:id/units', access: 'member', summary: 'Add a unit', creates: true,
    body: z.object({ plate: plateField }), response: unitSchema,
  },
  updateUnit: {
    method: 'patch', path: '/cars/:id/units/:unit_id', access: 'member',
    summary: 'Rename a unit or set its status; only the owner retires one',
    body: z.object({ plate: plateField, status: unitStatusSchema }).partial(), response: unitSchema,
  },
  upload: {
    method: 'post', path: '/uploads', access: 'member', summary: 'Store an image of at most 10 MB', creates: true,
    upload: true,
    response: z.object({ url: z.string() }),
  },
})
