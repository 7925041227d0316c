import { promisify } from 'node:util'
import { gzip, gzipSync } from 'node:zlib'
import type { Request, Response } from 'express'
import type { Answer } from '../models/accounts/storedAnswers'

export const GZIP = { level: 1, threshold: 4096 }

/** Up to this many bytes, packing an answer takes less time than handing it to another thread and back. */
const PACKED_AT_ONCE = 48 * 1024

const gzipAside = promisify(gzip)

/** One large chunk saves further trips between the threads. */
const pack = async (bytes: Buffer): Promise<Buffer> =>
  (bytes.length <= PACKED_AT_ONCE ? gzipSync(bytes, GZIP) : gzipAside(bytes, { chunkSize: bytes.length >> 2, ...GZIP }))

/** The answer is whole, so it needs none of the streams that `compression` would put in its way. */
export const sendJson = async ({ status, body }: Answer, request: Request, response: Response): Promise<void> => {
  response.status(status)
  if (body === null) {
    response.end()
    return
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8')
  if (body.length >= GZIP.threshold && request.acceptsEncodings('gzip')) {
    const packed = await pack(Buffer.from(body))
    response.setHeader('Content-Encoding', 'gzip').end(packed)
  } else {
    response.end(body)
  }
}
