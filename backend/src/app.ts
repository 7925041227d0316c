import compression from 'compression'
import cors from 'cors'
import type { Express } from 'express'
import helmet from 'helmet'
import { networkOf } from './controllers/accounts/clients'
import { ping } from './database/ping'
import errorHandler from './middlewares/errorHandler'
import apiRouter from './routes'
import filesRouter from './routes/files'
import { GZIP } from './routes/sendJson'
import type { Services } from './services'
import { ApiError } from './utils/errors'

/** For every answer. The API's are data, which no browser is to show or frame, and need no more. */
const dataHeaders = [
  helmet.strictTransportSecurity(),
  helmet.xContentTypeOptions(),
  helmet.contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } }),
]

/** There are no cookies, so a page has no authority but the token that it holds. */
const allowAnyOrigin = cors({ exposedHeaders: ['Date', 'Retry-After', 'Content-Disposition'], maxAge: 7200 })

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Renters' photos live on the marketplace; a picked photo is a blob until it is uploaded.
      imgSrc: ["'self'", 'data:', 'blob:', 'https:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
})

export const addRoutes = (app: Express, services: Services): Express => app
  .disable('etag')
  .disable('x-powered-by')
  // Only a declared proxy may say who the client is. Anyone else could dodge the rate limits that way.
  .set('trust proxy', services.settings.TLS_PROXY ?? false)
  .use((_request, response, next) => {
    // The app corrects its countdowns by this header, so it comes from the clock that expires requests.
    response.setHeader('Date', new Date().toUTCString())
    next()
  })
  .use(dataHeaders)
  // Phones and servers name no origin, and the API's answers are never cached. Files are, so they always allow one.
  .use((request, response, next) => (request.headers.origin ? allowAnyOrigin(request, response, next) : next()))
  .use(apiRouter(services))
  .use(allowAnyOrigin, pageHeaders, compression(GZIP))
  .get('/health', async (_request, response) => {
    await ping(services.db)
    response.set('Cache-Control', 'no-store').json({ status: 'ok' })
  })
  .get('/openapi.json', (request, response) => services.admission.lanes.reports(networkOf(request), async () => {
    response.json((await import('./routes/openapi')).openApiDocument)
  }))
  .use(filesRouter(services.settings))
  .use(() => {
    throw new ApiError('not_found')
  })
  .use(errorHandler)
