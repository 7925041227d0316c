import type { ErrorRequestHandler } from 'express'
import { ApiError, toApiError } from '../utils/errors'

/** Express marks a path that it cannot decode, or a static file that it will not send, with a 4xx status. */
const isBadPath = (error: unknown): boolean =>
  !(error instanceof ApiError) && ((error as { status?: number }).status ?? 500) < 500

const errorHandler: ErrorRequestHandler = (error: unknown, _request, response, _next) => {
  const { status, body, retryAfterSeconds } = isBadPath(error) ? new ApiError('not_found') : toApiError(error)
  if (response.headersSent) {
    response.destroy()
    return
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds))
  }
  response.status(status).json(body)
}

export default errorHandler
