import { CALENDAR_DAYS } from '@rental/contract'
import { addDays, type Day, monthOf } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChips from '@/components/base/ChoiceChips'
import Dialog from '@/components/base/Dialog'
import Icon from '@/components/base/Icon'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, sizes, space } from '@/config/theme'
import type { DayWindow } from '@/hooks/useDayWindow'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

const monthsUntil = (day: Day, last: Day): Day[] => (day > last ? [] : [day, ...monthsUntil(monthOf(day, 1).from, last)])

/** Names the days on show, and turns to others: 30 at a time, or straight to a month. */
const DayPager = ({ window: { range, horizon, startAt } }: { window: DayWindow }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const [jumping, setJumping] = useState(false)
  const jump = (day: Day): void => {
    setJumping(false)
    startAt(day)
  }
  const months = monthsUntil(monthOf(today).from, horizon)
  const years = [...new Set(months.map((month) => month.slice(0, 4)))]

  return (
    <View style={styles.bar}>
      <Touchable aria-label={`${format.dayRange(range)}. ${t('allotment.jump')}`} onPress={() => setJumping(true)} style={styles.title}>
        <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.range}>{format.dayRange(range)}</Text>
        <Icon name="arrow-drop-down" />
      </Touchable>
      {range.from > today && <IconButton icon="today" label={t('common.today')} color={colors.link} onPress={() => startAt(today)} />}
      <IconButton icon="chevron-left" label={t('allotment.earlier')} color={colors.text} disabled={range.from <= today} onPress={() => startAt(addDays(range.from, -CALENDAR_DAYS))} />
      <IconButton icon="chevron-right" label={t('allotment.later')} color={colors.text} disabled={range.to >= horizon} onPress={() => startAt(addDays(range.to, 1))} />
      {jumping && (
        <Dialog title={t('allotment.jump')} onClose={() => setJumping(false)}>
          {years.map((year) => (
            <View key={year}>
              <Text variant="label" color="muted">{year}</Text>
              <ChoiceChips
                label={year}
                options={months.filter((month) => month.startsWith(year)).map((month) => ({ value: month, label: format.day(month, 'MMM') }))}
                value={monthOf(range.from).from}
                onPick={jump}
              />
            </View>
          ))}
        </Dialog>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm },
  range: { flexShrink: 1 },
})

export default DayPager
