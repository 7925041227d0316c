import { asTyped, isBlank } from '@rental/rules'
import { z } from 'zod'
import { LIMITS } from './limits'
import { defaultProblem, type Problem, PROBLEMS } from './problems'

z.config({ customError: defaultProblem })

/** The options that make a refinement's failure stand under one field. */
export const under = (field: string, problem: Problem): { path: string[], error: string } =>
  ({ path: [field], error: PROBLEMS[problem] })

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const isStorable = (value: string): boolean =>
  !value.includes('\0') && !/[\ud800-\udfff]/.test(value.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''))

/** Free text. What shows nothing counts as empty. */
export const anyText = (max: number): z.ZodString => z.string()
  .overwrite((text) => (isBlank(text) ? '' : text.trim()))
  .max(max)
  .refine(isStorable, PROBLEMS.bad_characters)

export const requiredText = (max: number): z.ZodString => anyText(max).min(1, PROBLEMS.required)

/** Blank text is stored as null. */
export const blankAsNull = (field: z.ZodString): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  field.transform((value) => value || null).nullable().optional()

export const optionalText = (max: number): ReturnType<typeof blankAsNull> => blankAsNull(anyText(max))

const pasted = z.string().overwrite(asTyped)

/** A code, a number or a plate, without the invisible marks and the typographic forms that pasting brings along. */
export const pastedText = (max: number): z.ZodString => pasted.max(max).refine(isStorable, PROBLEMS.bad_characters)

export const integerIn = ({ min, max }: { min: number, max: number }, problem: Problem): z.ZodNumber =>
  z.number().min(min, PROBLEMS[problem]).max(max, PROBLEMS[problem]).int(PROBLEMS.no_decimals)

const inSaneYears = (value: string): boolean => value >= '1970' && value < '3000'

const ISO_DAY = /(\d{4})-?(\d\d)-?(\d\d)/
const ISO_TIME = /(\d\d)(?::?(\d\d)(?::?(\d\d)(?:[.,](\d{1,9}))?)?)?/
const ISO_OFFSET = /(?:Z|([+-]\d\d)(?::?(\d\d))?)/
const ISO_INSTANT = new RegExp(`^${ISO_DAY.source}[T ]${ISO_TIME.source} ?${ISO_OFFSET.source}$`, 'i')

/** Writes an ISO 8601 time with an offset in the one form that every `Date.parse` reads. Other text stays as it is. */
const inFullForm = (text: string): string => {
  const parts = ISO_INSTANT.exec(text)
  if (!parts) {
    return text
  }
  const [, year, month, day, hour, minute = '00', second = '00', fraction, offsetHours, offsetMinutes = '00'] = parts
  const milliseconds = fraction ? `.${fraction.padEnd(3, '0').slice(0, 3)}` : ''
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z'
  return `${year}-${month}-${day}T${hour}:${minute}:${second}${milliseconds}${offset}`
}

export const idField = z.guid().toLowerCase()

export const dayField = pasted
  .check(z.iso.date(PROBLEMS.date))
  .refine(inSaneYears, PROBLEMS.date)
  .meta({ format: 'date' })

export const instantField = pasted
  .overwrite(inFullForm)
  .check(z.iso.datetime({ offset: true, error: PROBLEMS.instant }))
  .refine(inSaneYears, PROBLEMS.instant)
  .meta({ format: 'date-time' })

export const emailField = pasted
  .toLowerCase()
  .min(1, PROBLEMS.required)
  .max(254)
  .check(z.email({ pattern: z.regexes.html5Email, error: PROBLEMS.email }))

/** For forms that take a new address. `dewi@gmail` is a slip there, though such an account may exist. */
export const newEmailField = emailField.refine((email) => email.split('@')[1]?.includes('.'), PROBLEMS.email_ending)

export const latField = z.number().min(-90).max(90)
export const lngField = z.number().min(-180).max(180)

export const phoneField = pastedText(30)
  .min(1, PROBLEMS.required)
  .refine((phone) => /^[\s(]*\+?(?:[\s().-]*\d){6,15}\)?$/.test(phone), PROBLEMS.phone)

/** The relative address that `POST /uploads` gave. */
export const uploadUrlField = z.string().regex(/^\/uploads\/[0-9a-f]{32}\.jpg$/, PROBLEMS.unknown_image)

export const pageQuery = z.object({
  cursor: anyText(200).optional(),
  limit: z.coerce.number<number | string>().int().min(1).max(LIMITS.page.max).default(LIMITS.page.default),
})

export interface Page<Item> {
  items: Item[]
  next_cursor: string | null
}

export const pageOf = <Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> =>
  z.object({ items: z.array(item), next_cursor: z.string().nullable() })
