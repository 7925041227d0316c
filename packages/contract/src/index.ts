import { accountEndpoints } from './accounts'
import { allotmentEndpoints } from './allotment'
import { bookingListEndpoints } from './bookingLists'
import { bookingEndpoints } from './bookings'
import { businessEndpoints } from './business'
import { carEndpoints } from './cars'
import { chatEndpoints } from './chat'
import { marketplaceEndpoints } from './marketplace'
import { reviewEndpoints } from './reviews'
import { statsEndpoints } from './stats'
import { teamEndpoints } from './team'

export * from './accounts'
export * from './allotment'
export * from './bookingLists'
export * from './bookings'
export * from './business'
export * from './cars'
export * from './chat'
export * from './endpoint'
export * from './errors'
export * from './fields'
export * from './limits'
export * from './marketplace'
export * from './problems'
export * from './renters'
export * from './reviews'
export * from './socket'
export * from './stats'
export * from './team'

/** Every route of the API, by name. */
export const endpoints = {
  ...accountEndpoints,
  ...allotmentEndpoints,
  ...bookingEndpoints,
  ...bookingListEndpoints,
  ...businessEndpoints,
  ...carEndpoints,
  ...chatEndpoints,
  ...marketplaceEndpoints,
  ...reviewEndpoints,
  ...statsEndpoints,
  ...teamEndpoints,
}
