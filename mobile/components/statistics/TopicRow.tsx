import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, sizes, space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import type { StatisticsTopic } from '@/navigation/routes'

/** The last line of a figure's card: the way to what lies behind the figure. */
const TopicRow = ({ topic, value }: { topic: StatisticsTopic, value?: string }): ReactElement => {
  const { t, params, carId } = useReport()
  const navigation = useNavigation()
  return (
    <Touchable onPress={() => navigation.navigate('StatisticsTopic', { topic, carId, ...params })} style={styles.row}>
      <Text variant="label" color="link" style={layout.fill}>{t(`statistics.topics.${topic}.link`)}</Text>
      {value ? <Text variant="label">{value}</Text> : null}
      <Icon name="chevron-right" size={20} color={colors.link} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.xs, minHeight: sizes.touch, padding: space.xs, paddingLeft: space.md },
})

export default TopicRow
