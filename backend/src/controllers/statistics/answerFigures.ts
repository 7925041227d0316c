import type { Headline, Stats } from '@rental/contract'
import { type BookingState, EVER_ACCEPTED_STATES, ratioOf, RESPONSE_BAND_ENDS, sumOf, wallClock } from '@rental/rules'
import type { AnswerGroup, ExpiredSlot } from '../../models/statistics/requestFigures'

type Acceptance = 'accepted_requests' | 'decided_requests' | 'acceptance_rate'
type Waiting = 'answered_requests' | 'total_response_seconds' | 'avg_response_seconds'

export interface AnswerFigures {
  headline: Pick<Headline, 'bookings_by_state' | 'missed_earnings' | Acceptance | Waiting>
  panels: Pick<Stats, 'response_bands' | 'expired_by_hour'>
}

/** How the requests that came in a period were answered. */
export const answerFigures = ({ groups, slots }: { groups: AnswerGroup[], slots: ExpiredSlot[] }, zone: string): AnswerFigures => {
  const stored = Object.fromEntries(groups.map(({ state, count }) => [state, count])) as Record<BookingState, number>
  const expired = sumOf(slots, (slot) => slot.count)
  const byState = { ...stored, expired, requested: stored.requested + stored.expired - expired }
  const accepted = sumOf(EVER_ACCEPTED_STATES, (state) => byState[state])
  const answered = accepted + byState.rejected
  const seconds = sumOf(groups, (group) => group.waitedMs) / 1000
  const within = (band: number): number => sumOf(groups, (group) => group.within[band] ?? 0)
  const byHour = Array.from({ length: 24 }, () => 0)
  for (const { start, count } of slots) {
    const hour = new Date(wallClock(start, zone)).getUTCHours()
    byHour[hour] = (byHour[hour] ?? 0) + count
  }
  return {
    headline: {
      bookings_by_state: byState,
      missed_earnings: sumOf(slots, (slot) => slot.missed),
      accepted_requests: accepted,
      decided_requests: answered + expired,
      acceptance_rate: ratioOf(accepted, answered + expired),
      answered_requests: answered,
      total_response_seconds: seconds,
      avg_response_seconds: ratioOf(seconds, answered),
    },
    panels: {
      expired_by_hour: byHour,
      response_bands: RESPONSE_BAND_ENDS.map((to_minutes, index) =>
        ({ from_minutes: RESPONSE_BAND_ENDS[index - 1] ?? 0, to_minutes, count: within(index) - within(index - 1) })),
    },
  }
}
