// The data layer's timing, on a clock that the test moves.
import { endpoints } from '@rental/contract'
import { QueryClient, QueryObserver } from '@tanstack/react-query'
import axios, { CanceledError } from 'axios'
import { refetchAfterEvent, refetchAfterWrite } from '@/services/data/refetch'
import { sleep } from '@/utils/wait'

jest.mock('@/services/connection', () => ({ probeServer: async () => {} }))

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** A list on show whose answer takes `answerMs`, and tells which version of the server's data it had when asked. */
const showList = async (answerMs = 50, root = 'bookings') => {
  const client = new QueryClient()
  const server = { version: 0, reads: 0 }
  const queryFn = async () => {
    const { version } = server
    server.reads += 1
    await sleep(answerMs)
    return version
  }
  const observer = new QueryObserver(client, { queryKey: [root], queryFn })
  observer.subscribe(() => {})
  await jest.advanceTimersByTimeAsync(answerMs + 1)
  server.reads = 0
  const change = () => {
    server.version += 1
    refetchAfterEvent(client, [root])
  }
  return { client, server, change, shown: () => observer.getCurrentResult().data }
}

test.each([[1, 50], [5, 250], [10, 999]])('20 events in a second, %d at a time, cause two refetches', async (size, gapMs) => {
  const { server, change, shown } = await showList()
  for (let sent = 0; sent < 20; sent += size) {
    Array.from({ length: size }, change)
    await jest.advanceTimersByTimeAsync(gapMs)
  }
  await jest.advanceTimersByTimeAsync(5000)
  expect([server.reads, shown()]).toEqual([2, 20])
})

test('a report on show follows the first event soon, and then at most every 10 s', async () => {
  const { server, change, shown } = await showList(50, 'stats')
  for (let second = 0; second < 9; second += 1) {
    change()
    await jest.advanceTimersByTimeAsync(1000)
  }
  expect([server.reads, shown()]).toEqual([1, 1])
  await jest.advanceTimersByTimeAsync(2000)
  expect([server.reads, shown()]).toEqual([2, 9])
})

test('a steady stream of events does not starve a slow link', async () => {
  const { change, shown } = await showList(3000)
  for (let sent = 0; sent < 50; sent += 1) {
    change()
    await jest.advanceTimersByTimeAsync(200)
  }
  expect(shown()).toBeGreaterThan(20)
})

test.each([0, 390, 450])('a write answered after 400 ms, with its echo at %d ms, is refetched once', async (echoMs) => {
  const { client, server, change, shown } = await showList()
  void refetchAfterWrite(client, ['bookings'], sleep(400))
  setTimeout(change, echoMs)
  await jest.advanceTimersByTimeAsync(5000)
  expect([server.reads, shown()]).toEqual([1, 1])
})

test('a list that is being fetched for offline use survives an event, and is marked stale', async () => {
  const client = new QueryClient()
  void client.prefetchQuery({ queryKey: ['cars'], queryFn: () => sleep(2000).then(() => 'fleet') })
  refetchAfterEvent(client, ['cars'])
  await jest.advanceTimersByTimeAsync(3000)
  expect(client.getQueryState(['cars'])).toMatchObject({ data: 'fleet', isInvalidated: true })
})

describe('an upload', () => {
  // The network: it moves on every 10 s while `steps` are left, and then either answers or stalls.
  const link = { steps: 0, answers: true }
  const transfer = async (config) => {
    for (let step = 0; step < link.steps; step += 1) {
      await sleep(10_000)
      config.onUploadProgress({})
    }
    return link.answers ? { status: 201, headers: {}, data: { url: '/uploads/1.jpg' }, config } : new Promise(() => {})
  }
  axios.defaults.adapter = (config) => new Promise((resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(new CanceledError()))
    if (config.timeout > 0) {
      setTimeout(reject, config.timeout, new Error('timeout'))
    }
    transfer(config).then(resolve)
  })
  const { call } = require('@/services/data/api')

  test.each([
    ['may take minutes while it moves', true, { url: '/uploads/1.jpg' }],
    ['is given up once it stalls', false, { code: 'no_answer' }],
  ])('%s', async (_, answers, outcome) => {
    Object.assign(link, { steps: 12, answers })
    const ended = jest.fn()
    call(endpoints.upload, { body: new FormData() }).then(ended, ended)
    await jest.advanceTimersByTimeAsync(119_000)
    expect(ended).not.toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(32_000)
    expect(ended.mock.calls[0][0]).toMatchObject(outcome)
  })
})
