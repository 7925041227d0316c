import type { Block, BlockReason } from '@rental/contract'
import type { ReactElement } from 'react'
import type { IconName } from '@/components/base/Icon'
import Row from '@/components/base/Row'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const REASON_ICONS: Record<BlockReason, IconName> = {
  service: 'build',
  repair: 'car-crash',
  rented_outside: 'key',
  own_use: 'person',
}

const BlockRow = (
  { block: { plate, reason, from, to, note }, onPress }: { block: Block, onPress?: () => void },
): ReactElement => {
  const t = useT()
  const format = useFormat()
  const days = to
    ? format.dayRange({ from, to })
    : t('allotment.block.openEndedFrom', { day: format.dayRange({ from, to: from }) })
  return (
    <Row
      icon={REASON_ICONS[reason]}
      title={`${plate} · ${t(`allotment.block.reasons.${reason}`)}`}
      subtitle={note ? `${days}\n${note}` : days}
      onPress={onPress}
    />
  )
}

export default BlockRow
