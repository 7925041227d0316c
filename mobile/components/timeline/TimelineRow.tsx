import { type Block, LIMITS, type TimelineHold, type TimelineUnit } from '@rental/contract'
import { addDays, DAY_MS, type DayRange, laterDay, type Span, spanOfDays } from '@rental/rules'
import { memo, type ReactElement } from 'react'
import { type Animated, type GestureResponderEvent, Pressable, StyleSheet } from 'react-native'
import { kindOf, marksOf } from '@/components/timeline/barLooks'
import TimelineBar, { type Extent } from '@/components/timeline/TimelineBar'
import { colors } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useFormat } from '@/hooks/useFormat'
import { useHoldNotes } from '@/hooks/useHoldNotes'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import { type Bar, type Gap, gapsBetween, placeOf, type UnitLine } from '@/utils/timeline'

export interface GapTap {
  gap: Gap
  /** The instant under the finger. */
  at: number
}

/** What was tapped in a unit's row. */
export type Tapped = { unit: TimelineUnit } & ({ hold: TimelineHold } | { block: Block } | GapTap)

interface TimelineRowProps {
  line: UnitLine
  range: DayRange
  dayWidth: number
  scrolled: Animated.Value
  onTap: (tapped: Tapped) => void
}

/** How far into its target a press lies. A browser gives a click, and a keyboard no place at all. */
const pressedAt = ({ nativeEvent }: GestureResponderEvent): number => {
  const { locationX, offsetX }: { locationX?: number, offsetX?: number } = nativeEvent
  return Math.max(0, locationX ?? offsetX ?? 0)
}

/** One unit's bars, and the gaps between them in which a booking could start. */
const TimelineRow = ({ line: { unit, bars }, range, dayWidth, scrolled, onTap }: TimelineRowProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const notesOn = useHoldNotes()
  const zone = useSession().business.time_zone
  const firstBookable = addDays(useToday(), 1 - LIMITS.lateDirectDays)

  const extentOf = ({ start, end }: Span): Extent => {
    const left = placeOf(start, range, zone) * dayWidth
    return { left, width: placeOf(end, range, zone) * dayWidth - left }
  }

  const holdBar = (bar: Bar, hold: TimelineHold): ReactElement => {
    const kind = kindOf(hold)
    const early = { start: bar.start, end: Math.min(bar.end, Date.parse(hold.start_at)) }
    const late = { start: Math.max(bar.start, Date.parse(hold.end_at)), end: bar.end }
    const said = [
      `${unit.plate}: ${hold.renter_name}`,
      format.span(hold.start_at, hold.end_at),
      t(`allotment.timeline.kinds.${kind}`),
      ...hold.source === 'direct' ? [t('allotment.timeline.direct')] : [],
      ...notesOn(hold),
    ]
    return (
      <TimelineBar
        key={hold.booking_id + hold.from}
        {...extentOf(bar)}
        kind={kind}
        lane={bar.lane}
        marks={marksOf(hold)}
        stretches={[early, late].filter(({ start, end }) => start < end).map(extentOf)}
        title={hold.renter_name}
        detail={hold.overdue
          ? t('allotment.timeline.kinds.overdue')
          : `${format.time(hold.from)} – ${format.time(hold.to)}`}
        label={said.join(', ')}
        scrolled={scrolled}
        onPress={() => onTap({ unit, hold })}
      />
    )
  }

  const blockBar = (bar: Bar, block: Block): ReactElement => {
    const reason = t(`allotment.block.reasons.${block.reason}`)
    const days = block.to ? format.dayRange({ from: block.from, to: block.to }) : t('allotment.block.openEnded')
    return (
      <TimelineBar
        key={block.id}
        {...extentOf(bar)}
        kind="blocked"
        lane={bar.lane}
        stretches={[extentOf(bar)]}
        title={reason}
        detail={block.note}
        label={`${unit.plate}: ${t('allotment.timeline.kinds.blocked')}, ${reason}, ${days}`}
        scrolled={scrolled}
        onPress={() => onTap({ unit, block })}
      />
    )
  }

  const gapArea = (gap: Gap): ReactElement => (
    <Pressable
      key={gap.start}
      role="button"
      aria-label={t('allotment.timeline.gap', { plate: unit.plate, time: format.dateTime(gap.start) })}
      onPress={(event) => onTap({
        unit,
        gap,
        at: Math.min(gap.start + pressedAt(event) / dayWidth * DAY_MS, gap.end - 1),
      })}
      style={({ pressed }) => [styles.gap, extentOf(gap), pressed && styles.pressed]}
    />
  )

  const bookable = spanOfDays({ from: laterDay(range.from, firstBookable), to: range.to }, zone)
  return (
    <>
      {gapsBetween(bars, bookable).map(gapArea)}
      {bars.map((bar) => (bar.hold ? holdBar(bar, bar.hold) : blockBar(bar, bar.block)))}
    </>
  )
}

const styles = StyleSheet.create({
  gap: { position: 'absolute', top: 0, bottom: 0 },
  pressed: { backgroundColor: colors.tint },
})

export default memo(TimelineRow)
