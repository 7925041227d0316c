import type { CalendarDay } from '@rental/contract'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { OverrideMark, RequestsMark, STATE_LOOKS } from '@/components/allotment/DayMarks'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { layout, space, tones } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { type DayState, stateOf } from '@/utils/calendar'

/** Explains marks: each is followed by its meaning. */
export const Key = ({ entries }: { entries: [mark: ReactNode, meaning: string][] }): ReactElement => (
  <View aria-hidden style={styles.key}>
    {entries.map(([mark, meaning]) => (
      <View key={meaning} style={styles.entry}>
        {mark}
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>{meaning}</Text>
      </View>
    ))}
  </View>
)

/** The rare state, no unit in service, is explained only where one of the `days` is in it. */
export const CalendarKey = ({ days = [] }: { days?: CalendarDay[] }): ReactElement => {
  const t = useT()
  const rare: DayState[] = days.some((day) => stateOf(day) === 'offRoad') ? ['offRoad'] : []
  const states = (['soldOut', 'short', 'closed', ...rare] as const).map((state): [ReactNode, string] =>
    [<Icon key={state} name={STATE_LOOKS[state].icon} size={13} color={tones[STATE_LOOKS[state].tone].text} />, t(`allotment.state.${state}`)])
  return (
    <Key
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
  key: { ...layout.wrap, justifyContent: 'center', columnGap: space.sm + 2, rowGap: 2, paddingHorizontal: space.xs, paddingVertical: 8 },
  entry: { ...layout.row, gap: 4 },
})
