import {
  type ErrorBody, type ErrorCode, ERRORS, fieldErrors, idField, type Problem, PROBLEM_TEXTS,
} from '@rental/contract'
import type { z } from 'zod'
import { describeFault, logger, traceFault } from './logger'

interface Refusal extends Pick<ErrorBody, 'details'> {
  message?: string
  /** What is wrong with each field. The answer has both the codes and their sentences. */
  problems?: Record<string, Problem>
  retryAfterSeconds?: number
  cause?: unknown
}

const inEnglish = (problems: Record<string, Problem>): Record<string, string> =>
  Object.fromEntries(Object.entries(problems).map(([field, problem]) => [field, PROBLEM_TEXTS[problem]]))

/** An answer other than success. Thrown inside a transaction, it also rolls everything back. */
export class ApiError extends Error {
  readonly status: number
  readonly body: ErrorBody
  readonly retryAfterSeconds: number | undefined

  constructor(code: ErrorCode, refusal: Refusal = {}) {
    const { message = ERRORS[code].message, problems, details, retryAfterSeconds, cause } = refusal
    super(message, { cause })
    this.status = ERRORS[code].status
    this.body = { code, message, fields: problems && inEnglish(problems), field_codes: problems, details }
    this.retryAfterSeconds = retryAfterSeconds
  }
}

/** Something that the operator must mend. A command prints its message alone, with no stack. */
export class StartupError extends Error {}

export const invalid = (field: string, problem: Problem): ApiError =>
  new ApiError('invalid', { message: PROBLEM_TEXTS[problem], problems: { [field]: problem } })

export const found = <Thing>(thing: Thing | null | undefined): Thing => {
  if (thing == null) {
    throw new ApiError('not_found')
  }
  return thing
}

/** A malformed id names nothing, so it is a 404. */
export const idOf = (text: unknown): string => found(idField.safeParse(text).data)

/**
 * The id that a body or a query gives in this field, if any.
 * Read it before the other fields, so that 404 comes before 422.
 */
export const namedId = (input: Record<string, unknown> | undefined, field: string): string | undefined =>
  (typeof input?.[field] === 'string' && input[field] !== '' ? idOf(input[field]) : undefined)

export const checked = <Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> => {
  const result = schema.safeParse(input)
  if (!result.success) {
    throw new ApiError('invalid', { problems: fieldErrors(result.error) })
  }
  return result.data
}

/** What a caller is told of any failure. Faults of the server are logged here, and never described to the caller. */
export const toApiError = (error: unknown): ApiError => {
  const answer = error instanceof ApiError ? error : new ApiError('internal', { cause: error })
  // A call that was turned away for load has a time to come back. Its lane logs that, once for many.
  if (answer.status >= 500 && !answer.retryAfterSeconds) {
    logger.error(answer.status === 500 ? traceFault(answer.cause) : describeFault(answer))
  }
  return answer
}

/** The database or the disk is out of reach, so that asking it more would only add to the wait. */
export const isUnavailable = (error: unknown): boolean => error instanceof ApiError && error.status === 503
