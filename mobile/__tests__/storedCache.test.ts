import { dehydrate, QueryClient } from '@tanstack/react-query'
import { serialize } from '@/services/data/cache'

/** The names of the answers that are stored, out of these. Each is newer than the one before. */
const storedOf = (lengths: Record<string, number>): string[] => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })
  Object.entries(lengths).forEach(([name, length], index) =>
    client.setQueryData([name], { text: 'x'.repeat(length) }, { updatedAt: 1 + index }))
  const stored = JSON.parse(serialize({ timestamp: 0, buster: '', clientState: dehydrate(client) }))
  return stored.clientState.queries.map(({ queryKey: [name] }) => name).sort()
}

test('a large answer does not push out the daily lists', () => {
  expect(storedOf({ home: 60_000, bookings: 60_000, timeline: 950_000 })).toEqual(['bookings', 'home'])
})

test('a large answer is kept where there is room', () => {
  expect(storedOf({ home: 60_000, cars: 400_000, timeline: 3_000_000 })).toEqual(['cars', 'home'])
})
