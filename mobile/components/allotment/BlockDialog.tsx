import type { Block } from '@rental/contract'
import type { ReactElement } from 'react'
import BlockRow from '@/components/allotment/BlockRow'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import Text from '@/components/base/Text'
import SaveError from '@/components/form/SaveError'
import { useToday } from '@/hooks/useNow'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { endBlock } from '@/services/blocks'

interface BlockDialogProps {
  carId: string
  block: Block
  onClose: () => void
}

const BlockDialog = ({ carId, block, onClose }: BlockDialogProps): ReactElement => {
  const t = useT()
  const verb = block.from > useToday() ? 'remove' : 'end'
  const end = useWrite({
    send: () => endBlock(carId, block.id),
    success: t('allotment.block.ended'),
    onDone: onClose,
    // Someone else has removed it.
    onFail: ({ code }) => code === 'not_found' && onClose(),
  })
  return (
    <Dialog title={t('allotment.timeline.blocked')} closeLabel={t('common.close')} onClose={onClose} action={{ label: t(`allotment.block.${verb}`), writes: true, busy: end.busy, onPress: end.run }}>
      <Card rows><BlockRow block={block} /></Card>
      <Text color="muted">{t(`allotment.block.${verb}Hint`)}</Text>
      <SaveError write={end} />
    </Dialog>
  )
}

export default BlockDialog
