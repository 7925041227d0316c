import { expect, test } from '@jest/globals'
import { DAY_MS, doubtComingBack, doubtGoingOut, HOUR_MS } from '../src'

test.each([
  [45_210, 45_210, null],
  [47_210, 45_210, null],
  [47_211, 45_210, 'too_far'],
  [452_100, 45_210, 'too_far'],
  [4521, 45_210, 'lower'],
  [452_100, 0, 'too_far'],
  [452_100, null, null],
])('going out at %d after %p is doubted as %p', (reading, last, doubt) => {
  expect(doubtGoingOut(reading, last)).toBe(doubt)
})

test.each([
  [45_400, DAY_MS, null],
  [454_000, DAY_MS, 'too_far'],
  [46_710, 0, null],
  [46_711, HOUR_MS, 'too_far'],
  [48_210, DAY_MS + HOUR_MS, null],
  [60_000, 30 * DAY_MS, null],
])('out at 45,210 and back at %d after %d ms is doubted as %p', (reading, outMs, doubt) => {
  expect(doubtComingBack(reading, 45_210, outMs)).toBe(doubt)
})
