import { parseAmount } from '@rental/rules'
import { loadSettings } from '../config/settings'
import { openDatabase } from '../database/open'
import { StartupError } from '../utils/errors'
import { generateSample, SAMPLE_EMAILS } from './sample'
import { storeSample } from './sample/store'

/** The whole history is in memory before it is stored. */
const MOST_BOOKINGS = 250_000

/** 200 units in 40 models, over three years. */
const LARGE_BUSINESS = { ...SAMPLE_EMAILS, seed: 1, units: Array.from({ length: 40 }, (_, index) => 7 - index % 5), historyDays: 3 * 365 }

export const seed = async (options: { bookings: string }): Promise<void> => {
  const count = parseAmount(options.bookings)
  if ('problem' in count || count.value > MOST_BOOKINGS) {
    throw new StartupError(`--bookings must be a whole number from 0 to ${MOST_BOOKINGS}.`)
  }
  const settings = loadSettings(process.env)
  const database = await openDatabase(settings, { patient: true })
  await storeSample(database, () => generateSample({ ...LARGE_BUSINESS, bookings: count.value, now: Date.now(), feePercent: settings.PLATFORM_FEE_PERCENT }))
    .finally(database.close)
  console.log(`Added one business with ${count.value} bookings. Sign in as ${LARGE_BUSINESS.ownerEmail} with a one-time code.`)
}
