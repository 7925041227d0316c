import type { Timeline } from '@rental/contract'
import type { Day, DayRange } from '@rental/rules'
import { type ReactElement, useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import BlockDialog from '@/components/allotment/BlockDialog'
import { COLUMN_WIDTH, HOURS_WIDTH } from '@/components/allotment/DayHeading'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import DayTable from '@/components/allotment/DayTable'
import EmptyState from '@/components/base/EmptyState'
import Text from '@/components/base/Text'
import BarDialog from '@/components/timeline/BarDialog'
import GapDialog from '@/components/timeline/GapDialog'
import TimelineBackdrop from '@/components/timeline/TimelineBackdrop'
import { LANE_HEIGHT, LANE_MARGIN } from '@/components/timeline/TimelineBar'
import TimelineRow, { type Tapped } from '@/components/timeline/TimelineRow'
import { colors, layout, space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { useT } from '@/hooks/useT'
import { carName } from '@/utils/cars'
import { linesFound, type ModelLine, type TimelineLine, type TimelineScale, unitLines } from '@/utils/timeline'

const MODEL_HEIGHT = 30

const keyOf = (line: TimelineLine): string => ('unit' in line ? line.unit.id : line.car.id)

const heightOf = (line: TimelineLine): number =>
  ('unit' in line ? line.lanes * LANE_HEIGHT + 2 * LANE_MARGIN : MODEL_HEIGHT)

const ModelName = ({ car, unitCount }: ModelLine): ReactElement => (
  <View style={layout.row}>
    <Text {...CELL_TEXT} role="heading" variant="label" style={styles.name}>{carName(car)}</Text>
    <Text {...CELL_TEXT} variant="caption" color="muted" style={styles.facts}>
      {car.year} · {useT()('allotment.timeline.units', { count: unitCount })}
    </Text>
  </View>
)

const Plate = ({ plate, marked }: { plate: string, marked: boolean }): ReactElement => (
  <>
    {marked && <View testID="marked-unit" style={styles.mark} />}
    <Text {...CELL_TEXT} numberOfLines={2} variant="label" color={marked ? 'link' : 'text'}>{plate}</Text>
  </>
)

interface TimelineTableProps {
  timeline: Timeline
  range: DayRange
  focus: Day
  /** Marked, and scrolled into view. */
  unitId?: string
  /** Each model's units stand under its name. */
  grouped: boolean
  search: string
  scale: TimelineScale
  /** A tap on a date asks for the other scale. */
  onZoom: () => void
  onRefresh: () => unknown
}

/** The units by days, and the dialog of whatever is tapped there. */
const TimelineTable = (
  { timeline, range, focus, unitId, grouped, search, scale, onZoom, onRefresh }: TimelineTableProps,
): ReactElement => {
  const t = useT()
  const zone = useSession().business.time_zone
  const [tapped, setTapped] = useState<Tapped>()
  const everyUnit = useMemo(() => unitLines(timeline, range, zone), [timeline, range, zone])
  const lines = useMemo(
    () => linesFound(timeline.cars, everyUnit, search).filter((line) => grouped || 'unit' in line),
    [timeline, everyUnit, search, grouped],
  )

  if (everyUnit.length === 0) {
    const hint = t(timeline.cars.length > 0 ? 'allotment.timeline.noUnitsHint' : 'allotment.overview.emptyHint')
    return <EmptyState icon="directions-car" title={t('allotment.timeline.noUnits')} message={hint} />
  }
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="search-off"
        title={t('allotment.overview.noMatch')}
        message={t('allotment.overview.noMatchHint')}
      />
    )
  }

  const dayWidth = scale === 'hours' ? HOURS_WIDTH : COLUMN_WIDTH
  const close = (): void => setTapped(undefined)
  return (
    <>
      <DayTable
        range={range}
        focus={focus}
        dayWidth={dayWidth}
        items={lines}
        keyOf={keyOf}
        heightOf={heightOf}
        firstKey={unitId}
        corner={t('allotment.timeline.units', { count: lines.filter((line) => 'unit' in line).length })}
        band={(line) => 'car' in line && <ModelName {...line} />}
        label={(line) => 'unit' in line && <Plate plate={line.unit.plate} marked={line.unit.id === unitId} />}
        row={(line, scrolled) => 'unit' in line && (
          <TimelineRow line={line} range={range} dayWidth={dayWidth} scrolled={scrolled} onTap={setTapped} />
        )}
        backdrop={<TimelineBackdrop range={range} dayWidth={dayWidth} />}
        onPickDay={onZoom}
        onRefresh={onRefresh}
      />
      <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3} style={styles.hint}>
        {t('allotment.timeline.hint')}
      </Text>
      {tapped && 'hold' in tapped && <BarDialog hold={tapped.hold} onClose={close} />}
      {tapped && 'block' in tapped && (
        <BlockDialog carId={tapped.unit.car_model_id} block={tapped.block} onClose={close} />
      )}
      {tapped && 'gap' in tapped && <GapDialog {...tapped} scale={scale} onClose={close} />}
    </>
  )
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  facts: { flexShrink: 0 },
  mark: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 4,
    borderLeftColor: colors.brand,
    backgroundColor: colors.tint,
  },
  hint: { padding: space.sm },
})

export default TimelineTable
