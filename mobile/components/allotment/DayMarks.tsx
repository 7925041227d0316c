import type { CalendarDay } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, radius, type Tone } from '@/config/theme'
import type { CalendarView, DayState } from '@/utils/calendar'

/** Each state has an icon of its own, so that none depends on its colour. */
export const STATE_LOOKS: Record<DayState, { icon: IconName, tone: Tone }> = {
  soldOut: { icon: 'check-circle', tone: 'info' },
  short: { icon: 'warning', tone: 'danger' },
  closed: { icon: 'lock', tone: 'neutral' },
  offRoad: { icon: 'build', tone: 'neutral' },
}

/** Cells have a fixed size, so their text may grow only this much. */
export const CELL_TEXT = { numberOfLines: 1, maxFontSizeMultiplier: 1.15 } as const

/** A folded corner, as on a spreadsheet cell that has a comment. */
export const OverrideMark = (): ReactElement => <View style={styles.corner} />

export const RequestsMark = ({ count }: { count: number }): ReactElement => (
  <View style={styles.badge}>
    <Text {...CELL_TEXT} weight="bold" color="white" style={styles.count}>{count > 9 ? '9+' : count}</Text>
  </View>
)

export const TERM_ICONS = { price: 'sell', noHandover: 'do-not-disturb-on' } as const satisfies Record<string, IconName>

export const TermIcon = ({ of }: { of: keyof typeof TERM_ICONS }): ReactElement =>
  <Icon name={TERM_ICONS[of]} size={11} color={colors.text} />

export const MinDaysMark = ({ count }: { count: number }): ReactElement =>
  <Text {...CELL_TEXT} weight="bold" style={styles.minDays}>{count}+</Text>

/** A day's own price, its minimum days and no handover, each by a shape of its own. */
export const TermMarks = ({ day, view }: { day: CalendarDay, view: CalendarView }): ReactElement => (
  <View style={styles.terms}>
    {view === 'prices' && day.price_override !== null && <TermIcon of="price" />}
    {day.min_days > 1 && <MinDaysMark count={day.min_days} />}
    {!day.handover && <TermIcon of="noHandover" />}
  </View>
)

const styles = StyleSheet.create({
  corner: { borderLeftWidth: 9, borderBottomWidth: 9, borderLeftColor: 'transparent', borderBottomColor: colors.text },
  badge: {
    minWidth: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  terms: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 1 },
  minDays: { fontSize: 10, lineHeight: 12 },
  count: { fontSize: 10, lineHeight: 13 },
})
