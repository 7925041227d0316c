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

export const anyText = (max: number): z.ZodString => z.string().trim().max(max).refine(isStorable, PROBLEMS.bad_characters)

export const requiredText = (max: number): z.ZodString => anyText(max).min(1, PROBLEMS.required)

/** Blank text is stored as null. */
export const optionalText = (max: number): z.ZodOptional<z.ZodType<string | null, string | null>> =>
  anyText(max).transform((value) => value || null).nullable().optional()

export const integerIn = ({ min, max }: { min: number, max: number }, problem: Problem): z.ZodNumber =>
  z.number().min(min, PROBLEMS[problem]).max(max, PROBLEMS[problem]).int(PROBLEMS.no_decimals)

const inSaneYears = (value: string): boolean => value >= '1970' && value < '3000'

export const idField = z.guid().toLowerCase()
export const dayField = z.iso.date(PROBLEMS.date).refine(inSaneYears, PROBLEMS.date)
export const instantField = z.iso.datetime({ offset: true, error: PROBLEMS.instant }).refine(inSaneYears, PROBLEMS.instant)
export const emailField = z.string().trim().toLowerCase().min(1, PROBLEMS.required).max(254).check(z.email({ pattern: z.regexes.html5Email, error: PROBLEMS.email }))
export const latField = z.number().min(-90).max(90)
export const lngField = z.number().min(-180).max(180)
export const phoneField = requiredText(30).refine((phone) => /^[\s(]*\+?(?:[\s().-]*\d){6,15}\)?$/.test(phone), PROBLEMS.phone)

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
