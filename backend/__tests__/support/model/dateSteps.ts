// The steps that give a booking new dates: the renter's change, the owner's gift of time, and a direct booking's.
import { randomUUID } from 'node:crypto'
import { sellingRefusal } from './bookingSteps'
import { datesClaim, needsMoves } from './fit'
import { carOf } from './holds'
import { act, send, sendClaim, someBooking, someInstant, timesOf, update } from './moves'
import { billFor } from './selling'
import { DAY, HOUR, MINUTE } from './time'

const EARLIEST_START = { marketplace: 5 * MINUTE, direct: 31 * DAY }

const someLive = (game, source) => {
  const booking = someBooking(game, ['accepted', 'picked_up'], (other) => other.source === source)
  return booking?.source === source ? booking : undefined
}

const areInvalid = (world, booking, { start, end }) => end <= Math.max(start, world.now)
  || (start !== booking.start && (booking.state === 'picked_up' || start < world.now - EARLIEST_START[booking.source]))

/** Mostly a later end, and by preference one that needs other bookings moved. */
const someDates = (game, booking, { mayShrink }) => {
  const { world, dice } = game
  const shrinks = mayShrink || dice.chance(15) ? 24 * HOUR : 0
  const drawn = Array.from({ length: 4 }, () => ({
    start: dice.chance(booking.state === 'picked_up' ? 5 : 35)
      ? someInstant(game, booking.start - 24 * HOUR, booking.start + shrinks)
      : booking.start,
    end: someInstant(game, booking.end - shrinks, Math.max(booking.end, world.now) + 36 * HOUR),
  }))
  const isSqueeze = (span) => !areInvalid(world, booking, span) && needsMoves(world, datesClaim(world, booking, span))
  return drawn.find(isSqueeze) ?? drawn[0]
}

const sendDates = async (game, kind, booking, span, sendOf) => {
  const makeRoom = game.dice.chance(60)
  const claim = datesClaim(game.world, booking, span)
  const sent = sendOf({ make_room: makeRoom })
  const unit = await sendClaim(game, kind, sent, { claim, makeRoom, refusal: 'no_unit_free' })
  if (unit) {
    booking.uses.at(-1).unit = unit
  }
  return unit
}

const isSame = (booking, span) => span.start === booking.start && span.end === booking.end

const widen = async (game, booking) => {
  const { world } = game
  const span = someDates(game, booking, { mayShrink: false })
  const sendOf = (more?) => act(game, booking, 'dates', { ...timesOf(span), ...more })
  const encloses = span.start <= booking.agreed.start && booking.agreed.end <= span.end
  const isInvalid = areInvalid(world, booking, span) || !encloses
  if (isInvalid || isSame(booking, span)) {
    await send(game, 'owner\'s dates', sendOf(), isInvalid && 'invalid')
  } else if (await sendDates(game, 'owner\'s dates', booking, span, sendOf)) {
    update(booking, span)
  }
}

const redate = async (game, booking) => {
  const { world, dice } = game
  const span = someDates(game, booking, { mayShrink: true })
  const isInvalid = areInvalid(world, booking, span)
  const total = dice.chance(15) && !isSame(booking, span) ? 750_000 : undefined
  const sendOf = (more?) => act(game, booking, 'dates', { ...timesOf(span), total, ...more })
  if (isInvalid || isSame(booking, span)) {
    await send(game, 'direct dates', sendOf(), isInvalid && 'invalid')
  } else if (await sendDates(game, 'direct dates', booking, span, sendOf)) {
    const bill = billFor(world, booking, span)
    bill.total = total ?? Math.max(0, booking.bill.total + bill.list - booking.bill.list)
    update(booking, { ...span, bill })
  }
}

const askChange = async (game, booking) => {
  const { world, server } = game
  const span = someDates(game, booking, { mayShrink: true })
  const asked = { stockCar: carOf(booking), termsCar: booking.requestedCar, span, present: booking }
  const refusal = areInvalid(world, booking, span) ? 'invalid' : sellingRefusal(world, asked)
  const id = randomUUID()
  const sent = server.marketplace.post(`/marketplace/bookings/${booking.id}/changes`, { id, ...timesOf(span) })
  if (await send(game, 'ask change', sent, refusal)) {
    booking.change = { id, span, state: 'pending', bill: billFor(world, booking, span), expiresAt: world.now + HOUR }
  }
}

const answerChange = async (game, booking) => {
  const { world, dice } = game
  const { change } = booking
  const answer = dice.chance(85) ? 'accept' : 'reject'
  const kind = `${answer} change`
  const sendOf = (body?) => act(game, booking, `changes/${change.id}/${answer}`, body)
  if (change.state !== 'pending') {
    await send(game, kind, sendOf(), 'already_handled')
  } else if (answer === 'reject') {
    await send(game, kind, sendOf())
    change.state = 'rejected'
  } else if (change.span.end <= world.now) {
    await send(game, kind, sendOf(), 'too_late')
  } else if (await sendDates(game, kind, booking, change.span, sendOf)) {
    change.state = 'accepted'
    update(booking, { ...change.span, agreed: change.span, bill: change.bill })
  }
}

const on = (choose, step) => async (game) => {
  const booking = choose(game)
  await (booking && step(game, booking))
  return booking
}

const someAsked = ({ world, dice }) => {
  const asked = world.bookings.filter(({ change }) => change)
  return dice.pick(asked.filter(({ change }) => change.state === 'pending')) ?? dice.pick(asked)
}

export const dateSteps = {
  widen: on((game) => someLive(game, 'marketplace'), widen),
  redate: on((game) => someLive(game, 'direct'), redate),
  askChange: on((game) => someLive(game, 'marketplace'), async (game, booking) => {
    await askChange(game, booking)
    await (booking.change && game.dice.chance(65) && answerChange(game, booking))
  }),
  answerChange: on(someAsked, answerChange),
}
