import {
  addDays, changedByPercent, type Day, dayCount, type DayEdit, editedDays, editsLimit, editsTerms,
} from '@rental/rules'
import { z } from 'zod'
import { defineEndpoints } from './endpoint'
import { dayField, idField, integerIn, optionalText, under } from './fields'
import { LIMITS } from './limits'
import { PROBLEMS } from './problems'

/** How many days a calendar shows unless asked for others. */
export const CALENDAR_DAYS = 30

interface Period {
  from: Day
  to?: Day | null
}

/** A check that waits until the fields themselves are sound, so that each fault has one message. */
const rule = <Value>(passes: (value: Value) => boolean, fault: ReturnType<typeof under>): z.core.$ZodCheck<Value> =>
  z.refine<Value>(passes, { ...fault, when: ({ issues }) => issues.length === 0 })

const PERIOD_RULES = [
  rule<Period>(({ from, to }) => !to || to >= from, under('to', 'reversed_range')),
  rule<Period>(({ from, to }) => !to || dayCount({ from, to }) <= LIMITS.rangeDays, under('to', 'range_too_long')),
]

export const calendarRange = z.object({ from: dayField, to: dayField }).check(...PERIOD_RULES)

export const calendarQuery = z.object({ from: dayField.optional(), to: dayField.optional() })

/**
 * The days on which an override or a block may lie. The server and the forms both add these checks to a body's schema.
 */
export const withinReach = (today: Day): z.core.$ZodCheck<Period>[] => {
  const horizon = addDays(today, LIMITS.horizonDays)
  return [
    rule(({ from }) => from >= today, under('from', 'in_the_past')),
    rule(({ from }) => from <= horizon, under('from', 'too_far_ahead')),
    rule(({ to }) => !to || to <= horizon, under('to', 'too_far_ahead')),
  ]
}

export const fleetCloseBody = calendarRange.safeExtend({
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).max(7).nullish(),
  /** Only these days of the range. */
  dates: z.array(dayField).max(LIMITS.rangeDays).nullish(),
  note: optionalText(LIMITS.noteLength),
}).check(
  rule(({ from, to, dates }) => !dates?.some((date) => date < from || date > to), under('dates', 'out_of_range')),
  rule((edit) => editedDays(edit).length > 0, under('weekdays', 'no_days')),
)

/** In every edit, a field that is left out stays as it is, and null clears one. */
const editBody = fleetCloseBody.safeExtend({
  /** Closed days keep their limit of 0, whatever `open_units` says. */
  keep_closed: z.boolean().optional(),
  /** Sets the price to each model's own, raised or lowered by this much. */
  price_percent: z.number().multipleOf(0.01).min(LIMITS.pricePercent.min).max(LIMITS.pricePercent.max).nullish(),
  min_days: integerIn(LIMITS.minDays, 'min_days').nullish(),
  /** False: no pickup or return on these days. */
  handover: z.boolean().optional(),
})

const namesSomething = rule<DayEdit>((edit) => editsLimit(edit) || editsTerms(edit), under('open_units', 'empty_edit'))

const unitLimit = z.int(PROBLEMS.open_units).min(0, PROBLEMS.open_units)

export const overrideBody = editBody.safeExtend({
  /** `all` sets no limit, so it also covers units added later, and keeps the note. Null removes the note too. */
  open_units: z.union([unitLimit, z.literal('all'), z.null()], PROBLEMS.open_units).optional(),
  daily_price: integerIn(LIMITS.dailyPrice, 'daily_price').nullish(),
}).check(
  namesSomething,
  rule(
    (edit) => edit.daily_price === undefined || edit.price_percent === undefined,
    under('price_percent', 'price_or_percent'),
  ),
)
export type OverrideBody = z.output<typeof overrideBody>

export const fleetEditBody = editBody.safeExtend({
  /** Left out: every model, hidden ones included. */
  car_model_ids: z.array(idField).min(1, PROBLEMS.no_cars).nullish(),
  open_units: z.literal(0).nullish(),
}).check(namesSomething)
export type FleetEditBody = z.output<typeof fleetEditBody>

export const atMostUnits = (unitCount: number): z.core.$ZodCheck<Pick<DayEdit, 'open_units'>> =>
  rule(({ open_units }) => typeof open_units !== 'number' || open_units <= unitCount, under('open_units', 'open_units'))

/** A percentage must leave the price of each of the models within the limits of any daily price. */
export const keepsPricesInLimits = (
  cars: { daily_price: number }[],
): z.core.$ZodCheck<Pick<DayEdit, 'price_percent'>> => {
  const isAllowed = (price: number): boolean => price >= LIMITS.dailyPrice.min && price <= LIMITS.dailyPrice.max
  return rule(
    ({ price_percent: percent }) =>
      percent == null || cars.every((car) => isAllowed(changedByPercent(car.daily_price, percent))),
    under('price_percent', 'price_percent'),
  )
}

export const blockReasonSchema = z.enum(['service', 'repair', 'rented_outside', 'own_use'])
export type BlockReason = z.infer<typeof blockReasonSchema>

/** With no `to`, a block lasts until further notice. */
export const blockPeriod = z.object({ unit_id: idField, from: dayField, to: dayField.nullish() }).check(...PERIOD_RULES)

