import { addDays, type Day, dayCount, laterDay } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import MonthDialog from '@/components/allotment/MonthDialog'
import Icon from '@/components/base/Icon'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, sizes, space } from '@/config/theme'
import type { DayWindow } from '@/hooks/useDayWindow'
import { useFormat } from '@/hooks/useFormat'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'

/** Names the days on show, and turns to others: a page at a time, or straight to a month. */
const DayPager = ({ window: { range, home, earliest, horizon, startAt } }: { window: DayWindow }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const today = useToday()
  const [jumping, setJumping] = useState(false)
  const jump = (day: Day): void => {
    setJumping(false)
    startAt(day)
  }

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${format.dayRange(range)}. ${t('allotment.jump')}`}
        onPress={() => setJumping(true)}
        style={styles.title}
      >
        <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.range}>{format.dayRange(range)}</Text>
        <Icon name="arrow-drop-down" />
      </Touchable>
      {range.from !== home && (
        <IconButton icon="today" label={t('common.today')} color={colors.link} onPress={() => startAt(home)} />
      )}
      <IconButton
        icon="chevron-left"
        label={t('allotment.earlier')}
        color={colors.text}
        disabled={range.from <= earliest}
        onPress={() => startAt(addDays(range.from, -dayCount(range)))}
      />
      <IconButton
        icon="chevron-right"
        label={t('allotment.later')}
        color={colors.text}
        disabled={range.to >= horizon}
        onPress={() => startAt(addDays(range.to, 1))}
      />
      {jumping && (
        <MonthDialog
          reach={{ from: today, to: horizon }}
          shown={laterDay(range.from, today)}
          onPick={jump}
          onClose={() => setJumping(false)}
        />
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
