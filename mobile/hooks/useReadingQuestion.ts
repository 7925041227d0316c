import { doubtComingBack, doubtGoingOut, type ReadingDoubt } from '@rental/rules'
import { useKilometres } from '@/hooks/useKilometres'
import { useT } from '@/hooks/useT'
import { serverNow } from '@/services/clock'
import type { Question } from '@/services/confirm'
import type { Leg } from '@/utils/legs'

/** An odometer reading, the one before it, and what the rules make of the step between them. */
interface Reading {
  plate: string
  reading: number
  last: number
  doubt: ReadingDoubt | null
}

export const goingOut = (plate: string, reading: number, last: number | null | undefined): Reading =>
  ({ plate, reading, last: last ?? 0, doubt: doubtGoingOut(reading, last) })

/** A leg without an end ends now. */
export const comingBack = (reading: number, leg: Pick<Leg, 'plate' | 'odometer_out' | 'from' | 'to'>): Reading => {
  const [from, to] = [leg.from, leg.to].map((time) => (time ? Date.parse(time) : serverNow())) as [number, number]
  const last = leg.odometer_out ?? reading
  return { plate: leg.plate, reading, last, doubt: doubtComingBack(reading, last, to - from) }
}

/** For a form's `askFirst`: one question about all its unlikely readings, if it has any. */
export const useReadingQuestion = (): ((...readings: Reading[]) => Question | undefined) => {
  const t = useT()
  const km = useKilometres()
  return (...readings) => {
    const doubts = readings.flatMap(({ doubt, plate, reading, last }) => (doubt
      ? t(`bookings.doubt.${doubt}`, { plate, reading: km(reading), last: km(last), distance: km(reading - last) })
      : []))
    return doubts.length === 0
      ? undefined
      : {
          title: t('bookings.doubt.title'),
          message: doubts.join('\n\n'),
          action: t('bookings.doubt.save'),
          cancel: t('bookings.doubt.check'),
        }
  }
}
