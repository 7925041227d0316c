import { canonicalZone } from '@rental/rules'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import {
  blankAsNull, integerIn, latField, lngField, optionalText, pageOf, pageQuery, pastedText, phoneField, requiredText,
  under,
} from './fields'
import { LIMITS } from './limits'
import { PROBLEMS } from './problems'

export const businessStatusSchema = z.enum(['pending_review', 'active', 'suspended'])
export type BusinessStatus = z.infer<typeof businessStatusSchema>

export const businessFields = z.object({
  name: requiredText(LIMITS.nameLength),
  city: requiredText(LIMITS.nameLength),
  address: requiredText(300),
  phone: phoneField,
  time_zone: pastedText(60)
    .overwrite((zone) => canonicalZone(zone) ?? zone)
    .refine(canonicalZone, PROBLEMS.time_zone)
    .optional(),
  lat: latField.nullish(),
  lng: lngField.nullish(),
  bank_name: optionalText(LIMITS.nameLength),
  account_no: blankAsNull(pastedText(50).refine((account) => /^[\da-z .-]*$/i.test(account), PROBLEMS.account_no)),
})

/** `8:00`, and the Indonesian `08.00`, are taken as `08:00`. */
const timeOfDayField = pastedText(5)
  .overwrite((time) => time.replace(/^(\d\d?)[.:]/, (_, hour: string) => `${hour.padStart(2, '0')}:`))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, PROBLEMS.time_of_day)

/** Each is null while it is off. */
export const sellingRulesSchema = z.object({
  /** The least time between two rentals of one unit. While it is off, a unit serves one rental a day. */
  turnaround_minutes: integerIn(LIMITS.turnaroundMinutes, 'turnaround_minutes').nullable(),
  /** The least time from a request to its start. */
  notice_minutes: integerIn(LIMITS.noticeMinutes, 'notice_minutes').nullable(),
  /** The local times of pickups and returns, both included. With `from` after `to`, they cross midnight. */
  handover_hours: z.object({ from: timeOfDayField, to: timeOfDayField }).nullable(),
})
export type SellingRules = z.infer<typeof sellingRulesSchema>

const hasWholePin = ({ lat, lng }: { lat?: number | null, lng?: number | null }): boolean => typeof lat === typeof lng

export const businessSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  phone: z.string(),
  status: businessStatusSchema,
  time_zone: z.string(),
  /** The bank details are left out for staff. */
  bank_name: z.string().nullish(),
  account_no: z.string().nullish(),
  ...sellingRulesSchema.shape,
  currency: z.string(),
  currency_decimals: z.int(),
  created_at: z.string(),
})
export type Business = z.infer<typeof businessSchema>

export const businessEndpoints = defineEndpoints({
  readBusiness: {
    method: 'get',
    path: '/business',
    access: 'user',
    summary: 'The user\'s business; 404 before set-up',
    response: businessSchema,
  },
  createBusiness: {
    method: 'post', path: '/business', access: 'user', creates: true,
    summary: 'Set up a business, which starts in review',
    body: businessFields.refine(hasWholePin, under('lat', 'pin_incomplete')), response: businessSchema,
  },
  updateBusiness: {
    method: 'patch', path: '/business', access: 'owner',
    summary: 'Edit the profile, the payout details or the selling rules',
    body: businessFields.extend(sellingRulesSchema.shape).partial().refine(hasWholePin, under('lat', 'pin_incomplete')),
    response: businessSchema,
  },
  adminListBusinesses: {
    method: 'get', path: '/admin/businesses', access: 'admin', summary: 'List businesses, newest first',
    query: pageQuery.extend({ status: businessStatusSchema.optional() }), response: pageOf(businessSchema),
  },
  adminSetBusinessStatus: {
    method: 'patch', path: '/admin/businesses/:id', access: 'admin', summary: 'Activate or suspend a business',
    body: z.object({ status: businessStatusSchema }), response: businessSchema,
  },
})
