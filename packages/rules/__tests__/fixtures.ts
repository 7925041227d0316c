import { addDays, clockAt, daysTouched, DEFAULT_TIME_ZONE, HOUR_MS, startOfDay } from '../src'

export const TODAY = '2027-03-08'
const MIDNIGHT = startOfDay(TODAY, DEFAULT_TIME_ZONE)

/** Days count from today, a Monday; hours are on a Jakarta clock. */
export const day = (offset) => addDays(TODAY, offset)
export const at = (offset, hour = 0) => MIDNIGHT + (offset * 24 + hour) * HOUR_MS

export const clock = clockAt(at(0, 12), DEFAULT_TIME_ZONE)

export const stay = (start, end) => ({ start, end, ...daysTouched({ start, end }, DEFAULT_TIME_ZONE) })
export const request = (start, end, fields = {}) => ({ id: 'request', limit: 'open', ...stay(start, end), ...fields })
export const accepted = (id, unitId, start, end) =>
  ({ id, unitId, state: 'accepted', outAt: null, ...stay(start, end) })
export const pickedUp = (id, unitId, start, end) =>
  ({ ...accepted(id, unitId, start, end), state: 'picked_up', outAt: start })
export const ended = (id, unitId, start, end) => ({ ...pickedUp(id, unitId, start, end), state: 'ended' })

export const unit = (id, fields = {}) => ({ id, plate: `B ${id}`, addedOn: day(-100), retiredOn: null, ...fields })
export const block = (unitId, from, to) => ({ unitId, from: day(from), to: to === null ? null : day(to) })
export const override = (offset, openUnits, note = null) => ({ date: day(offset), openUnits, note })

export const stockOf = (units, fields = {}) => ({
  units: units.map((each) => (typeof each === 'string' ? unit(each) : each)),
  blocks: [],
  overrides: [],
  holds: [],
  turnaroundMinutes: null,
  ...fields,
})
