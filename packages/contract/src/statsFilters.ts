import { REQUEST_OUTCOMES } from '@rental/rules'
import { z } from 'zod'
import { anyText, dayField, idField } from './fields'
import { LIMITS } from './limits'

/** One of these words, in any case. */
export const wordAmong = <const Word extends string>(words: readonly Word[]): z.ZodType<Word, string> =>
  z.string().trim().toLowerCase().pipe(z.enum(words))

/** Several values with commas between them. */
const listOf = <Item>(item: z.ZodType<Item, string>, most: number): z.ZodType<Item[], string> => z.string()
  .transform((text) => text.split(',').map((part) => part.trim()).filter(Boolean))
  .pipe(z.array(item).min(1).max(most))

const wholeNumber = (min: number, max: number): z.ZodType<number, number | string> =>
  z.coerce.number<number | string>().int().min(min).max(max)

const yesOrNo = wordAmong(['true', 'false']).transform((word) => word === 'true')

/** The filters of `GET /bookings` that find the bookings behind a figure of Statistics. */
export const figureFilters = z.object({
  /** What became of the request. Direct bookings, and withdrawn and pending requests, have no outcome. */
  outcome: listOf(wordAmong(REQUEST_OUTCOMES), 20).optional(),
  /** Answered after at least, and after less than, this many minutes. */
  waited_from: wholeNumber(0, 60).optional(),
  waited_under: wholeNumber(0, 60).optional(),
  /** The local hour of the day in which it was created. */
  created_hour: wholeNumber(0, 23).optional(),
  /** Rejected with this reason, in any case. */
  reject_reason: anyText(LIMITS.noteLength).optional(),
  /** Rejected with none of the five reasons most given from `created_from` to `created_to`. */
  other_reason: yesOrNo.optional(),
  /** Its booked time touches one of these days. */
  on_days: listOf(dayField, LIMITS.rangeDays).optional(),
  /** The day of its booked end. */
  due_from: dayField.optional(),
  due_to: dayField.optional(),
  /** Whether it is still `accepted` after its end. */
  no_show: yesOrNo.optional(),
  /** It counts in the booked unit-days of these days: of one weekday (1 is Monday), model or unit, if named. */
  held_from: dayField.optional(),
  held_to: dayField.optional(),
  held_weekday: wholeNumber(1, 7).optional(),
  held_car_model_id: idField.optional(),
  held_car_unit_id: idField.optional(),
})
export type FigureFilters = z.output<typeof figureFilters>
