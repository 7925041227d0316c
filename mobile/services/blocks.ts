import { type Block, endpoints } from '@rental/contract'
import { STALE_AFTER_STOCK } from '@/services/cars'
import type { AnswerTo, BodyOf, QueryOf } from '@/services/data/api'
import { amend, type Read, read, withRow } from '@/services/data/read'
import { type Effects, type Write, write } from '@/services/data/write'

export const readBlocks = (carId: string): Read<AnswerTo<'listBlocks'>> =>
  read('blocks', endpoints.listBlocks, { params: { id: carId } })

/** Never kept, since Save relies on it. */
export const previewBlock = (carId: string, query: QueryOf<'previewBlock'>): Read<AnswerTo<'previewBlock'>> =>
  read('allotment', endpoints.previewBlock, { params: { id: carId }, query }, { staleTime: 0, gcTime: 0 })

const afterSaving = (carId: string): Effects<Block> => ({
  stale: STALE_AFTER_STOCK,
  store: (client, block) =>
    amend(client, readBlocks(carId).queryKey, ({ blocks }) => ({ blocks: withRow(blocks, block) })),
})

export const createBlock = (carId: string, body: BodyOf<'createBlock'>): Write<Block> =>
  write(endpoints.createBlock, { params: { id: carId }, body }, afterSaving(carId))

export const updateBlock = (carId: string, blockId: string, body: BodyOf<'updateBlock'>): Write<Block> =>
  write(endpoints.updateBlock, { params: { id: carId, block_id: blockId }, body }, afterSaving(carId))

export const endBlock = (carId: string, blockId: string): Write<void> =>
  write(endpoints.endBlock, { params: { id: carId, block_id: blockId } }, { stale: STALE_AFTER_STOCK })
