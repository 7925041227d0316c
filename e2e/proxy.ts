// A bad connection: a real proxy between the page and its server, which delays, drops and cuts what passes.
import { once } from 'node:events'
import http from 'node:http'
import net from 'node:net'
import { buffer } from 'node:stream/consumers'
import { test as base } from './fixtures'

/** The app's own files load from a phone's storage, and pictures and the health route are left alone. */
const isApiCall = (path) => !/^\/(app|health|uploads\/|favicon)/.test(path)

const deliver = (response, { status, headers, body }) => response.writeHead(status, headers).end(body)

/** How an answer is lost. In each case the server has acted. */
const LOSSES = {
  dropped: (response) => response.destroy(),
  cut: (response, { status, headers, body }) => (body.length === 0
    ? response.destroy()
    : response.writeHead(status, headers).write(body.subarray(0, body.length >> 1), () => response.destroy())),
  gatewayTimeout: (response) => response.writeHead(504, { connection: 'close' }).end('<h1>Gateway Time-out</h1>'),
}
export const WAYS_TO_LOSE = Object.keys(LOSSES)

const startProxy = async (serverUrl) => {
  const { hostname: host, port } = new URL(serverUrl)
  const tunnels = new Set()
  let refusesSockets = false
  let held

  const proxy = {
    /** Each API call so far: `{ call: 'POST /cars', query, key, sent, status, body }`, with the server's own answer. */
    calls: [],
    callsTo: (pattern) => proxy.calls.filter(({ call }) => pattern.test(call)),
    /**
     * Decides each call's fate, and may take its time: one of `WAYS_TO_LOSE`, `unsent` for a call that never reaches
     * the server, `{ status, headers, body }` to answer in the server's place, or nothing to let it pass.
     */
    fate: (_call) => undefined,
    /** Delays socket events and the answers to reads, so that the page learns nothing until `mend`. */
    holdNews: () => {
      held ??= new AbortController()
      tunnels.forEach(({ upstream }) => upstream.pause())
    },
    /** Events are missed until `mend`. */
    cutSocket: () => {
      refusesSockets = true
      tunnels.forEach(({ page }) => page.destroy())
    },
    mend: () => {
      proxy.fate = () => undefined
      refusesSockets = false
      held?.abort()
      held = undefined
      tunnels.forEach(({ upstream }) => upstream.resume())
    },
  }

  const forward = async ({ method, url: path, headers }, sent) => {
    const options = { host, port, method, path, headers: { ...headers, 'accept-encoding': 'identity' }, agent: false }
    const [answer] = await once(http.request(options).end(sent), 'response')
    // Chromium repeats a request by itself when a connection that it reuses breaks.
    const closing = { ...answer.headers, connection: 'close' }
    return { status: answer.statusCode, headers: closing, body: await buffer(answer) }
  }

  const relay = async (request, response) => {
    const [path, query = ''] = request.url.split('?')
    const sent = await buffer(request)
    const key = request.headers['idempotency-key']
    const record = { call: `${request.method} ${path}`, query, key, sent: String(sent) }
    const fate = isApiCall(path) && proxy.calls.push(record) && await proxy.fate(record.call)
    if (fate === 'unsent') {
      return response.destroy()
    }
    const answer = fate?.status ? fate : await forward(request, sent)
    Object.assign(record, { status: answer.status, body: String(answer.body) })
    if (held && request.method === 'GET' && isApiCall(path)) {
      // Only the body waits. Until Chromium has seen `no-store`, it keeps a write to the same address waiting for 20 s.
      response.writeHead(answer.status, answer.headers).flushHeaders()
      await once(held.signal, 'abort')
      return response.end(answer.body)
    }
    return (LOSSES[fate] ?? deliver)(response, answer)
  }

  const tunnel = ({ url, headers }, page) => {
    if (refusesSockets) {
      page.destroy()
      return
    }
    const upstream = net.connect(Number(port), host)
    const ends = { page, upstream }
    const close = () => {
      tunnels.delete(ends)
      page.destroy()
      upstream.destroy()
    }
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`)
    upstream.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'))
    upstream.on('data', (bytes) => page.write(bytes)).on('error', close).on('close', close)
    page.on('error', close).on('close', close).pipe(upstream)
    tunnels.add(ends)
  }

  const listener = http.createServer((request, response) => relay(request, response).catch(() => response.destroy()))
  await once(listener.on('upgrade', tunnel).listen(0, '127.0.0.1'), 'listening')
  const stop = () => {
    proxy.cutSocket()
    listener.close().closeAllConnections()
  }
  return Object.assign(proxy, { url: `http://127.0.0.1:${listener.address().port}`, stop })
}

/** Tests whose page reaches the server through the proxy: the fixture `network`, since `proxy` is Playwright's. */
export const test = base.extend({
  network: async ({ server }, use) => {
    const proxy = await startProxy(server.url)
    await use(proxy)
    proxy.stop()
  },
  origin: ({ network }, use) => use(network.url),
})
