import { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Response } from 'express'

export type Pieces = AsyncIterable<string | Buffer>

type InTurn = <Result>(work: () => Promise<Result>) => Promise<Result>

/** Each piece is made in a turn of its own, so that a slow download holds up no report. */
const madeInTurns = async function* (pieces: Pieces, inTurn: InTurn): Pieces {
  const source = pieces[Symbol.asyncIterator]()
  try {
    for (let next = await inTurn(() => source.next()); !next.done; next = await inTurn(() => source.next())) {
      yield next.value
    }
  } finally {
    await source.return?.()
  }
}

/** A failure part way drops the connection, so half a file is never taken for the whole. A caller may leave. */
export const sendFile = async (pieces: Pieces, response: Response, inTurn: InTurn): Promise<void> => {
  const file = Readable.from(madeInTurns(pieces, inTurn), { highWaterMark: 1 })
  await pipeline(file, response).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
      throw error
    }
  })
}
