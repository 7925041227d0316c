import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { CELL_TEXT } from '@/components/allotment/DayMarks'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import FieldNote from '@/components/form/FieldNote'
import { colors, radius, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { dayOnWeekday, WEEKDAYS } from '@/utils/calendar'

interface WeekdayTogglesProps {
  value: number[]
  onChange: (weekdays: number[]) => void
  error?: string
}

const WeekdayToggles = ({ value, onChange, error }: WeekdayTogglesProps): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <View>
      <Text color="muted">{t('allotment.edit.weekdays')}</Text>
      <View role="group" aria-label={t('allotment.edit.weekdays')} style={styles.row}>
        {WEEKDAYS.map((weekday) => {
          const on = value.includes(weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={on}
              aria-label={format.day(dayOnWeekday(weekday), 'dddd')}
              onPress={() => onChange(on ? value.filter((other) => other !== weekday) : [...value, weekday])}
              style={[styles.toggle, on && styles.on]}
            >
              <Text
                {...CELL_TEXT}
                variant="caption"
                weight={on ? 'semibold' : 'regular'}
                color={on ? 'link' : 'muted'}
                style={!on && styles.struck}
              >
                {format.day(dayOnWeekday(weekday), 'ddd')}
              </Text>
            </Touchable>
          )
        })}
      </View>
      <FieldNote error={error} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, marginTop: space.xs },
  toggle: {
    flex: 1,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  on: { borderColor: colors.primary, backgroundColor: colors.tint },
  struck: { textDecorationLine: 'line-through' },
})

export default WeekdayToggles
