import type { BlockPreview } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ShortDays from '@/components/allotment/ShortDays'
import Banner from '@/components/base/Banner'
import Card from '@/components/base/Card'
import Section from '@/components/base/Section'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

/** What a block would do, shown before it is saved. */
const BlockOutcome = ({ preview: { at_risk, still_out, short_days } }: { preview: BlockPreview }): ReactElement => {
  const t = useT()
  const format = useFormat()
  return (
    <>
      {at_risk.length + still_out.length + short_days.length === 0 && (
        <Banner tone="success" message={t('allotment.block.safe')} />
      )}
      {still_out.map(({ id, renter_name, end_at }) => (
        <Banner
          key={id}
          message={t('allotment.block.stillOut', { name: renter_name, time: format.dateTime(end_at) })}
        />
      ))}
      {at_risk.length > 0 && (
        <Section title={t('allotment.block.atRisk', { count: at_risk.length })}>
          <Card rows>
            {at_risk.map(({ id, renter_name, start_at, end_at, spare_plate }) => (
              <View key={id} accessible style={styles.booking}>
                <Text variant="title">{renter_name}</Text>
                <Text color="muted">{format.span(start_at, end_at)}</Text>
                {spare_plate
                  ? <Tag tone="success" icon="swap-horiz" label={t('allotment.block.spare', { plate: spare_plate })} />
                  : <Tag tone="danger" icon="warning" label={t('allotment.block.noSpare')} />}
              </View>
            ))}
          </Card>
          <Text color="muted">{t('allotment.block.atRiskHint')}</Text>
        </Section>
      )}
      <ShortDays cars={[{ days: short_days }]} />
    </>
  )
}

const styles = StyleSheet.create({
  booking: { alignItems: 'flex-start', gap: 3, paddingHorizontal: space.md, paddingVertical: space.sm },
})

export default BlockOutcome
