import { type ReactElement, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import ChangeMark from '@/components/statistics/ChangeMark'
import EarningsChart from '@/components/statistics/EarningsChart'
import FigureDialog from '@/components/statistics/FigureDialog'
import { layout, space } from '@/config/theme'
import { useReport } from '@/hooks/useReport'
import { changeOf, figureLabel, type FigureName, figureText } from '@/utils/figures'

const TILES = ['utilisation', 'acceptance', 'response'] as const

/** With larger text the tiles no longer fit side by side, and wrap. */
const TILE_WIDTH = 88

const Headlines = (): ReactElement => {
  const report = useReport()
  const { t, stats } = report
  const { fontScale } = useWindowDimensions()
  const [explained, setExplained] = useState<FigureName>()
  const markOf = (name: FigureName): ReactElement | null => {
    const change = changeOf(name, report)
    return change && <ChangeMark change={change} />
  }

  return (
    <View style={styles.headlines}>
      <Card>
        <Touchable aria-label={figureLabel('earnings', report)} accessibilityHint={t('statistics.explain.hint')} onPress={() => setExplained('earnings')}>
          <View style={layout.row}>
            <Text color="muted" style={layout.fill}>{t('statistics.figures.earnings')}</Text>
            <Icon name="info-outline" size={18} />
          </View>
          <View style={styles.earnings}>
            <Text variant="figure" style={styles.large}>{figureText('earnings', stats, report)}</Text>
            {markOf('earnings')}
          </View>
        </Touchable>
        <EarningsChart />
      </Card>
      <View style={styles.tiles}>
        {TILES.map((name) => (
          <Card key={name} label={figureLabel(name, report)} onPress={() => setExplained(name)} style={[styles.tile, { flexBasis: TILE_WIDTH * fontScale }]}>
            <Text variant="figure">{figureText(name, stats, report)}</Text>
            <Text variant="caption" color="muted" style={styles.tileName}>{t(`statistics.figures.${name}`)}</Text>
            {markOf(name)}
          </Card>
        ))}
      </View>
      {explained && <FigureDialog name={explained} report={report} onClose={() => setExplained(undefined)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  headlines: { gap: space.sm },
  earnings: { ...layout.wrap, columnGap: space.sm },
  large: { fontSize: 26, lineHeight: 34 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, alignItems: 'flex-start', gap: 2, padding: space.sm },
  tileName: { flexGrow: 1, paddingBottom: space.xs },
})

export default Headlines
