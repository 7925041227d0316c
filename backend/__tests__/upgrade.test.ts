import fs from 'node:fs'
import path from 'node:path'
import { sql } from 'kysely'
import { clientOf, ok } from '../../testing/client'
import { onPostgres } from '../../testing/postgres'
import { sitesPerTest } from '../../testing/program'
import { projectPath } from '../../testing/server'
import { PASSWORD, requestBooking } from '../../testing/world'
import { FORMATS, migrate, storedFormat } from '../src/database/migrate'
import { listTables } from '../src/setup/backup/catalog'
import { onDatabaseOf, released, releasedBackup, storeFirstFormat, storeFormat } from './support/firstRelease'
import { eventually, march, outcome } from './support/suite'

const SLOW_MS = 240_000
const newSite = sitesPerTest()

const signIn = async (server, email) =>
  clientOf(server.url, (await ok(server.anonymous.post('/auth/login', { email, password: PASSWORD }))).token)

const isRecord = (value) => value !== null && typeof value === 'object'

/** Each released value that is another now, as `place: then → now`. New fields and CSV columns do not count. */
const differences = (then, now, place) => {
  if (!isRecord(then) || !isRecord(now)) {
    return then === now || then === undefined ? [] : [`${place}: ${JSON.stringify(then)} → ${JSON.stringify(now)}`]
  }
  if (Array.isArray(then) && then.length !== now.length) {
    return [`${place}: ${then.length} items → ${now.length}`]
  }
  const nameOf = (key) => (Array.isArray(then) && (then[key]?.date ?? then[key]?.from)) || key
  return Object.keys(then).flatMap((key) => differences(then[key], now[key], `${place}.${nameOf(key)}`))
}

const csvDifferences = (then, now, place) => {
  const lines = then.split('\r\n')
  const cut = (line, index) => (line.startsWith(`${lines[index]},`) ? lines[index] : line)
  return differences(lines, now.split('\r\n').map(cut), place)
}

/** Leaves out what is advice or has been added: the order of a booking's units, and the whole fleet's plates. */
const comparable = (route, { unit_options, units, ...answer }) => ({
  ...answer,
  unit_options: unit_options?.toSorted((a, b) => a.plate.localeCompare(b.plate)),
  units: route.startsWith('/stats') && !route.includes('car_model_id') ? undefined : units,
})

/** Asks all that the release was asked for this owner. Ids in a place are replaced by what they name. */
const changedAnswers = async (server, email) => {
  const { answers: { [email]: answers }, bookings } = released()
  const names = [...Object.entries(bookings), ...answers['/cars'].items.map(({ model, id }) => [model, id])]
  const owner = await signIn(server, email)
  const found = []
  for (const [route, then] of Object.entries(answers)) {
    const { status, body, text } = await owner.get(route)
    const place = names.reduce((named, [name, id]) => named.replace(id, name), route)
    if (status !== 200) {
      found.push(`${place}: answered ${status}`)
    } else if (typeof then === 'string') {
      found.push(...csvDifferences(then, text, place))
    } else {
      found.push(...differences(comparable(route, then), comparable(route, body), place))
    }
  }
  return found
}

const MARCH = '/stats?from=2027-03-01&to=2027-03-31'
const SPRING = 'allotment?from=2027-02-20&to=2027-04-05'

/**
 * Sold-out days are now counted as the calendar counts bookings. A no-show fills 7 March, and on the 15th
 * an overdue car's next renter does.
 */
const expectOnlySoldOutToDiffer = async (server) => {
  const changed = await changedAnswers(server, 'owner@example.com')
  expect(changed.filter((line) => !line.endsWith('.sold_out: 0 items → 1'))).toEqual([])
  const { sold_out } = await ok((await signIn(server, 'owner@example.com')).get(MARCH))
  expect(sold_out).toMatchObject([{ dates: ['2027-03-07', '2027-03-15'] }])
}

/** This business handed three cars over on the evening before their start. Those three days now count as booked. */
const expectOnlyEveningsToDiffer = async (server) => {
  const changed = await changedAnswers(server, 'night@example.com')
  const followsBookedDays = /^\/stats.*\.(booked_(unit_)?days:|utilisation:|idle_units)/
  expect(changed.filter((line) => !followsBookedDays.test(line))).toEqual([
    `/${SPRING}.cars.0.days.2027-03-15.booked: 0 → 1`,
    `/${SPRING}.cars.0.days.2027-03-15.free: 2 → 1`,
    '/bookings?on=2027-03-15.items: 0 items → 1',
    '/cars.items.0.free_today: 2 → 1',
    `/cars/Xpander/${SPRING}.days.2027-03-15.booked: 0 → 1`,
    `/cars/Xpander/${SPRING}.days.2027-03-15.free: 2 → 1`,
  ])
  expect(changed.filter((line) => line.startsWith(`${MARCH}.series`) && line.includes('booked_unit_days')))
    .toEqual(['04', '09', '15'].map((day) => `${MARCH}.series.2027-03-${day}.booked_unit_days: 0 → 1`))
}

const expectReleasedAnswers = async (site) => {
  const server = await site.serve({}, released().now)
  await expectOnlySoldOutToDiffer(server)
  await expectOnlyEveningsToDiffer(server)
  return server
}

