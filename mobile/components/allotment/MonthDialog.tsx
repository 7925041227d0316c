import { type Day, type DayRange, monthOf, rangesMeet } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Dialog from '@/components/base/Dialog'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const MONTHS_IN_ROW = 4

interface MonthDialogProps {
  /** The months that meet these days are offered. */
  reach: DayRange
  shown: Day
  onPick: (firstDay: Day) => void
  onClose: () => void
}

const MonthDialog = ({ reach, shown, onPick, onClose }: MonthDialogProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  const firstYear = Number(reach.from.slice(0, 4))
  const lastYear = Number(reach.to.slice(0, 4))
  const years = Array.from({ length: lastYear - firstYear + 1 }, (_, index) => String(firstYear + index))

  const monthsOf = (year: string): ReactElement[] => Array.from({ length: 12 }, (_, index) =>
    monthOf(`${year}-01-01`, index))
    .filter((month) => rangesMeet(month, reach))
    .map(({ from }) => {
      const checked = from === monthOf(shown).from
      return (
        <Touchable
          key={from}
          role="radio"
          aria-checked={checked}
          onPress={() => onPick(from)}
          style={[styles.month, checked && styles.checked]}
        >
          <Text variant={checked ? 'title' : 'large'} color={checked ? 'white' : 'text'} maxFontSizeMultiplier={1.5}>
            {format.day(from, 'MMM')}
          </Text>
        </Touchable>
      )
    })

  return (
    <Dialog title={t('allotment.jump')} onClose={onClose}>
      {years.map((year) => (
        <View key={year}>
          <Text variant="label" color="muted" style={styles.year}>{year}</Text>
          <View role="radiogroup" aria-label={year} style={styles.months}>{monthsOf(year)}</View>
        </View>
      ))}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  year: { marginBottom: space.xs, paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.disabled },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: {
    width: `${100 / MONTHS_IN_ROW}%`,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  checked: { backgroundColor: colors.primary },
})

export default MonthDialog
