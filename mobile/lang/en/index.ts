import { allotment } from './allotment'
import { auth } from './auth'
import { bookings } from './bookings'
import { business } from './business'
import { chat } from './chat'
import { direct, search } from './direct'
import { errors, problems } from './errors'
import { fleet } from './fleet'
import { renter } from './renter'
import { selling } from './selling'
import { settings } from './settings'
import { shared } from './shared'
import { statistics } from './statistics'

export const en = {
  ...shared,
  errors,
  problems,
  allotment,
  auth,
  bookings,
  business,
  chat,
  direct,
  search,
  fleet,
  renter,
  selling,
  settings,
  statistics,
}
