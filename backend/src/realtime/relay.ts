import { createAdapter } from '@socket.io/postgres-adapter'
import type pg from 'pg'
import type { Server } from 'socket.io'
import { createPool } from '../database/connect'
import { SERVING_DEADLINES } from '../database/open'
import { repeat } from '../jobs/repeat'
import { describeFault, logger } from '../utils/logger'
import { dropSockets } from './sockets'

const CHANNEL = 'socket.io#/'
const EVENTS_LOST = 'events:lost'
const PROBE_MS = 10_000

/** PostgreSQL refuses a payload of 8,000 bytes, which the adapter's own threshold lets through. */
const LONGEST_NOTIFY = 7900

export interface Relay {
  /** Waits until the events so far have left. */
  flush: () => Promise<void>
  close: () => Promise<void>
}

/**
 * Carries socket events between the server processes on one PostgreSQL, and resolves once this one hears them.
 * Wherever an event may have been lost, sockets are dropped afterwards:
 * so clients refetch, and a removed member stays out.
 */
export const startRelay = async (io: Server, connectionString: string): Promise<Relay> => {
  // One connection each way keeps events in order.
  const [sending, hearing] = [0, 1].map(() =>
    createPool({ ...SERVING_DEADLINES, connectionString, max: 1, keepAlive: true })) as [pg.Pool, pg.Pool]
  let failed = false
  let listening: pg.PoolClient | undefined

  const query = async (text: string, values?: unknown[]): Promise<pg.QueryResult> => {
    const result = await sending.query(text, values).catch((error: unknown) => {
      if (!failed && !sending.ending) {
        logger.warn(`Live updates are not reaching other processes: ${describeFault(error)}`)
      }
      failed = true
      throw error
    })
    if (failed) {
      failed = false
      io.serverSideEmit(EVENTS_LOST)
      void dropSockets(io)
    }
    return result
  }

  // The adapter never gives a lost connection back to its pool, and does not tell when it is listening again.
  const listen = async (): Promise<pg.PoolClient> => {
    const client = await hearing.connect()
    client.once('end', () => client.release(true))
    await client.query(`listen "${CHANNEL}"`).catch((error: unknown) => {
      void client.end()
      throw error
    })
    void dropSockets(io)
    return (listening = client)
  }
  let first: pg.PoolClient | undefined = await listen()
  const connect = async (): Promise<object> => {
    const client = first ?? await listen()
    first = undefined
    const onEnd = new Set<() => void>()
    client.once('end', () => onEnd.forEach((call) => call()))
    return {
      on: (event: 'end' | 'notification', call: () => void) =>
        (event === 'end' ? onEnd.add(call) : client.on(event, call)),
      removeAllListeners: () => onEnd.clear(),
      query: async () => undefined,
      release: () => void client.end(),
    }
  }

  io.adapter(createAdapter({ query, connect } as unknown as pg.Pool, {
    payloadThreshold: LONGEST_NOTIFY,
    errorHandler: () => undefined,
  }))
  io.on(EVENTS_LOST, () => void dropSockets(io))

  // A connection that only listens would never notice that its peer has vanished.
  const stopProbing = repeat('Checking live updates', PROBE_MS, async () => {
    const client = listening
    await client?.query('select').catch(() => void client.end())
  })

  return {
    flush: () => query('select').then(() => undefined, () => undefined),
    close: async () => {
      void stopProbing()
      await Promise.all([listening?.end(), sending.end(), hearing.end()])
    },
  }
}
