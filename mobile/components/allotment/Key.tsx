import type { CalendarDay } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { OverrideMark, RequestsMark, STATE_LOOKS } from '@/components/allotment/DayMarks'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { layout, space, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { type DayState, stateOf } from '@/utils/calendar'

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
        <Text variant={listed ? 'body' : 'caption'} color={listed ? 'text' : 'muted'} maxFontSizeMultiplier={1.3}>{meaning}</Text>
      </View>
    ))}
  </View>
)

/** The rare state, no unit in service, is explained only where one of the `days` is in it. */
export const CalendarKey = ({ days = [], listed }: Pick<KeyProps, 'listed'> & { days?: CalendarDay[] }): ReactElement => {
  const t = useT()
  const rare: DayState[] = days.some((day) => stateOf(day) === 'offRoad') ? ['offRoad'] : []
  const states = (['soldOut', 'short', 'closed', ...rare] as const).map((state): [ReactNode, string] =>
    [<Icon key={state} name={STATE_LOOKS[state].icon} size={13} color={tones[STATE_LOOKS[state].tone].text} />, t(`allotment.state.${state}`)])
  return (
    <Key
      listed={listed}
      entries={[
        [<Text key="free" variant="label" weight="bold">2</Text>, t('allotment.key.free')],
        [<Text key="ratio" variant="caption">1/3</Text>, t('allotment.key.ratio')],
        [<RequestsMark key="requests" count={1} />, t('allotment.key.requests')],
        [<OverrideMark key="override" />, t('allotment.key.override')],
        ...states,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  key: { ...layout.wrap, justifyContent: 'center', columnGap: 9, rowGap: 2, paddingVertical: 8, paddingHorizontal: space.xs },
  list: { gap: space.sm },
  column: { width: 36, alignItems: 'center' },
  entry: { ...layout.row, gap: 3 },
})
