import type { QueryClient, QueryFilters } from '@tanstack/react-query'
import type { Root } from '@/services/data/read'
import { atMost, sleep } from '@/utils/wait'

/** Changes that arrive this close together share one refetch, as a write's answer and its socket event do. */
const GATHER_MS = 150

/** The least time between two refetches that events cause. A report is many times the size of any list. */
const GAP_MS = { lists: 1200, reports: 10_000 }
type Pace = keyof typeof GAP_MS

const REPORTS: Root[] = ['stats']

/** How long an event waits for the answer to this phone's own write, whose echo it may be. */
const ECHO_WAIT_MS = 1500

const CATCH_UP_WAIT_MS = 3000

interface Backlog {
  stale: Set<Root>
  writes: Set<Promise<unknown>>
  latestRefetch: Promise<void>
  /** Set while events wait for their refetch, or it is under way. */
  draining?: Promise<void>
  nextDrainAt: number
}

const backlogs = { lists: new WeakMap<QueryClient, Backlog>(), reports: new WeakMap<QueryClient, Backlog>() }

const backlogOf = (client: QueryClient, pace: Pace = 'lists'): Backlog => {
  const backlog = backlogs[pace].get(client)
    ?? { stale: new Set(), writes: new Set(), latestRefetch: Promise.resolve(), nextDrainAt: 0 }
  backlogs[pace].set(client, backlog)
  return backlog
}

const under = (roots: readonly Root[]): QueryFilters =>
  ({ predicate: ({ queryKey }) => roots.includes(queryKey[0] as Root) })

/** Drops the answers on their way to the focused screen: they may predate a change, and would be taken as fresh. */
export const cancelOnShow = (client: QueryClient, roots: readonly Root[]): Promise<void> =>
  client.cancelQueries({ ...under(roots), type: 'active' })

/** Refetches what the focused screen shows under these roots. The rest is marked, and refetched when it is shown. */
export const refetchNow = async (client: QueryClient, roots: readonly Root[]): Promise<void> => {
  // A list that is being fetched for offline use is better old than missing, so it is marked once it has come.
  const unseen = client.getQueryCache().findAll({ ...under(roots), type: 'inactive', fetchStatus: 'fetching' })
  for (const { queryKey, promise } of unseen) {
    promise?.then(() => client.invalidateQueries({ queryKey, exact: true }), () => undefined)
  }
  await cancelOnShow(client, roots)
  await client.invalidateQueries(under(roots))
}

const refetchBacklog = (client: QueryClient, pace?: Pace): Promise<void> => {
  const backlog = backlogOf(client, pace)
  if (backlog.stale.size > 0) {
    backlog.latestRefetch = refetchNow(client, [...backlog.stale])
    backlog.stale.clear()
  }
  return backlog.latestRefetch
}

/** Each refetch waits for the one before, so that a steady stream of events cannot starve a slow network. */
const drain = async (client: QueryClient, pace: Pace): Promise<void> => {
  const backlog = backlogOf(client, pace)
  while (backlog.stale.size > 0) {
    await sleep(Math.max(GATHER_MS, backlog.nextDrainAt - performance.now()))
    await atMost(ECHO_WAIT_MS, Promise.allSettled(backlog.writes))
    backlog.nextDrainAt = performance.now() + GAP_MS[pace]
    await refetchBacklog(client, pace)
  }
  backlog.draining = undefined
}

const enqueue = (client: QueryClient, pace: Pace, roots: Root[]): void => {
  const backlog = backlogOf(client, pace)
  roots.forEach((root) => backlog.stale.add(root))
  if (backlog.stale.size > 0) {
    backlog.draining ??= drain(client, pace)
  }
}

/** For news from the server: a burst of it causes one refetch soon, and at most one more each `GAP_MS`. */
export const refetchAfterEvent = (client: QueryClient, roots: readonly Root[]): void => {
  enqueue(client, 'lists', roots.filter((root) => !REPORTS.includes(root)))

  // Reports are marked at once, so that one which is opened before its turn does not wait for it.
  const reports = roots.filter((root) => REPORTS.includes(root))
  void client.invalidateQueries({ ...under(reports), refetchType: 'none' })
  const inUse = client.getQueryCache().findAll(under(reports))
    .some((query) => query.isActive() || query.state.fetchStatus === 'fetching')
  enqueue(client, 'reports', inUse ? reports : [])
}

/** Waits until the focused screen has caught up with the events heard so far, but not for ever. */
export const caughtUp = (client: QueryClient): Promise<void> =>
  atMost(CATCH_UP_WAIT_MS, Promise.resolve(backlogOf(client).draining))

/** Refetches once `write` has ended, well or not, and takes the events heard meanwhile along. */
export const refetchAfterWrite = async (
  client: QueryClient,
  roots: readonly Root[],
  write: Promise<unknown>,
): Promise<void> => {
  const { stale, writes } = backlogOf(client)
  const gathered = Promise.allSettled([write]).then(async () => {
    await sleep(GATHER_MS)
    roots.forEach((root) => stale.add(root))
    writes.delete(gathered)
  })
  writes.add(gathered)
  await gathered
  await refetchBacklog(client)
}
