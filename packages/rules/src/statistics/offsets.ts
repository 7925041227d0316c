import moment from 'moment-timezone'
import { type Span, wallClock } from '../zones'

/** The instants within a span at which a zone's clocks change, and their lead on UTC before, between and after them. */
export const clockChangesIn = ({ start, end }: Span, zone: string): { instants: number[], leadsMs: number[] } => {
  const instants = (moment.tz.zone(zone)?.untils ?? []).filter((instant) => instant > start && instant < end)
  return { instants, leadsMs: [start, ...instants].map((instant) => wallClock(instant, zone) - instant) }
}
