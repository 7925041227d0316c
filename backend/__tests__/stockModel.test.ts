// Random runs of every write that changes stock, through the real routes, against the oracle in support/model.
// MODEL_GAMES=300 plays longer, and MODEL_SEED=57 starts at that game.
import { play } from './support/model/game'
import { serverForFile } from './support/suite'

const server = serverForFile()

const USUAL_GAMES = 20
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 0)
const GAMES = Number(process.env.MODEL_GAMES ?? USUAL_GAMES)

/** Each starts shortly before a month ends or the clocks change. Santiago's change at midnight. */
const SETTINGS = [
  { zone: 'Asia/Jakarta', start: '2027-03-30T09:00:00+07:00' },
  { zone: 'Europe/Berlin', start: '2027-10-29T09:00:00+02:00' },
  { zone: 'America/Santiago', start: '2027-09-03T09:00:00-04:00' },
  { zone: 'America/Santiago', start: '2027-04-02T09:00:00-03:00' },
]

const seen = []

it.each(Array.from({ length: GAMES }, (_, index) => FIRST_SEED + index))(
  'game %i: each write gets the answer that the rules give, and no unit has two renters',
  (seed) => play(server, { ...SETTINGS[seed % SETTINGS.length], seed, seen }),
)

const SUCCESSES = [
  'request', 'accept plain', 'accept named', 'accept make_room', 'accept substitute', 'reject', 'withdraw', 'cancel',
  'renter cancel', 'unit named', 'unit make_room', 'unit substitute', 'rescue', 'pickup', 'pickup back-dated', 'return',
  'return back-dated', 'swap', 'correction', 'whole recording', 'undo pickup', 'undo return', 'direct plain',
  'direct named', 'direct make_room', 'direct back-dated', 'direct dates', 'owner\'s dates', 'ask change',
  'accept change', 'reject change', 'block', 'edit block', 'end block', 'override', 'undo edit', 'add unit',
  'turnaround', 'price', 'base price', 'minimum days', 'no handover', 'notice', 'hours',
]

/** Each pair is the start of a kind of write, and what came of it. */
const OUTCOMES = [
  ...SUCCESSES.map((kind) => [kind, 'ok']),
  ...['accept', 'direct', 'unit', 'rescue', 'swap', 'undo return'].map((kind) => [kind, 'moved another']),
  ...['accept', 'direct', 'owner\'s dates'].map((kind) => [kind, 'no_unit_free']),
  ...['unit', 'rescue', 'swap', 'pickup', 'undo return'].map((kind) => [kind, 'unit_unavailable']),
  ['request', 'not_bookable'],
  ['request', 'price_changed'],
  ['retire', 'has_active_bookings'],
  ['undo', 'too_late'],
  ['caution', 'tight'],
  ['caution', 'overdue'],
]

;(GAMES >= USUAL_GAMES ? it : it.skip)('the games reach each kind of write, and its main outcomes', () => {
  const isReached = ([kind, word]) => seen.some((entry) => entry.startsWith(kind) && entry.endsWith(`: ${word}`))
  expect(OUTCOMES.filter((outcome) => !isReached(outcome))).toEqual([])
})
