import { endpoints } from '@rental/contract'
import { Router } from 'express'
import * as accounts from '../controllers/accounts'
import * as blocks from '../controllers/blocks'
import * as bookingActions from '../controllers/bookingActions'
import * as bookings from '../controllers/bookings'
import * as business from '../controllers/business'
import * as calendars from '../controllers/calendars'
import * as cars from '../controllers/cars'
import * as chat from '../controllers/chat'
import * as deletion from '../controllers/deletion'
import * as marketplace from '../controllers/marketplace'
import * as overrides from '../controllers/overrides'
import * as renters from '../controllers/renters'
import * as signIn from '../controllers/signIn'
import * as stats from '../controllers/stats'
import * as staff from '../controllers/staff'
import * as units from '../controllers/units'
import type { Services } from '../services'
import { type Controllers, handle } from './route'

const controllers: Controllers = {
  ...accounts,
  ...blocks,
  ...bookingActions,
  ...bookings,
  ...business,
  ...calendars,
  ...cars,
  ...chat,
  ...deletion,
  ...marketplace,
  ...overrides,
  ...renters,
  ...signIn,
  ...stats,
  ...staff,
  ...units,
}

/** Paths, guards and schemas come from the contract; each endpoint is served by the controller of its name. */
const apiRouter = (services: Services): Router => {
  const router = Router()
  for (const [name, endpoint] of Object.entries(endpoints)) {
    router[endpoint.method](endpoint.path, handle(services, endpoint, controllers[name as keyof Controllers]))
  }
  return router
}

export default apiRouter
