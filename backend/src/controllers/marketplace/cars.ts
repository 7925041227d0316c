import { type OfferedCar, offeredCarSchema, type OfferedQuote } from '@rental/contract'
import {
  addDays, type Clock, clockAt, daysAround, earlierDay, hasRoomFor, hasRoomNearby, isDayOffered, laterDay, quote,
  spanOfTimes, stockDays, termsOn, utcDay,
} from '@rental/rules'
import { cursorAfter } from '../../database/paging'
import type { Db } from '../../database/tables'
import { findOffer, OFFER_ORDER, type OfferRow, pageOfOffers } from '../../models/marketplace/offers'
import { loadOnSale } from '../../models/marketplace/onSale'
import { loadOfferedStocks } from '../../models/stock/stockAhead'
import { ApiError, found } from '../../utils/errors'
import { requireRentable } from '../bookings/dateChecks'
import type { Controller } from '../controller'
import { calendarDaysAsked } from '../stock/calendarDays'
import { type Asked, judgeRequest } from './checks'

/** Keeps only the fields that the contract lists for the marketplace. */
const toOfferedCar = (offer: OfferRow): OfferedCar => offeredCarSchema.parse(offer)

/** What a request for one car would meet: its refusal, or its price and whether Accept would find it a unit. */
type Appraisal = ApiError | (OfferedQuote & { available: boolean })

/** One appraisal for each offer. The days around the rental settle most; only the rest have all their stock read. */
const appraise = async (db: Db, offers: OfferRow[], asked: Asked, now: number): Promise<Appraisal[]> => {
  if (offers.length === 0) {
    return []
  }
  const { span } = asked
  const zones = [...new Set(offers.map(({ business }) => business.time_zone))]
  const clocks = new Map(zones.map((zone) => [zone, clockAt(now, zone)]))
  const clockOf = ({ business }: OfferRow): Clock => found(clocks.get(business.time_zone))
  const days = zones.map((zone) => daysAround(span, zone))
    .reduce((a, b) => ({ from: earlierDay(a.from, b.from), to: laterDay(a.to, b.to) }))
  const onSale = await loadOnSale(db, offers.map(({ id }) => id), days)

  const judged = offers.map((offer) => {
    const tariff = judgeRequest(onSale(offer.id), asked, clockOf(offer))
    const hasRoom = tariff instanceof ApiError ? false : hasRoomNearby(onSale(offer.id).stock, span, clockOf(offer))
    return { offer, tariff, hasRoom }
  })
  const unsettledIds = judged.filter(({ hasRoom }) => hasRoom === null).map(({ offer }) => offer.id)
  // No zone's today is before yesterday in UTC.
  const earliest = { now, today: addDays(utcDay(now), -1) }
  const stockOf = unsettledIds.length > 0 ? await loadOfferedStocks(db, unsettledIds, earliest) : undefined

  return judged.map(({ offer, tariff, hasRoom }) => {
    if (tariff instanceof ApiError) {
      return tariff
    }
    const clock = clockOf(offer)
    const price = quote(span, clock.zone, tariff)
    const available = hasRoom ?? hasRoomFor(found(stockOf)(offer.id), span, clock)
    return { total: price.total, days: price.days, lines: price.lines, available }
  })
}

interface Match {
  offer: OfferRow
  quote?: OfferedQuote
}

const keepBookable = async (db: Db, offers: OfferRow[], asked: Asked, now: number): Promise<Match[]> => {
  const appraisals = await appraise(db, offers, asked, now)
  return offers.flatMap((offer, index) => {
    const appraisal = found(appraisals[index])
    if (appraisal instanceof ApiError || !appraisal.available) {
      return []
    }
    return { offer, quote: { total: appraisal.total, days: appraisal.days, lines: appraisal.lines } }
  })
}

export const searchCars: Controller<'searchCars'> = async ({ db, settings, query }) => {
  const { city, start_at, end_at, limit, cursor } = query()
  const now = Date.now()
  const feePercent = settings.PLATFORM_FEE_PERCENT
  const asked = start_at && end_at && { span: spanOfTimes({ start_at, end_at }), feePercent }
  if (asked) {
    requireRentable({ span: asked.span, source: 'marketplace' }, { now, zone: 'UTC' })
  }
  const matches: Match[] = []
  let next: string | null | undefined = cursor
  do {
    const page = await pageOfOffers(db, city, { cursor: next, limit: limit * 2 })
    matches.push(...asked ? await keepBookable(db, page.items, asked, now) : page.items.map((offer) => ({ offer })))
    next = page.next_cursor
  } while (next && matches.length <= limit)
  const last = matches.length > limit ? matches[limit - 1] : undefined
  return {
    items: matches.slice(0, limit).map((match) => ({ ...toOfferedCar(match.offer), quote: match.quote })),
    next_cursor: last ? cursorAfter(OFFER_ORDER, last.offer) : null,
  }
}

export const quoteCar: Controller<'quoteCar'> = async ({ db, settings, params, query }) => {
  const offer = found(await findOffer(db, params.id))
  const { with_driver: withDriver, ...times } = query()
  const asked = { span: spanOfTimes(times), withDriver, feePercent: settings.PLATFORM_FEE_PERCENT }
  const [appraisal] = await appraise(db, [offer], asked, Date.now())
  if (appraisal instanceof ApiError) {
    throw appraisal
  }
  return found(appraisal)
}

export const readOfferedCar: Controller<'readOfferedCar'> = async ({ db, params, query }) => {
  const offer = found(await findOffer(db, params.id))
  const clock = clockAt(Date.now(), offer.business.time_zone)
  const range = calendarDaysAsked(query(), clock)
  const { terms } = (await loadOnSale(db, [offer.id], range))(offer.id)
  const stock = (await loadOfferedStocks(db, [offer.id], clock))(offer.id)
  const days = stockDays(stock, range, clock)
    .map((day) => ({ date: day.date, available: isDayOffered(stock, day, clock), ...termsOn(terms, day.date) }))
  return { ...toOfferedCar(offer), days }
}
