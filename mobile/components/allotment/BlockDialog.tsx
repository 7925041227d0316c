import { useNavigation } from '@react-navigation/native'
import type { Block } from '@rental/contract'
import type { ReactElement } from 'react'
import BlockRow from '@/components/allotment/BlockRow'
import Button from '@/components/base/Button'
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

/** A block, which can be edited or ended unless all its days are past. */
const BlockDialog = ({ carId, block, onClose }: BlockDialogProps): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const today = useToday()
  const verb = block.from > today ? 'remove' : 'end'
  const isPast = block.to !== null && block.to < today
  const end = useWrite({
    send: () => endBlock(carId, block.id),
    success: t('allotment.block.ended'),
    onDone: onClose,
    // Someone else has removed it.
    onFail: ({ code }) => code === 'not_found' && onClose(),
  })
  const edit = (): void => {
    onClose()
    navigation.navigate('BlockUnit', { carId, blockId: block.id })
  }
  const ending = { label: t(`allotment.block.${verb}`), writes: true, busy: end.busy, onPress: end.run }
  return (
    <Dialog
      title={t('allotment.timeline.kinds.blocked')}
      closeLabel={t('common.close')}
      action={isPast ? undefined : ending}
      onClose={onClose}
    >
      <Card rows><BlockRow block={block} /></Card>
      {!isPast && (
        <Button
          small
          writes
          variant="secondary"
          icon="edit"
          label={t('allotment.block.edit')}
          disabled={end.busy}
          onPress={edit}
        />
      )}
      <Text color="muted">{t(isPast ? 'allotment.block.pastHint' : `allotment.block.${verb}Hint`)}</Text>
      <SaveError write={end} />
    </Dialog>
  )
}

export default BlockDialog
