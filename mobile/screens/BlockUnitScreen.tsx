import type { Block } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import BlockEditor from '@/components/allotment/BlockEditor'
import WithCarAndDay from '@/components/allotment/WithCarAndDay'
import EmptyState from '@/components/base/EmptyState'
import QueryState from '@/components/base/QueryState'
import Screen from '@/components/base/Screen'
import { useCar } from '@/hooks/useCars'
import { useToday } from '@/hooks/useNow'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { readBlocks } from '@/services/blocks'

/** Opens the editor on the block as the server has it now. The form then stays, whatever happens to the block. */
const StoredBlock = ({ carId, blockId }: { carId: string, blockId: string }): ReactElement => {
  const t = useT()
  const today = useToday()
  const car = useCar(carId)
  const list = useRead(readBlocks(carId), { staleTime: 0 })
  const [block, setBlock] = useState<Block>()
  const fresh = list.isFetching ? undefined : list.data
  const found = fresh?.blocks.find(({ id }) => id === blockId)
  if (found && !block) {
    setBlock(found)
  }
  if (block && car.data) {
    return <BlockEditor car={car.data} day={today} block={block} />
  }
  return (
    <Screen title={t('allotment.block.edit')}>
      {block
        ? <QueryState query={car}>{() => null}</QueryState>
        : (
            <QueryState query={{ ...list, data: fresh }}>
              {() => <EmptyState icon="build" title={t('allotment.block.gone')} />}
            </QueryState>
          )}
    </Screen>
  )
}

const BlockUnitScreen = ({ route: { params: { carId, date, blockId } } }: ScreenProps<'BlockUnit'>): ReactElement => {
  const t = useT()
  return blockId
    ? <StoredBlock carId={carId} blockId={blockId} />
    : <WithCarAndDay title={t('allotment.block.title')} carId={carId} date={date} editor={BlockEditor} />
}

export default BlockUnitScreen
