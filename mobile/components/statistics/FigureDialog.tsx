import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Dialog from '@/components/base/Dialog'
import Text from '@/components/base/Text'
import ValueRow from '@/components/base/ValueRow'
import { colors, radius, space } from '@/config/theme'
import type { Report } from '@/hooks/useReport'
import { type FigureName, FIGURES, figureText } from '@/utils/figures'

interface FigureDialogProps {
  name: FigureName
  /** A dialog is drawn outside its screen, where `useReport` has no figures. */
  report: Report
  onClose: () => void
}

/** A headline figure, worked out from the period's own numbers. */
const FigureDialog = ({ name, report, onClose }: FigureDialogProps): ReactElement => {
  const { t, format, stats, openList } = report
  const { parts, list, hasBookings } = FIGURES[name]
  const title = t(`statistics.figures.${name}`)
  const seeBookings = (): void => {
    onClose()
    openList(list, title)
  }
  const action = hasBookings(stats) ? { label: t('statistics.explain.seeBookings'), onPress: seeBookings } : undefined
  return (
    <Dialog title={title} closeLabel={t('common.close')} onClose={onClose} action={action}>
      <Text>{t(`statistics.explain.${name}`)}</Text>
      <View style={styles.sum}>
        {parts(stats, report).map(([label, value]) => <ValueRow key={label} label={label} value={value} />)}
        <View style={styles.rule} />
        <ValueRow strong label={title} value={figureText(name, stats, report)} />
      </View>
      <ValueRow
        label={t('statistics.explain.before', { range: format.dayRange(stats.previous) })}
        value={figureText(name, stats.previous, report)}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  sum: { gap: space.sm, padding: space.sm, borderRadius: radius.card, backgroundColor: colors.page },
  rule: { height: 1, backgroundColor: colors.border },
})

export default FigureDialog
