import { once } from 'node:events'
import fs from 'node:fs'
import http from 'node:http'
import net from 'node:net'
import path from 'node:path'
import { sql } from 'kysely'
import { createChat } from '../../testing/chat'
import { clientOf, ok } from '../../testing/client'
import { listenOnLoopback } from '../../testing/network'
import { refusal, sitesPerTest } from '../../testing/program'
import { projectPath } from '../../testing/server'
import { openSocket } from '../../testing/sockets'
import { until } from '../../testing/until'
import { createCar, createOwner } from '../../testing/world'
import { readSettings } from '../src/config/settings'
import { openDatabase } from '../src/database/open'

const SLOW_MS = 180_000
const newSite = sitesPerTest()

describe('starting', () => {
  it('refuses a port in use, another currency once there are prices, and data from a newer version', async () => {
    const site = await newSite()
    const other = net.createServer()
    expect(await site.run(['serve'], { PORT: await listenOnLoopback(other) }).finally(() => other.close())).toEqual(refusal('Port \\d+ is in use'))

    const dollars = { CURRENCY: 'usd', CURRENCY_DECIMALS: '2' }
    const server = await site.serve(dollars)
    await createCar(await createOwner(server))
    await server.stop()
    for (const change of [{ CURRENCY: 'EUR' }, { CURRENCY_DECIMALS: '' }]) {
      expect(await site.run(['serve'], { ...dollars, ...change })).toEqual(refusal('need CURRENCY=USD and CURRENCY_DECIMALS=2'))
    }
    await (await site.serve(dollars)).stop()

    const { db, close } = await openDatabase({ DATA_DIR: site.dataDir, DATABASE_URL: site.databaseUrl })
    await sql`insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00.000Z')`.execute(db).finally(close)
    expect(await site.run(['serve'], dollars)).toEqual(refusal('written by a newer version'))
  }, SLOW_MS)

  it('works after a kill while the embedded database was being made', async () => {
    const site = await newSite({ postgres: false })
    const first = site.start(['serve'])
    await until(() => fs.accessSync(path.join(site.dataDir, 'database.unfinished')))
    await first.stop('SIGKILL')
    // The worst that a kill a moment later leaves: enough files to pass for a database.
    fs.mkdirSync(path.join(site.dataDir, 'database'), { recursive: true })
    fs.writeFileSync(path.join(site.dataDir, 'database/PG_VERSION'), '1')
    expect((await createOwner(await site.serve())).business.status).toBe('active')
  }, SLOW_MS)

  it('has every setting in .env.example and in the manual, and the example holds only defaults', () => {
    const example = fs.readFileSync(projectPath('.env.example'), 'utf8')
    const names = [...fs.readFileSync(projectPath('backend/src/config/settings.ts'), 'utf8').matchAll(/^ {2}([A-Z_]+):/gm)].map(([, name]) => name)
    const values = Object.fromEntries([...example.matchAll(/^([A-Z_]+)=(.*)$/gm)].map(([, name, value]) => [name, value]))
    expect(Object.keys(values).sort()).toEqual(names.sort())
    expect(readSettings(values)).toEqual(readSettings({}))
    const manual = fs.readFileSync(projectPath('docs/deployment.md'), 'utf8')
    expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([])
  })
})

describe('SIGTERM', () => {
  it('finishes what is in flight, and waits for no idle connection or open socket', async () => {
    const site = await newSite()
    const server = await site.serve()
    const { owner, booking, id } = await createChat(server)
    const { port } = new URL(server.url)
    const agent = new http.Agent({ keepAlive: true })
    await server.anonymous.get('/health').agent(agent).expect(200)
    const silent = net.connect(port, '127.0.0.1').on('error', () => undefined)
    const socket = await openSocket(server, owner.token)

    // The server has this call once it asks for the body.
    const accept = http.request(`${server.url}/bookings/${booking.id}/accept`, {
      method: 'POST', agent: new http.Agent({ keepAlive: true }), headers: { Authorization: `Bearer ${owner.token}`, Expect: '100-continue' },
    })
    await once(accept, 'continue')
    const acks = Array.from({ length: 50 }, (_, index) => socket.ask('message:send', { chat_channel_id: id, client_id: `m${index}`, text: 'Hello' }))
    await acks[0]
    const ended = server.stop('SIGTERM')
    await until(() => expect(server.anonymous.get('/health')).rejects.toThrow('ECONNREFUSED'))
    const sent = await Promise.all(acks)
    const [response] = await once(accept.end('{}'), 'response')

    expect(response.resume().statusCode).toBe(200)
    expect((await ended).code).toBe(0)
    await until(() => expect([socket.connected, silent.resume().closed]).toEqual([false, true]))
    expect(socket.heard('booking:changed')).toEqual([{ id: booking.id, state: 'accepted' }])
    const again = clientOf((await site.serve()).url, owner.token)
    expect((await ok(again.get(`/bookings/${booking.id}`))).state).toBe('accepted')
    expect((await ok(again.get(`/conversations/${id}/messages?limit=200`))).items).toHaveLength(sent.filter((ack) => ack.ok).length)
  }, SLOW_MS)
})
