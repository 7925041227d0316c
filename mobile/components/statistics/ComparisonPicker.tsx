import { comparedPeriod, type Comparison, COMPARISONS, type DayRange } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import Icon from '@/components/base/Icon'
import Row from '@/components/base/Row'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, sizes, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import type { StatsPeriod } from '@/hooks/useStatsPeriod'
import { useT } from '@/hooks/useT'

interface ComparisonPickerProps {
  period: StatsPeriod
  /** False where nothing on the screen is compared. Then only the period's own dates are named. */
  compares: boolean
}

/** Names the period's dates and those that it is compared with. A tap offers the other comparisons, by their dates. */
const ComparisonPicker = ({ period, compares }: ComparisonPickerProps): ReactElement => {
  const { days, comparison, compareWith } = period
  const t = useT()
  const format = useFormat()
  const [choosing, setChoosing] = useState(false)
  const ownDates = <Text variant="caption" weight="semibold">{format.dayRange(days)}</Text>
  if (!compares) {
    return <View style={styles.line}>{ownDates}</View>
  }

  const title = t('statistics.compare.title')
  const datesFor = (each: Comparison): DayRange => comparedPeriod(days, each)
  const against = t('statistics.period.against', { range: format.dayRange(datesFor(comparison)) })
  const optionOf = (each: Comparison): ReactElement => (
    <Row
      key={each}
      title={t(`statistics.compare.${each}`)}
      subtitle={format.dayRange(datesFor(each))}
      right={each === comparison && <Icon name="check" color={colors.link} />}
      onPress={() => {
        compareWith(each)
        setChoosing(false)
      }}
    />
  )
  return (
    <>
      <Touchable accessibilityHint={title} onPress={() => setChoosing(true)} style={styles.line}>
        {ownDates}
        <Text variant="caption" color="link" weight="semibold">{against}</Text>
        <Icon name="arrow-drop-down" size={20} color={colors.link} />
      </Touchable>
      {choosing && (
        <Dialog title={title} onClose={() => setChoosing(false)}>
          <Card rows>{COMPARISONS.map(optionOf)}</Card>
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  line: {
    ...layout.wrap,
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'center',
    minHeight: sizes.touch,
    marginVertical: -space.md,
  },
})

export default ComparisonPicker
