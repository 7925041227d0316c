import { endpoints, type Timeline } from '@rental/contract'
import type { DayRange } from '@rental/rules'
import { send } from '@/services/data/api'
import { composedRead, type Read } from '@/services/data/read'

/** Of the whole fleet, or of one model. */
export const readTimeline = (query: DayRange, carId?: string): Read<Timeline> =>
  composedRead<Timeline>(['allotment', 'timeline', carId ?? null, query], (signal) => (carId
    ? send(endpoints.readTimeline, { params: { id: carId }, query, signal })
    : send(endpoints.readFleetTimeline, { query, signal })))
