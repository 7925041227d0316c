import { type Currency, isBlank, parseAmount } from '@rental/rules'
import { z } from 'zod'

/**
 * Reads a number as people type it (`12 500 km`, or with `money`, `Rp 350.000`), then checks it with the contract's
 * field. Blank is null where that field allows.
 */
export const typedAmount = <Field extends z.ZodType>(
  field: Field,
  money?: Currency,
): z.ZodType<z.output<Field>, string> =>
  z.string().transform((typed, context): unknown => {
    if (isBlank(typed)) {
      return field.safeParse(null).success ? null : undefined
    }
    const parsed = parseAmount(typed, money)
    if ('problem' in parsed) {
      context.addIssue({ code: 'custom', message: parsed.problem })
      return z.NEVER
    }
    return parsed.value
  }).pipe(field as z.ZodType<z.output<Field>>)
