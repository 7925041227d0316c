import type { CalendarDay } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import { CELL_TEXT, OverrideMark, RequestsMark, STATE_LOOKS } from '@/components/allotment/DayMarks'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { stateOf } from '@/utils/calendar'

interface DayCellProps {
  day: CalendarDay
  /** What a screen reader calls the cell, before its figures. */
  name: string
  onPress: () => void
  selected?: boolean
  /** Above the figures. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** The free units, large, over booked and open. */
const DayCell = ({ day, name, onPress, selected, children, style }: DayCellProps): ReactElement => {
  const t = useT()
  const { date, free, booked, open, override, requests } = day
  const state = stateOf(day)
  const look = state && STATE_LOOKS[state]
  const tone = look && tones[look.tone]
  const spoken = [
    t('allotment.cell', { day: name, free, booked, open }),
    state && t(`allotment.state.${state}`),
    override !== null && t('allotment.key.override'),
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
      <View style={styles.figure}>
        {look && <Icon name={look.icon} size={13} color={tone?.text} />}
        <Text {...CELL_TEXT} variant="figure" testID="free" style={[styles.free, tone && { color: tone.text }]}>{free}</Text>
      </View>
      <Text {...CELL_TEXT} color="muted" style={[styles.ratio, booked > 99 && styles.longRatio, tone && { color: tone.text }]}>{booked}/{open}</Text>
      {requests > 0 && <View style={styles.requests}><RequestsMark count={requests} /></View>}
      {override !== null && <View style={styles.override}><OverrideMark /></View>}
      {selected && <View style={styles.ring} />}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.page },
  tinted: { backgroundColor: colors.tint },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  free: { fontSize: 19, lineHeight: 23 },
  ratio: { fontSize: 11, lineHeight: 14 },
  longRatio: { fontSize: 9 },
  requests: { position: 'absolute', top: 2, right: 2 },
  override: { position: 'absolute', right: 0, bottom: 0 },
  ring: { position: 'absolute', inset: 0, borderWidth: 2, borderColor: colors.primary, borderRadius: radius.card },
})

export default DayCell
