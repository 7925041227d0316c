import type { CalendarDay } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { CELL_TEXT, OverrideMark, RequestsMark, STATE_LOOKS, TermMarks } from '@/components/allotment/DayMarks'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, tones } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { type CalendarView, stateOf } from '@/utils/calendar'

interface DayCellProps {
  day: CalendarDay
  view: CalendarView
  /** Keeps a line for the marks of prices and rules, so that the cells around it stay level. */
  marksTerms: boolean
  /** What a screen reader calls the cell, before its figures. */
  name: string
  onPress: () => void
  selected?: boolean
  /** Above the figures. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** The free units or the price, large, over booked and open. */
const DayCell = ({ day, view, marksTerms, name, onPress, selected, children, style }: DayCellProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const { date, free, booked, open, override, requests } = day
  const state = stateOf(day)
  const look = state && STATE_LOOKS[state]
  const tone = look && tones[look.tone]
  const ink = tone && { color: tone.text }
  const stateIcon = look && <Icon name={look.icon} size={13} color={tone?.text} />
  const ratio = (
    <Text {...CELL_TEXT} color="muted" style={[styles.ratio, booked > 99 && styles.longRatio, ink]}>
      {booked}/{open}
    </Text>
  )
  const hasOwnPrice = day.price_override !== null
  const spoken = [
    t('allotment.cell', { day: name, free, booked, open }),
    state && t(`allotment.state.${state}`),
    override !== null && t('allotment.key.override'),
    (view === 'prices' || hasOwnPrice) && t('allotment.day.price', { price: format.money(day.daily_price) }),
    day.min_days > 1 && t('allotment.day.minDays', { count: day.min_days }),
    !day.handover && t('allotment.edit.handover.stop'),
    requests > 0 && t('allotment.requests', { count: requests }),
  ]
  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={spoken.filter(Boolean).join('. ')}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.cell, selected && styles.tinted, tone && { backgroundColor: tone.background }, style]}
    >
      {children}
      {view === 'stock'
        ? (
            <>
              <View style={styles.figure}>
                {stateIcon}
                <Text {...CELL_TEXT} variant="figure" testID="free" style={[styles.free, ink]}>{free}</Text>
              </View>
              {ratio}
            </>
          )
        : (
            <>
              <Text {...CELL_TEXT} testID="price" weight={hasOwnPrice ? 'bold' : 'regular'} style={[styles.price, ink]}>
                {format.shortMoney(day.daily_price)}
              </Text>
              {stateIcon ?? ratio}
            </>
          )}
      {marksTerms && <TermMarks day={day} view={view} />}
      {requests > 0 && <View style={styles.requests}><RequestsMark count={requests} /></View>}
      {view === 'stock' && override !== null && <View style={styles.override}><OverrideMark /></View>}
      {selected && <View style={styles.ring} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  tinted: { backgroundColor: colors.tint },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  free: { fontSize: 19, lineHeight: 23 },
  price: { fontSize: 12, lineHeight: 20, letterSpacing: -0.3 },
  ratio: { fontSize: 11, lineHeight: 14 },
  longRatio: { fontSize: 9 },
  requests: { position: 'absolute', top: 2, right: 2 },
  override: { position: 'absolute', right: 0, bottom: 0 },
  ring: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.primary, borderRadius: radius.card },
})

export default DayCell
