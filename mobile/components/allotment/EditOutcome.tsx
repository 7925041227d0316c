import { runsOf } from '@rental/rules'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ShortDays, { countShortDays } from '@/components/allotment/ShortDays'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import ValueRow from '@/components/base/ValueRow'
import { layout } from '@/config/theme'
import type { EditOutcome } from '@/hooks/useEditPreview'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const SHOWN = 6

/** Stands over Save, so that it is seen without scrolling. */
export const OutcomeLine = ({ outcome: { changes, short } }: { outcome: EditOutcome }): ReactElement => {
  const t = useT()
  return (
    <View aria-live="polite" testID="outcome" style={styles.line}>
      <Text variant="label">{changes.length > 0 ? t('allotment.edit.changes', { count: changes.length }) : t('allotment.edit.noChange')}</Text>
      {short.length > 0 && <Tag tone="danger" icon="warning" label={t('allotment.edit.goShort', { count: countShortDays(short) })} />}
    </View>
  )
}

export const OutcomeDetails = ({ outcome: { changes, short } }: { outcome: EditOutcome }): ReactElement | null => {
  const t = useT()
  const format = useFormat()
  const runs = runsOf(changes, ({ before, after }) => `${before} ${after}`)
  if (runs.length === 0) {
    return null
  }
  return (
    <Section title={t('allotment.edit.preview')}>
      <Card>
        {runs.slice(0, SHOWN).map(({ first: { before, after }, ...days }) => (
          <ValueRow key={days.from} label={format.dayRange(days)} value={before === after ? t('allotment.edit.staysOpen', { count: after }) : t('allotment.edit.opens', { before, after })} />
        ))}
        {runs.length > SHOWN && <Text color="muted">{t('allotment.more', { count: runs.length - SHOWN })}</Text>}
      </Card>
      <ShortDays cars={short} />
      {short.length > 0 && <Text color="muted">{t('allotment.edit.shortHint')}</Text>}
    </Section>
  )
}

const styles = StyleSheet.create({
  line: { ...layout.wrap, justifyContent: 'space-between', minHeight: 24 },
})
