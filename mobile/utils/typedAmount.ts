import { PROBLEMS } from '@rental/contract'
import { parseAmount } from '@rental/rules'
import { z } from 'zod'

/** Reads a number as people type it (`Rp 350.000`, `12 500 km`), then checks it with the contract's field. Blank is null where that field allows. */
export const typedAmount = <Field extends z.ZodType>(field: Field, decimals = 0): z.ZodType<z.output<Field>, string> =>
  z.string().transform((typed, context): unknown => {
    if (typed.trim() === '') {
      return field.safeParse(null).success ? null : undefined
    }
    const parsed = parseAmount(typed, decimals)
    if ('problem' in parsed) {
      context.addIssue({ code: 'custom', message: PROBLEMS[parsed.problem] })
      return z.NEVER
    }
    return parsed.value
  }).pipe(field as z.ZodType<z.output<Field>>)
