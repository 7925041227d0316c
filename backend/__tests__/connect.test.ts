import { MINUTE_MS } from '@rental/rules'
import { startTestServer } from '../../testing/server'

// On the embedded database, whose one connection is sure to be the one that holds the plan.
let server
beforeAll(async () => (server = await startTestServer({ env: { DATABASE_URL: undefined } })))
afterAll(() => server.stop())

it('does not keep a plan that was made while its table was tiny', async () => {
  const lookUp = 'select id from grows where id = $1'
  const planInUse = async () => {
    const [{ name }] = await server.sql('select name from pg_prepared_statements where statement = $1', [lookUp])
    return JSON.stringify(await server.sql(`explain execute ${name}(1)`))
  }
  for (const statement of ['create table grows (id int primary key)', 'insert into grows values (0)', 'vacuum analyze grows']) {
    await server.sql(statement)
  }
  for (let call = 0; call < 10; call += 1) {
    await server.sql(lookUp, [call])
  }
  await server.sql('insert into grows select generate_series(1, 20000)')
  expect(await planInUse()).toContain('Seq Scan')
  await server.advanceClock(MINUTE_MS)
  expect(await planInUse()).toContain('Index')
})

it.each(['2027-03-03T02:00:00.000Z', '2027-03-03T02:00:00.500Z', '2027-12-31T23:59:59.070Z', '1999-01-01T00:00:00.123Z'])('reads the instant %s back as written', async (instant) => {
  expect(await server.sql('select $1::timestamptz as instant', [instant])).toEqual([{ instant }])
})
