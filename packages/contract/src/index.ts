import { accountEndpoints } from './accounts'
import { allotmentEndpoints } from './allotment'
import { answerEndpoints } from './answers'
import { bookingDetailEndpoints } from './bookingDetail'
import { bookingListEndpoints } from './bookingLists'
import { businessEndpoints } from './business'
import { carEndpoints } from './cars'
import { chatEndpoints } from './chat'
import { customerEndpoints } from './customers'
import { directBookingEndpoints } from './directBookings'
import { handoverEndpoints } from './handover'
import { homeEndpoints } from './home'
import { feedEndpoints } from './feed'
import { marketplaceEndpoints } from './marketplace'
import { newDateEndpoints } from './newDates'
import { reviewEndpoints } from './reviews'
import { statsEndpoints } from './stats'
import { teamEndpoints } from './team'
import { timelineEndpoints } from './timeline'

export * from './accounts'
export * from './allotment'
export * from './answers'
export * from './bookingDetail'
export * from './bookingLists'
export * from './bookings'
export * from './business'
export * from './cars'
export * from './chat'
export * from './customers'
export * from './directBookings'
export * from './endpoint'
export * from './errors'
export * from './feed'
export * from './fields'
export * from './handover'
export * from './home'
export * from './limits'
export * from './marketplace'
export * from './newDates'
export * from './plans'
export * from './problems'
export * from './rentalTimes'
export * from './renters'
export * from './reviews'
export * from './socket'
export * from './stats'
export * from './statsFilters'
export * from './team'
export * from './timeline'

/** Every route of the API, by name. */
export const endpoints = {
  ...accountEndpoints,
  ...allotmentEndpoints,
  ...answerEndpoints,
  ...bookingDetailEndpoints,
  ...bookingListEndpoints,
  ...businessEndpoints,
  ...carEndpoints,
  ...chatEndpoints,
  ...customerEndpoints,
  ...directBookingEndpoints,
  ...handoverEndpoints,
  ...homeEndpoints,
  ...feedEndpoints,
  ...marketplaceEndpoints,
  ...newDateEndpoints,
  ...reviewEndpoints,
  ...statsEndpoints,
  ...teamEndpoints,
  ...timelineEndpoints,
}
