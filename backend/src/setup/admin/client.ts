import http from 'node:http'
import https from 'node:https'
import { text } from 'node:stream/consumers'
import tls from 'node:tls'
import { type AnswerOf, type Endpoint, errorSchema, pathTo } from '@rental/contract'
import { keptSecrets } from '../../config/secrets'
import { DEMO_FOLDER, type GivenSettings, isLoopback, readSettings } from '../../config/settings'
import { originOf, readCertificate } from '../../listener'
import { StartupError } from '../../utils/errors'
import { parseJson } from '../../utils/json'
import { describeFault } from '../../utils/logger'

/** Erasing a large business rewrites its tables. */
const PATIENCE_MS = 120_000
const ANY_ADDRESS: Record<string, string> = { '0.0.0.0': '127.0.0.1', '::': '::1' }

export interface AdminOptions {
  demo?: boolean
  url?: string
}

export type AdminCall = <E extends Endpoint>(endpoint: E, sent?: {
  id?: string
  query?: Record<string, string>
  body?: object
}) => Promise<AnswerOf<E>>

const serverAddress = (settings: GivenSettings, given?: string): URL => {
  if (!given) {
    return new URL(originOf({ ...settings, HOST: ANY_ADDRESS[settings.HOST] ?? settings.HOST }))
  }
  const url = URL.parse(given)
  if (url?.protocol !== 'https:' && !(url?.protocol === 'http:' && isLoopback(url.hostname.replace(/^\[|]$/g, '')))) {
    throw new StartupError(
      '--url must start with https://, or with http:// for this machine, since the admin key is sent to it.',
    )
  }
  return url
}

/**
 * The server's own certificate is trusted under any name, since it is made out to the public one and not to loopback.
 */
const trusting = (file: string): https.RequestOptions => {
  const [pem, { fingerprint256 }] = readCertificate(file)
  return {
    ca: [...tls.rootCertificates, pem],
    allowPartialTrustChain: true,
    checkServerIdentity: (host, peer) => (peer.fingerprint256 === fingerprint256
      ? undefined
      : tls.checkServerIdentity(host, peer)),
  }
}

/** Finds the server and its key as `serve` or `demo` would, and writes no file. */
export const adminClient = (options: AdminOptions): AdminCall => {
  const settings = readSettings(options.demo ? { PORT: process.env.PORT, DATA_DIR: DEMO_FOLDER } : process.env)
  const { origin, protocol } = serverAddress(settings, options.url)
  const trust = settings.TLS_CERT ? trusting(settings.TLS_CERT) : {}
  const demoHint = !options.demo && keptSecrets(DEMO_FOLDER) ? ' For the demo, add --demo.' : ''
  const key = settings.ADMIN_KEY ?? keptSecrets(settings.DATA_DIR)?.ADMIN_KEY
  if (!key) {
    throw new StartupError(
      `No server has started in ${settings.DATA_DIR}, so there is no admin key. `
      + `Start it, or set its DATA_DIR or ADMIN_KEY.${demoHint}`,
    )
  }

  return async (endpoint, { id = '', query, body } = {}) => {
    const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
      const transport = protocol === 'https:' ? https : http
      const url = `${origin}${pathTo(endpoint, { id: id.trim() })}?${new URLSearchParams(query)}`
      const headers = { Authorization: `Bearer ${key}` }
      const signal = AbortSignal.timeout(PATIENCE_MS)
      transport.request(url, { ...trust, method: endpoint.method, headers, signal }, resolve)
        .on('error', reject)
        .end(body && JSON.stringify(body))
    }).catch((error: unknown) => {
      throw new StartupError(
        `No server answers at ${origin} (${describeFault(error)}). Start it, or give its address with --url.`,
      )
    })
    const answer = parseJson(await text(response))
    const expected = endpoint.response?.safeParse(answer)
    if (expected?.success) {
      return expected.data as AnswerOf<typeof endpoint>
    }
    const refusals: Record<string, string> = {
      unauthorized: `The server at ${origin} refused the admin key. `
        + `Use that server's DATA_DIR or ADMIN_KEY.${demoHint}`,
      not_found: id ? 'Nothing has that id. Copy it from the list.' : `${origin} is not a Car Rental Owner server.`,
    }
    const { code = '' } = errorSchema.safeParse(answer).data ?? {}
    throw new StartupError(
      refusals[code]
      ?? `The server at ${origin} answered ${response.statusCode} ${code || 'with something unexpected'}.`,
    )
  }
}
