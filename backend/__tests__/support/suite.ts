import { startTestServer } from '../../../testing/server'
import { jakarta } from '../../../testing/world'

/** One server for a test file, with its clock put back before each test. The object is filled once the server runs. */
export const serverForFile = (options?) => {
  const server = {}
  let start
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options))
    start = server.now()
  })
  beforeEach(() => server.setClock(start))
  afterAll(() => server.stop())
  return server
}

/** An answer in a word: its error code, or else its status. */
export const outcome = async (request) => {
  const { status, body } = await request
  return body?.code ?? status
}

export const tally = (values) => values.reduce((counts, value) => ({ ...counts, [value]: (counts[value] ?? 0) + 1 }), {})

/** The names of the fields that a 422 faults. */
export const faultedFields = async (request) => Object.keys((await request.expect(422)).body.fields).sort()

export { until as eventually } from '../../../testing/until'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** A time in Jakarta in the month in which every test server starts. */
export const march = (day, time = '10:00') => jakarta(`2027-03-${String(day).padStart(2, '0')} ${time}`)
