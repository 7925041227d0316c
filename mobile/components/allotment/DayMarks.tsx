import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, radius, type Tone } from '@/config/theme'
import type { DayState } from '@/utils/calendar'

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

const styles = StyleSheet.create({
  corner: { borderLeftWidth: 9, borderBottomWidth: 9, borderLeftColor: 'transparent', borderBottomColor: colors.text },
  badge: { minWidth: 15, height: 15, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 2, borderRadius: radius.round, backgroundColor: colors.primary },
  count: { fontSize: 10, lineHeight: 13 },
})
