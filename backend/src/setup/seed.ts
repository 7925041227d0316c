import { LIMITS } from '@rental/contract'
import { parseAmount } from '@rental/rules'
import { loadSettings } from '../config/settings'
import { openDatabase } from '../database/open'
import { StartupError } from '../utils/errors'
import { generateSample, SAMPLE_EMAILS } from './sample'
import { storeSample } from './sample/store'

export interface SeedOptions {
  bookings: string
  days: string
  fleet?: string
}

/** The whole history is in memory before it is stored, and so is every day of every unit. */
const BOOKINGS = { min: 0, max: 250_000 }
const DAYS = { min: 30, max: 3 * 365 }
const MOST_UNITS = 5000

/** 200 units in 40 models. */
const USUAL_FLEET = Array.from({ length: 40 }, (_, index) => 7 - index % 5)

const countIn = (option: string, text: string, { min, max }: { min: number, max: number }): number => {
  const count = parseAmount(text)
  if ('problem' in count || count.value < min || count.value > max) {
    throw new StartupError(`${option} must be a whole number from ${min} to ${max}.`)
  }
  return count.value
}

/** The units of each model, from text such as `400x5`. */
const fleetOf = (text: string): number[] => {
  const [models = 0, units = 0] = /^(\d+)x(\d+)$/i.exec(text.trim())?.slice(1).map(Number) ?? []
  if (models * units < 1 || models * units > MOST_UNITS || units > LIMITS.unitsPerCar) {
    throw new StartupError('--fleet must be the models and the units of each, such as 400x5: '
      + `at most ${LIMITS.unitsPerCar} units of a model, and ${MOST_UNITS} in all.`)
  }
  return Array<number>(models).fill(units)
}

export const seed = async (options: SeedOptions): Promise<void> => {
  const plan = {
    ...SAMPLE_EMAILS,
    seed: 1,
    bookings: countIn('--bookings', options.bookings, BOOKINGS),
    historyDays: countIn('--days', options.days, DAYS),
    units: options.fleet === undefined ? USUAL_FLEET : fleetOf(options.fleet),
  }
  const settings = loadSettings(process.env)
  const feePercent = settings.PLATFORM_FEE_PERCENT
  const database = await openDatabase(settings, { patient: true })
  await storeSample(database, () => generateSample({ ...plan, now: Date.now(), feePercent })).finally(database.close)
  console.log(`Added one business with ${plan.bookings} bookings. Sign in as ${plan.ownerEmail} with a one-time code.`)
}
