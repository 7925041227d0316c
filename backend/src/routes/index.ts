import { type Endpoint, endpoints } from '@rental/contract'
import compression from 'compression'
import { type RequestHandler, Router } from 'express'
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
import { GZIP } from './sendJson'

const controllers: Controllers = { ...accounts, ...bookings, ...chat, ...marketplace, ...statistics, ...stock }

const firstSegment = (path: string): string => path.split('/', 2)[1]?.toLowerCase() ?? ''

/**
 * Paths, guards and schemas come from the contract; each endpoint is served by the controller of its name.
 * A router tries its routes one by one, so there is one for each resource.
 */
const apiRouter = (services: Services): RequestHandler => {
  const routers = new Map<string, Router>()
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const resource = firstSegment(endpoint.path)
    const router = routers.get(resource) ?? Router()
    routers.set(resource, router)
    const lane = services.admission.lanes[workKindOf(name, endpoint)]
    const handler = handle(services, endpoint, lane, controllers[name as keyof Controllers])
    router[endpoint.method](endpoint.path, endpoint.produces ? [compression(GZIP), handler] : [handler])
  }
  return (request, response, next) => {
    const router = routers.get(firstSegment(request.path))
    return router ? router(request, response, next) : next()
  }
}

export default apiRouter