const everyRow = async (db) => {
  const rows = []
  for (const table of Object.keys(await listTables(db))) {
    const asText = sql`select ${sql.lit(table)} || whole::text as row from ${sql.id(table)} whole`
    rows.push(...(await asText.execute(db)).rows)
  }
  return rows.map(({ row }) => row).sort()
}

/** Starts the server, and kills it once the first new migration has done its work but nothing is committed. */
const killWhileMigrating = async (site) => {
  // The embedded database cannot be asked while it is busy, so it leaves a file.
  const leaveMark = 'execute format(\'copy (select 1) to %L\', current_setting(\'data_directory\') || \'/halfway\');'
  await onDatabaseOf(site, async (db) => {
    await sql.raw(`create function stall() returns trigger language plpgsql
      as $$ begin ${site.databaseUrl ? '' : leaveMark} perform pg_sleep(600); return new; end $$`).execute(db)
    await sql`create trigger stall before insert on kysely_migration for each row execute function stall()`.execute(db)
  })
  const program = site.start(['serve'])
  if (site.databaseUrl) {
    const stalled = 'from pg_stat_activity where datname = current_database() and wait_event = \'PgSleep\''
    await eventually(async () => expect(await onPostgres(site.databaseUrl, `select ${stalled}`)).toHaveLength(1))
    await program.stop('SIGKILL')
    // Asleep, PostgreSQL would not notice that its client has gone.
    await onPostgres(site.databaseUrl, `select pg_terminate_backend(pid) ${stalled}`)
  } else {
    await eventually(() => fs.accessSync(path.join(site.dataDir, 'database/halfway')))
    await program.stop('SIGKILL')
  }
}

describe('what version 0.1.0 stored', () => {
  it('gives the same answers from its backup, and goes on from there', async () => {
    const site = await newSite()
    expect((await site.run(['restore', releasedBackup()])).code).toBe(0)
    const server = await expectReleasedAnswers(site)
    const { bookings, edit_id } = released()
    const owner = await signIn(server, 'owner@example.com')
    const [avanza, brio] = (await ok(owner.get('/cars'))).items
    const act = (name, action, body) => ok(owner.post(`/bookings/${bookings[name]}/${action}`, body))

    await ok(owner.post(`/allotment/edits/${edit_id}/undo`))
    const { days } = await ok(owner.get(`/cars/${brio.id}/allotment?from=2027-03-24&to=2027-03-27`))
    expect(days.map(({ override }) => override)).toEqual([1, 1, 1, null])

    expect(await act('Overdue', 'return', { odometer_in: 2000 })).toMatchObject({ state: 'returned' })
    expect(await act('Waiting for the overdue car', 'pickup', { odometer_out: 2000 }))
      .toMatchObject({ plate: 'B 1 AA' })
    expect(await act('Missed pickup on dots', 'pickup', { odometer_out: 5 })).toMatchObject({ plate: '...' })
    expect(await act('No-show', 'cancel')).toMatchObject({ state: 'cancelled' })
    expect(await act('Waiting for an answer', 'accept')).toMatchObject({ state: 'accepted' })

    // A booking from before the upgrade still keeps its unit from others.
    const { id } = await requestBooking(server, avanza, march(21), march(23))
    const taken = avanza.units.find(({ plate }) => plate === 'B 3 AA')
    expect(await outcome(owner.post(`/bookings/${id}/accept`, { unit_id: taken.id }))).toBe('no_unit_free')
  }, SLOW_MS)

  it('loses nothing to a migration that is killed halfway, and then gives the same answers', async () => {
    const site = await newSite()
    const before = await onDatabaseOf(site, (db) => storeFirstFormat(db).then(() => everyRow(db)))
    expect(before.filter((row) => row.startsWith('bookings('))).toHaveLength(Object.keys(released().bookings).length)

    await killWhileMigrating(site)
    await onDatabaseOf(site, async (db) => {
      await sql`drop function stall cascade`.execute(db)
      expect(await storedFormat(db)).toBe(FORMATS[0])
      expect(await everyRow(db)).toEqual(before)
    })
    await expectReleasedAnswers(site)
  }, SLOW_MS)
})

// Version 0.2.1 made this backup of a sample business, with a swapped direct booking, a change and a withdrawal.
describe('what version 0.2.1 stored', () => {
  it('keeps every row, in place and from its backup, and still refuses a state that does not exist', async () => {
    const backup = projectPath('backend/__tests__/fixtures/backup-0007.tar.gz')
    const [upgraded, restored] = [await newSite(), await newSite()]
    const before = await onDatabaseOf(upgraded, (db) => storeFormat(db, '0007-delivery', backup).then(() => everyRow(db)))
    expect(before.filter((row) => row.startsWith('bookings('))).toHaveLength(103)

    await onDatabaseOf(upgraded, migrate)
    expect((await restored.run(['restore', backup])).code).toBe(0)
    for (const site of [upgraded, restored]) {
      await onDatabaseOf(site, async (db) => {
        expect([await storedFormat(db), await everyRow(db)]).toEqual([FORMATS.at(-1), before])
        for (const column of ['bookings state', 'bookings source', 'bookings cancelled_by', 'bookings change_state', 'holds state', 'booking_events by']) {
          const [table, name] = column.split(' ')
          await expect(sql`update ${sql.id(table)} set ${sql.id(name)} = 'lost'`.execute(db)).rejects.toMatchObject({ code: '23514' })
        }
      })
    }
  }, SLOW_MS)
})
