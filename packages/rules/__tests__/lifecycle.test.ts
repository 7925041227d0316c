import { expect, test } from '@jest/globals'
import { BOOKING_STATES, isNoShow, isOverdue, pickupTimingProblem, stateAllows, stateAt } from '../src'
import { at } from './fixtures'

const start = at(1, 10)
const end = at(2, 10)

test.each([
  ['accept', 'requested'], ['reject', 'requested'], ['pickup', 'accepted'],
  ['cancel', 'accepted'], ['change_unit', 'accepted'], ['return', 'picked_up'],
])('%s is allowed only while %s', (action, state) => {
  expect(BOOKING_STATES.filter((each) => stateAllows(each, action))).toEqual([state])
})

test('only an unanswered request expires, from the very instant', () => {
  expect(stateAt('requested', end, end - 1)).toBe('requested')
  expect(BOOKING_STATES.map((state) => stateAt(state, end, end))).toEqual(['expired', ...BOOKING_STATES.slice(1)])
})

test('from its end, a booking that is out is overdue and one never picked up is a no-show', () => {
  expect(BOOKING_STATES.filter((state) => isOverdue(state, end, end))).toEqual(['picked_up'])
  expect(BOOKING_STATES.filter((state) => isNoShow(state, end, end))).toEqual(['accepted'])
  expect([isOverdue('picked_up', end, end - 1), isNoShow('accepted', end, end - 1)]).toEqual([false, false])
})

test('pick-up runs from an hour before the start until just before the end', () => {
  expect([at(1, 9) - 1, at(1, 9), end - 1, end].map((now) => pickupTimingProblem({ start, end }, now)))
    .toEqual(['too_early', null, null, 'too_late'])
})
