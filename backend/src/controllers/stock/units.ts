import { endpoints, LIMITS, type Unit, type UnitStatus } from '@rental/contract'
import type { Stock } from '@rental/rules'
import { requireOwner } from '../../middlewares/access'
import { type Scope, withStockLock } from '../../models/scope'
import { insertBlock, liftTodaysBlocks } from '../../models/stock/blocks'
import { loadFleetFacts } from '../../models/stock/fleetView'
import { loadStockAhead } from '../../models/stock/stockAhead'
import { insertUnits, renameUnit, retireUnit } from '../../models/stock/units'
import { checked, found, invalid } from '../../utils/errors'
import { requireNoneActive } from '../bookings/planning'
import type { Controller } from '../controller'

const readUnit = async (scope: Scope, carId: string, unitId: string | undefined): Promise<Unit> => {
  const { units } = await loadFleetFacts(scope, carId)
  return found(units.find(({ id }) => id === unitId))
}

const setStatus = async (
  scope: Scope,
  stock: Stock,
  carId: string,
  unitId: string,
  status: UnitStatus,
): Promise<void> => {
  const { today } = scope.clock
  if (status === 'available') {
    await liftTodaysBlocks(scope, unitId)
  } else if (status === 'retired') {
    const live = stock.holds.filter((hold) => hold.unitId === unitId && hold.state !== 'ended')
    await requireNoneActive(scope, live.map((hold) => hold.id))
    await retireUnit(scope, unitId)
  } else if (!stock.blocks.some((block) => block.unitId === unitId && block.from <= today && block.to === null)) {
    await insertBlock(scope, { car_model_id: carId, car_unit_id: unitId, first_day: today, reason: 'service' })
  }
}

export const addUnit: Controller<'addUnit'> = async ({ scope, broadcast, params, body }) => {
  const unit = await withStockLock(scope, { carId: params.id }, async (locked, [carId]) => {
    const stock = await loadStockAhead(locked, found(carId))
    const { plate } = body()
    if (stock.units.filter(({ retiredOn }) => !retiredOn).length >= LIMITS.unitsPerCar) {
      throw invalid('plate', 'too_many')
    }
    const [added] = await insertUnits(locked, params.id, [plate], 'plate')
    return readUnit(locked, params.id, added?.id)
  })
  broadcast.stockChanged(scope.businessId, [params.id])
  return unit
}

export const updateUnit: Controller<'updateUnit'> = async ({ scope, member, broadcast, params, request }) => {
  const sent = request.body as { plate?: unknown, status?: unknown }
  if (sent.status === 'retired') {
    requireOwner(member)
  }
  const unit = await withStockLock(scope, { carId: params.id }, async (locked, [carId]) => {
    const stock = await loadStockAhead(locked, found(carId))
    const stored = found(stock.units.find((candidate) => candidate.id === params.unit_id))
    const { id, retiredOn } = stored
    // A stored plate may be sent back as it is, even one that would not be taken today.
    const changes = sent.plate === stored.plate ? { status: sent.status } : sent
    const { plate, status } = checked(endpoints.updateUnit.body, changes)
    if (retiredOn && (plate || status !== 'retired')) {
      throw invalid(plate ? 'plate' : 'status', 'unit_retired')
    }
    if (plate) {
      await renameUnit(locked, stored, plate)
    }
    if (status) {
      await setStatus(locked, stock, params.id, id, status)
    }
    return readUnit(locked, params.id, id)
  })
  broadcast.stockChanged(scope.businessId, [params.id])
  return unit
}
