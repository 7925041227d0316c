import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Key } from '@/components/allotment/Key'
import Icon from '@/components/base/Icon'
import { BAR_LOOKS, type BarKind, DIRECT_ICON } from '@/components/timeline/barLooks'
import Stripes from '@/components/timeline/Stripes'
import { colors, radius } from '@/config/theme'
import { useT } from '@/hooks/useT'

const Sample = ({ kind, striped, plain }: { kind: BarKind, striped?: boolean, plain?: boolean }): ReactElement => {
  const { icon, background, text } = BAR_LOOKS[kind]
  return (
    <View style={[styles.sample, { backgroundColor: background, borderColor: text }]}>
      {striped && <Stripes color={text} />}
      {!plain && <Icon name={icon} size={13} color={text} />}
    </View>
  )
}

const TimelineKey = (): ReactElement => {
  const t = useT()
  const kinds = (Object.keys(BAR_LOOKS) as BarKind[]).map((kind): [ReactNode, string] =>
    [<Sample key={kind} kind={kind} striped={kind === 'blocked'} />, t(`allotment.timeline.kinds.${kind}`)])
  return (
    <Key
      listed
      entries={[
        ...kinds,
        [<Sample key="stretch" kind="picked_up" striped plain />, t('allotment.timeline.stretch')],
        [<Icon key="direct" name={DIRECT_ICON} size={16} color={colors.text} />, t('allotment.timeline.direct')],
        [<View key="now" style={styles.now} />, t('allotment.timeline.now')],
      ]}
    />
  )
}

const styles = StyleSheet.create({
  sample: {
    width: 30,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  now: { width: 2, height: 22, backgroundColor: colors.brand },
})

export default TimelineKey
