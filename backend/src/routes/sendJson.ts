import { promisify } from 'node:util'
import { gzip, gzipSync } from 'node:zlib'
import type { Request, Response } from 'express'
import type { Answer } from '../models/accounts/storedAnswers'
import type { InFlight } from '../utils/inFlight'

export const GZIP = { level: 1, threshold: 4096 }

/** Up to these bytes, packing an answer costs less than handing it to another thread: alone, and among other calls. */
const PACKED_AT_ONCE = { alone: 256 * 1024, busy: 24 * 1024 }

interface Answering {
  request: Request
  response: Response
  inFlight: InFlight
}

const gzipAside = promisify(gzip)

/** One large chunk saves further trips between the threads. */
const pack = async (bytes: Buffer, { count }: InFlight): Promise<Buffer> =>
  (bytes.length <= PACKED_AT_ONCE[count > 1 ? 'busy' : 'alone']
    ? gzipSync(bytes, GZIP)
    : gzipAside(bytes, { chunkSize: bytes.length >> 2, ...GZIP }))

/** The answer is whole, so it needs none of the streams that `compression` would put in its way. */
export const sendJson = async ({ status, body }: Answer, { request, response, inFlight }: Answering): Promise<void> => {
  response.status(status)
  if (body === null) {
    response.end()
    return
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8')
  if (body.length >= GZIP.threshold && request.acceptsEncodings('gzip')) {
    const packed = await pack(Buffer.from(body), inFlight)
    response.setHeader('Content-Encoding', 'gzip').end(packed)
  } else {
    response.end(body)
  }
}
