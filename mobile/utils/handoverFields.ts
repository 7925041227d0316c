import { type Booking, instantField, odometerField, PROBLEMS } from '@rental/contract'
import { pickupTimingProblem, spanOfTimes } from '@rental/rules'
import type { z } from 'zod'
import { typedAmount } from '@/utils/typedAmount'

export const readingField = typedAmount(odometerField)

/** A time at which this booking's car may have been handed over. */
export const pickupTimeField = (booking: Booking): z.ZodType<string, string> => {
  const booked = spanOfTimes(booking)
  return instantField.refine((time) => pickupTimingProblem(booked, Date.parse(time)) === null, PROBLEMS.pickup_window)
}
