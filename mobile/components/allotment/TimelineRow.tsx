import type { Block, TimelineBooking } from '@rental/contract'
import { DAY_MS, dayCount, type DayRange, daysBetween, eachDay, MINUTE_MS, type Span, spansOverlap, wallClock, weekdayOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { type Animated, StyleSheet, View } from 'react-native'
import { COLUMN_WIDTH } from '@/components/allotment/DayTable'
import TimelineBar from '@/components/allotment/TimelineBar'
import { colors } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useNow, useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

/** Where an instant lies, in days from the first one on show, by the business's clocks. */
const placeOf = (ms: number, { from }: DayRange, zone: string): number => (wallClock(ms, zone) - Date.parse(from)) / DAY_MS

/** The days' columns, with weekends shaded, and a line at the present time. */
export const TimelineBackdrop = ({ range }: { range: DayRange }): ReactElement => {
  const now = placeOf(useNow(10 * MINUTE_MS), range, useSession().business.time_zone)
  return (
    <>
      {eachDay(range).map((day) => <View key={day} style={[styles.column, weekdayOf(day) > 5 && styles.weekend]} />)}
      {now >= 0 && <View style={[styles.now, { left: now * COLUMN_WIDTH }]} />}
    </>
  )
}

interface TimelineRowProps {
  range: DayRange
  plate: string
  bookings: TimelineBooking[]
  blocks: Block[]
  scrolled: Animated.Value
  onOpenBooking: (id: string) => void
  onOpenBlock: (block: Block) => void
}

export const TimelineRow = ({ range, plate, bookings, blocks, scrolled, onOpenBooking, onOpenBlock }: TimelineRowProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const zone = useSession().business.time_zone
  const clipped = (start: number, end: number): Span => ({ start: Math.max(0, start), end: Math.min(dayCount(range), end) })

  const daysOf = ({ overdue, start_at, end_at }: TimelineBooking): Span =>
    clipped(placeOf(Date.parse(start_at), range, zone), overdue ? daysBetween(range.from, today) + 1 : placeOf(Date.parse(end_at), range, zone))

  const blockBar = (block: Block): ReactElement => {
    const reason = t(`allotment.block.reasons.${block.reason}`)
    const days = clipped(daysBetween(range.from, block.from), daysBetween(range.from, block.to ?? range.to) + 1)
    const isCovered = bookings.some((booking) => spansOverlap(daysOf(booking), days))
    const label = `${plate}: ${t('allotment.timeline.blocked')}, ${reason}`
    return <TimelineBar key={block.id} kind="blocked" {...days} text={isCovered ? '' : reason} label={label} scrolled={scrolled} onPress={() => onOpenBlock(block)} />
  }

  const bookingBar = (booking: TimelineBooking): ReactElement => {
    const { id, state, overdue, at_risk, renter_name, start_at, end_at } = booking
    const trouble = overdue ? 'overdue' : at_risk ? 'atRisk' : undefined
    const label = `${plate}: ${renter_name}, ${format.span(start_at, end_at)}, ${t(trouble ? `allotment.timeline.${trouble}` : `states.${state}`)}`
    return <TimelineBar key={id} kind={trouble ?? state} {...daysOf(booking)} text={renter_name} label={label} scrolled={scrolled} onPress={() => onOpenBooking(id)} />
  }

  return <>{blocks.map(blockBar)}{bookings.map(bookingBar)}</>
}

const styles = StyleSheet.create({
  column: { width: COLUMN_WIDTH, borderRightWidth: 1, borderRightColor: colors.disabled },
  weekend: { backgroundColor: colors.page },
  now: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.brand },
})
