import pg from 'pg'
import { until } from '../../../testing/until'

/** Holds the locks of a statement, on a connection of its own, until `release` commits it. */
export const holdLocks = async (server, statement, values) => {
  const holder = new pg.Client(server.databaseUrl)
  await holder.connect()
  await holder.query('begin')
  await holder.query(statement, values)
  let released
  return {
    pid: holder.processID,
    release: () => (released ??= holder.query('commit').finally(() => holder.end())),
  }
}

/** A booking's history names who wrote, so this stops a member's writes between their checks and their commit. */
export const pauseWritesOf = (server, member) =>
  holdLocks(server, 'select from users where email = $1 for update', [member.email])

/** How many calls wait for a lock; with a `holder`, for one of its locks. */
export const waitingCalls = async (server, holder?) => (await server.sql(
  `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
    and ($1::int is null or $1 = any(pg_blocking_pids(pid)))`,
  [holder?.pid ?? null],
)).length

export const untilWaiting = (server, count, holder?) =>
  until(async () => expect(await waitingCalls(server, holder)).toBe(count))
