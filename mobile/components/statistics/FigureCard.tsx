import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import ChangeMark from '@/components/statistics/ChangeMark'
import FigureDialog from '@/components/statistics/FigureDialog'
import { layout, space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import { spokenChange } from '@/utils/changes'
import { changeOf, type FigureName, figureText } from '@/utils/figures'

interface FigureCardProps {
  name: FigureName
  /** Its chart. */
  children: ReactNode
  /** A `TopicRow`. */
  footer?: ReactNode
}

/** A headline figure with its change and its chart. A tap on the figure shows how it is worked out. */
const FigureCard = ({ name, children, footer }: FigureCardProps): ReactElement => {
  const report = useReport()
  const { t, stats } = report
  const [explained, setExplained] = useState(false)
  const title = t(`statistics.figures.${name}`)
  const value = figureText(name, stats, report)
  const change = changeOf(name, stats, report)
  return (
    <Card rows testID={`figure-${name}`}>
      <View style={styles.body}>
        <Touchable
          aria-label={`${title}: ${value}, ${spokenChange(change, t)}`}
          accessibilityHint={t('statistics.explain.hint')}
          onPress={() => setExplained(true)}
        >
          <View style={layout.row}>
            <Text color="muted" style={layout.fill}>{title}</Text>
            <Icon name="info-outline" size={18} />
          </View>
          <View style={styles.value}>
            <Text variant="figure" style={name === 'earnings' && styles.large}>{value}</Text>
            {change && <View aria-hidden><ChangeMark change={change} /></View>}
          </View>
        </Touchable>
        {children}
        {explained && <FigureDialog name={name} report={report} onClose={() => setExplained(false)} />}
      </View>
      {footer}
    </Card>
  )
}

const styles = StyleSheet.create({
  body: { gap: space.sm, padding: space.md },
  value: { ...layout.wrap, columnGap: space.sm },
  large: { fontSize: 26, lineHeight: 34 },
})

export default FigureCard
