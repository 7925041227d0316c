import { type BlockPreview, blockPeriod, withinReach } from '@rental/contract'
import { laterDay, previewBlock as outcomeOf, type Stock, type StockBlock, type StockUnit } from '@rental/rules'
import type { z } from 'zod'
import { briefBookingsById } from '../../models/bookings/detail'
import { type Scope, withStockLock } from '../../models/scope'
import { findBlock, insertBlock, liftBlock, loadBlocks, rewriteBlock } from '../../models/stock/blocks'
import { findCar } from '../../models/stock/cars'
import { fromToday } from '../../models/stock/stock'
import { loadStockAhead } from '../../models/stock/stockAhead'
import { checked, found, invalid, namedId } from '../../utils/errors'
import type { Controller } from '../controller'

const unitOf = (stock: Stock, unitId: string): StockUnit => found(stock.units.find(({ id }) => id === unitId))

/** The block as the rules see it. Saving and previewing refuse the same things. */
const allowedBlock = ({ clock }: Scope, unit: StockUnit, period: z.output<typeof blockPeriod>): StockBlock => {
  if (unit.retiredOn) {
    throw invalid('unit_id', 'unit_retired')
  }
  const { from, to = null } = checked(blockPeriod.check(...withinReach(clock.today)), period)
  return { unitId: unit.id, from, to }
}

export const listBlocks: Controller<'listBlocks'> = async ({ scope, params }) =>
  ({ blocks: await loadBlocks(scope, found(await findCar(scope, params.id)).id, fromToday(scope.clock)) })

export const previewBlock: Controller<'previewBlock'> = async ({ scope, params, query, request }) => {
  const stock = await loadStockAhead(scope, found(await findCar(scope, params.id)).id)
  const unit = unitOf(stock, namedId(request.query, 'unit_id') ?? query().unit_id)
  const editedId = namedId(request.query, 'block_id')
  const edited = editedId ? found(await findBlock(scope, params.id, editedId)) : undefined
  const replaced = edited && { unitId: edited.car_unit_id, from: edited.first_day, to: edited.last_day }
  const { atRisk, stillOut, shortDays } = outcomeOf(stock, allowedBlock(scope, unit, query()), scope.clock, replaced)
  const describe = async (ids: string[]): Promise<BlockPreview['still_out']> =>
    (await briefBookingsById(scope, ids))
      .map(({ id, renter_name, start_at, end_at }) => ({ id, renter_name, start_at, end_at }))
  const spares = new Map(atRisk.map(({ hold, spare }) => [hold.id, spare?.plate]))
  return {
    at_risk: (await describe([...spares.keys()])).map((booking) => ({
      ...booking,
      spare_plate: spares.get(booking.id) ?? null,
    })),
    still_out: await describe(stillOut.map((hold) => hold.id)),
    short_days: shortDays.map(({ date, short }) => ({ date, short })),
  }
}

export const createBlock: Controller<'createBlock'> = async ({ scope, broadcast, params, body, request }) => {
  const created = await withStockLock(scope, { carId: params.id }, async (locked, [carId]) => {
    const unit = unitOf(await loadStockAhead(locked, found(carId)), namedId(request.body, 'unit_id') ?? body().unit_id)
    const { reason, note = null, ...period } = body()
    const { from, to } = allowedBlock(locked, unit, period)
    // A retry after a lost answer must not leave a twin that keeps the unit out once the first is ended.
    const twin = (await loadBlocks(locked, params.id, { from, to: from }))
      .find(
        (other) => other.unit_id === unit.id
          && other.from === from
          && other.to === to
          && other.reason === reason
          && other.note === note,
      )
    const block = { car_model_id: params.id, car_unit_id: unit.id, first_day: from, last_day: to, reason, note }
    const { id } = twin ?? await insertBlock(locked, block)
    return { id, unit_id: unit.id, plate: unit.plate, from, to, reason, note }
  })
  broadcast.stockChanged(scope.businessId, [params.id])
  return created
}

export const updateBlock: Controller<'updateBlock'> = async ({ scope, broadcast, params, body }) => {
  const updated = await withStockLock(scope, { carId: params.id }, async (locked, [carId]) => {
    const stored = found(await findBlock(locked, found(carId), params.block_id))
    const unit = unitOf(await loadStockAhead(locked, params.id), stored.car_unit_id)
    const { from = stored.first_day, to = stored.last_day, reason = stored.reason, note = stored.note } = body()
    const { today } = locked.clock
    if (to !== null && to < today) {
      throw invalid('to', 'in_the_past')
    }
    // A block that has begun may keep its first day. What is checked and changed is the rest of it.
    const firstAhead = from === stored.first_day ? laterDay(from, today) : from
    allowedBlock(locked, unit, { unit_id: unit.id, from: firstAhead, to })
    const firstDay = await rewriteBlock(locked, stored, { first_day: firstAhead, last_day: to, reason, note })
    return { id: stored.id, unit_id: unit.id, plate: unit.plate, from: firstDay, to, reason, note }
  })
  broadcast.stockChanged(scope.businessId, [params.id])
  return updated
}

export const endBlock: Controller<'endBlock'> = async ({ scope, broadcast, params }) => {
  await withStockLock(scope, { carId: params.id }, async (locked, [carId]) => {
    await liftBlock(locked, found(await findBlock(locked, found(carId), params.block_id)).id)
  })
  broadcast.stockChanged(scope.businessId, [params.id])
}
