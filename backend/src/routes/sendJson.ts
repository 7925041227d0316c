import { gzipSync } from 'node:zlib'
import type { Request, Response } from 'express'
import type { Answer } from '../models/accounts/storedAnswers'

export const GZIP = { level: 1, threshold: 4096 }

/** Up to this many bytes, packing an answer takes less time than handing it to another thread and back. */
const PACKED_AT_ONCE = 128 * 1024

/** A larger answer is packed by the app's `compression`. */
export const sendJson = ({ status, body }: Answer, request: Request, response: Response): void => {
  response.statusCode = status
  if (body === null) {
    response.end()
    return
  }
  let bytes = Buffer.from(body)
  if (bytes.length >= GZIP.threshold && bytes.length <= PACKED_AT_ONCE && request.acceptsEncodings('gzip')) {
    bytes = gzipSync(bytes, GZIP)
    response.setHeader('Content-Encoding', 'gzip')
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8').setHeader('Content-Length', bytes.length).end(bytes)
}
