import fs from 'node:fs'
import https from 'node:https'
import { CERTIFIED_NAME, makeCertificate } from '../../testing/network'
import { refusal, sitesPerTest } from '../../testing/program'
import { KEYS, startTestServer } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { newEmail } from '../../testing/world'
import { readSettings } from '../src/config/settings'
import { createListener } from '../src/listener'

const newSite = sitesPerTest()
let server
afterEach(async () => {
  await server?.stop()
  server = undefined
})

describe('plain HTTP beyond loopback', () => {
  it('is refused before any file is made', async () => {
    const site = await newSite({ postgres: false })
    expect(await site.run(['serve'], { HOST: '0.0.0.0' })).toEqual(refusal('unencrypted'))
    expect(await site.run(['serve', '--lan'])).toEqual(refusal('unknown option'))
    expect(fs.readdirSync(site.cwd)).toEqual([])
  })

  it.each(['0.0.0.0', '::', '10.0.0.5', '127.example'])('on %s needs a declared proxy, or the demo\'s argument', (HOST) => {
    expect(() => createListener(readSettings({ HOST, LAN: 'true', TLS_PROXY: ' ' }))).toThrow('unencrypted')
    expect(createListener(readSettings({ HOST, TLS_PROXY: '10.0.0.1, fd00::/8' })).server.listening).toBe(false)
    expect(createListener(readSettings({ HOST }), { plainOnLan: true }).server.listening).toBe(false)
  })

  it.each(['true', 'false', '1', '0.0.0.0/0', ','])('does not take TLS_PROXY=%s for a proxy', (TLS_PROXY) => {
    expect(() => readSettings({ TLS_PROXY })).toThrow('TLS_PROXY: must list')
  })
})

describe('TLS', () => {
  it('carries HTTPS, WSS and the admin command, and nothing plain', async () => {
    const site = await newSite({ postgres: false })
    const files = makeCertificate(site.cwd)
    server = await startTestServer({ env: files })
    expect(server.url).toMatch(/^https:/)
    const agent = new https.Agent({ ca: fs.readFileSync(files.TLS_CERT), servername: CERTIFIED_NAME })
    await server.anonymous.get('/health').agent(agent).expect(200).expect('Strict-Transport-Security', /max-age/)
    await expect(server.anonymous.get('/health')).rejects.toThrow('self-signed')
    await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow('fetch failed')
    const socket = await openSocket(server, KEYS.MARKETPLACE_KEY, { agent })
    expect(socket.io.engine.transport.uri()).toMatch(/^wss:/)
    socket.close()

    const PORT = new URL(server.url).port
    expect(await site.run(['admin', 'businesses'], { PORT, ...files })).toEqual({ code: 0, output: 'No businesses.\n' })
    expect(await site.run(['admin', 'businesses'], { PORT, ...makeCertificate(site.cwd, 'other') })).toEqual(refusal('certificate'))
  })

  it('names a bad certificate or key in one line, before any file is made', async () => {
    const site = await newSite({ postgres: false })
    const { TLS_CERT, TLS_KEY } = makeCertificate(site.cwd)
    for (const [env, words] of [
      [{ TLS_CERT }, 'both TLS_CERT and TLS_KEY'],
      [{ TLS_CERT: 'missing.pem', TLS_KEY }, 'TLS_CERT names cannot be read'],
      [{ TLS_CERT: TLS_KEY, TLS_KEY }, 'does not hold a PEM certificate'],
      [{ TLS_CERT, TLS_KEY: TLS_CERT }, 'does not hold a PEM private key'],
      [{ TLS_CERT, TLS_KEY: fs.readFileSync(TLS_KEY, 'utf8') }, 'TLS_KEY names cannot be read'],
      [{ TLS_CERT, TLS_KEY: makeCertificate(site.cwd, 'other').TLS_KEY }, 'not the key of the certificate'],
    ]) {
      expect(await site.run(['serve'], env)).toEqual(refusal(words))
    }
    expect(fs.existsSync(site.dataDir)).toBe(false)
  })
})

describe('the client\'s address', () => {
  /** Asks for a code under each header, and gives how many each counted client has had. */
  const codesPerClient = async (env, headers) => {
    server = await startTestServer({ env })
    for (const header of headers) {
      await server.anonymous.post('/auth/code', { email: newEmail() }).set(header ? { 'X-Forwarded-For': header } : {}).expect(204)
    }
    expect(server.output()).not.toContain('Sign-in code')
    return (await server.sql("select points from rate_limits where key like 'codesPerClient%' order by points")).map((row) => row.points)
  }

  it('is what a declared proxy adds, not what the client claimed, and no code is printed', async () => {
    expect(await codesPerClient({ TLS_PROXY: 'loopback' }, ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2', ''])).toEqual([1, 1, 2])
  })

  it.each([{}, { TLS_PROXY: '10.0.0.5' }])('ignores the header from anyone else (%j)', async (env) => {
    expect(await codesPerClient(env, ['192.0.2.1', '192.0.2.2'])).toEqual([2])
  })
})
