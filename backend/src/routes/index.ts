import { endpoints } from '@rental/contract'
import { Router } from 'express'
import * as accounts from '../controllers/accounts'
import * as bookings from '../controllers/bookings'
import * as chat from '../controllers/chat'
import type { Controllers } from '../controllers/controller'
import * as marketplace from '../controllers/marketplace'
import * as statistics from '../controllers/statistics'
import * as stock from '../controllers/stock'
import { workKindOf } from '../middlewares/admission'
import type { Services } from '../services'
import { handle } from './route'

const controllers: Controllers = { ...accounts, ...bookings, ...chat, ...marketplace, ...statistics, ...stock }

/** Paths, guards and schemas come from the contract; each endpoint is served by the controller of its name. */
const apiRouter = (services: Services): Router => {
  const router = Router()
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const lane = services.admission.lanes[workKindOf(name, endpoint)]
    router[endpoint.method](endpoint.path, handle(services, endpoint, lane, controllers[name as keyof Controllers]))
  }
  return router
}

export default apiRouter
