import type { CalendarDay } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { MinDaysMark, OverrideMark, RequestsMark, STATE_LOOKS, TermIcon } from '@/components/allotment/DayMarks'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { layout, space, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { type CalendarView, type DayState, stateOf } from '@/utils/calendar'

interface KeyProps {
  entries: [mark: ReactNode, meaning: string][]
  /** One under the other, for a dialog. */
  listed?: boolean
}

export const Key = ({ entries, listed }: KeyProps): ReactElement => (
  <View aria-hidden={!listed} style={listed ? styles.list : styles.key}>
    {entries.map(([mark, meaning]) => (
      <View key={meaning} style={styles.entry}>
        <View style={listed && styles.column}>{mark}</View>
        <Text variant={listed ? 'body' : 'caption'} color={listed ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>
          {meaning}
        </Text>
      </View>
    ))}
  </View>
)

type Entry = KeyProps['entries'][number]

interface CalendarKeyProps extends Pick<KeyProps, 'listed'> {
  days?: CalendarDay[]
  view: CalendarView
}

/** The marks that many owners never meet are explained only where one of the `days` has them. */
export const CalendarKey = ({ days = [], view, listed }: CalendarKeyProps): ReactElement => {
  const t = useT()
  const ifAny = (hasIt: (day: CalendarDay) => boolean, entry: Entry): Entry[] => (days.some(hasIt) ? [entry] : [])
  const stateEntry = (state: DayState): Entry => {
    const { icon, tone } = STATE_LOOKS[state]
    return [<Icon key={state} name={icon} size={13} color={tones[tone].text} />, t(`allotment.state.${state}`)]
  }
  const free: Entry = [<Text key="free" variant="label" weight="bold">2</Text>, t('allotment.key.free')]
  const override: Entry = [<OverrideMark key="override" />, t('allotment.key.override')]
  const ownPrice: Entry = [<TermIcon key="price" of="price" />, t('allotment.key.ownPrice')]
  return (
    <Key
      listed={listed}
      entries={[
        ...view === 'stock' ? [free] : [],
        [<Text key="ratio" variant="caption">1/3</Text>, t('allotment.key.ratio')],
        [<RequestsMark key="requests" count={1} />, t('allotment.key.requests')],
        ...view === 'stock' ? [override] : [],
        ...(['soldOut', 'short', 'closed'] as const).map(stateEntry),
        ...ifAny((day) => stateOf(day) === 'offRoad', stateEntry('offRoad')),
        ...ifAny((day) => view === 'prices' && day.price_override !== null, ownPrice),
        ...ifAny((day) => day.min_days > 1, [<MinDaysMark key="days" count={3} />, t('allotment.key.minDays')]),
        ...ifAny((day) => !day.handover, [<TermIcon key="stop" of="noHandover" />, t('allotment.edit.handover.stop')]),
      ]}
    />
  )
}

const styles = StyleSheet.create({
  key: {
    ...layout.wrap,
    justifyContent: 'center',
    columnGap: 9,
    rowGap: 2,
    paddingVertical: 8,
    paddingHorizontal: space.xs,
  },
  list: { gap: space.sm },
  column: { width: 36, alignItems: 'center' },
  entry: { ...layout.row, gap: 3 },
})