export const blockBody = blockPeriod.safeExtend({
  reason: blockReasonSchema.default('service'),
  note: optionalText(LIMITS.noteLength),
})

/** A field that is left out stays as it is. A `to` of null means until further notice. */
const blockChanges = z.object({
  from: dayField.optional(),
  to: dayField.nullish(),
  reason: blockReasonSchema.optional(),
  note: optionalText(LIMITS.noteLength),
})

export const blockSchema = z.object({
  id: z.string(),
  unit_id: z.string(),
  plate: z.string(),
  from: z.string(),
  to: z.string().nullable(),
  reason: blockReasonSchema,
  note: z.string().nullable(),
})
export type Block = z.infer<typeof blockSchema>

export const blockedBooking = z.object({
  id: z.string(),
  renter_name: z.string(),
  start_at: z.string(),
  end_at: z.string(),
})

const blockPreviewSchema = z.object({
  /** The accepted bookings that the block would put at risk, each with a unit that could take it, if there is one. */
  at_risk: z.array(blockedBooking.extend({ spare_plate: z.string().nullable() })),
  /** The renter who has the unit during the block. */
  still_out: z.array(blockedBooking),
  /** The days that would be shorter than they are now. */
  short_days: z.array(z.object({ date: z.string(), short: z.int() })),
})
export type BlockPreview = z.infer<typeof blockPreviewSchema>

/** What the marketplace is charged and held to on one day. */
export const dayTermsSchema = z.object({
  /** The price in force. */
  daily_price: z.int(),
  /** The fewest billed days of a rental that starts on this day; 1 when there is no minimum. */
  min_days: z.int(),
  /** False: no pickup or return on this day. */
  handover: z.boolean(),
})

const calendarDaySchema = z.object({
  date: z.string(),
  in_service: z.int(),
  open: z.int(),
  booked: z.int(),
  free: z.int(),
  short: z.int(),
  override: z.int().nullable(),
  note: z.string().nullable(),
  /** Pending requests that touch the day. */
  requests: z.int(),
  ...dayTermsSchema.shape,
  /** The price that is set for this date, if any. */
  price_override: z.int().nullable(),
})
export type CalendarDay = z.infer<typeof calendarDaySchema>

const calendarSchema = z.object({
  /** The model's own daily price. */
  base_price: z.int(),
  days: z.array(calendarDaySchema),
  blocks: z.array(blockSchema),
})
export type Calendar = z.infer<typeof calendarSchema>

const fleetRowSchema = z.object({
  car_model_id: z.string(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  active: z.boolean(),
  base_price: z.int(),
  /** Of the units that are not retired. */
  plates: z.array(z.string()),
  days: z.array(calendarDaySchema),
})
export type FleetRow = z.infer<typeof fleetRowSchema>

/** Names a saved edit, for undoing it. */
const savedEdit = z.object({ edit_id: z.string() })

export const allotmentEndpoints = defineEndpoints({
  readCalendar: {
    method: 'get', path: '/cars/:id/allotment', access: 'member',
    summary: 'One model by days: 30 from today unless asked, at most 366',
    query: calendarQuery, response: calendarSchema,
  },
  writeOverrides: {
    method: 'put', path: '/cars/:id/allotment', access: 'owner',
    summary: 'Set or clear the open units, price, minimum days or handover of a range of days',
    body: overrideBody, response: calendarSchema.extend(savedEdit.shape),
  },
  readFleetCalendar: {
    method: 'get', path: '/allotment', access: 'member', summary: 'Every model by days',
    query: calendarQuery, response: z.object({ cars: z.array(fleetRowSchema) }),
  },
  editFleet: {
    method: 'put', path: '/allotment', access: 'owner', summary: 'One edit of a range of days, for every model or some',
    body: fleetEditBody, response: savedEdit,
  },
  closeFleet: {
    method: 'post',
    path: '/allotment/close',
    access: 'owner',
    summary: 'Close every model for a range of days',
    body: fleetCloseBody,
    response: savedEdit,
  },
  undoEdit: {
    method: 'post',
    path: '/allotment/edits/:id/undo',
    access: 'owner',
    summary: 'Undo an edit, unless a later one changed any of its days',
  },
  listBlocks: {
    method: 'get', path: '/cars/:id/blocks', access: 'member', summary: 'The blocks that have not ended, soonest first',
    response: z.object({ blocks: z.array(blockSchema) }),
  },
  previewBlock: {
    method: 'get', path: '/cars/:id/block-preview', access: 'member',
    summary: 'What a block would do, without saving it; with `block_id`, in place of that block',
    query: blockPeriod.safeExtend({ block_id: idField.optional() }), response: blockPreviewSchema,
  },
  createBlock: {
    method: 'post', path: '/cars/:id/blocks', access: 'member', creates: true,
    summary: 'Take a unit out for some days, or until further notice',
    body: blockBody, response: blockSchema,
  },
  updateBlock: {
    method: 'patch', path: '/cars/:id/blocks/:block_id', access: 'member',
    summary: 'Change a block from today on; its past days stay as they were, if need be as a block of their own',
    body: blockChanges, response: blockSchema,
  },
  endBlock: {
    method: 'delete',
    path: '/cars/:id/blocks/:block_id',
    access: 'member',
    summary: 'End a block; the days that have passed stay blocked',
  },
})
