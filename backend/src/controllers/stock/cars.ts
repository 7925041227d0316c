import { endpoints, newCarBody, yearFieldOn } from '@rental/contract'
import { mapPage } from '../../database/paging'
import { requireOwner } from '../../middlewares/access'
import { activeBookingIds } from '../../models/bookings/lists'
import { type Scope, withBusinessLock, withStockLock } from '../../models/scope'
import { findCar, insertCar, pageOfCars, saveCar } from '../../models/stock/cars'
import { loadFleetView, viewCar } from '../../models/stock/fleetView'
import { insertUnits, retireUnitsOf } from '../../models/stock/units'
import { ownsUploads } from '../../models/stock/uploads'
import { checked, found, invalid } from '../../utils/errors'
import { iso } from '../../utils/time'
import { requireNoneActive } from '../bookings/planning'
import type { Controller } from '../controller'

/** Staff may repeat these in a PATCH, but not change them. */
const OWNERS_FIELDS = ['daily_price', 'driver_price', 'active'] as const

const checkPhotos = async (scope: Scope, photos: string[] = []): Promise<void> => {
  if (photos.length > 0 && !await ownsUploads(scope, photos)) {
    throw invalid('photos', 'unknown_image')
  }
}

export const listCars: Controller<'listCars'> = async ({ scope, query }) => {
  const page = await pageOfCars(scope, query())
  return mapPage(page, await loadFleetView(scope, page.items))
}

export const readCar: Controller<'readCar'> = async ({ scope, params }) =>
  viewCar(scope, found(await findCar(scope, params.id)))

export const createCar: Controller<'createCar'> = async ({ scope, broadcast, request }) => {
  const { plates, ...fields } = checked(newCarBody.extend({ year: yearFieldOn(scope.clock.today) }), request.body)
  const car = await withBusinessLock(scope, async (locked) => {
    await checkPhotos(locked, fields.photos)
    const row = await insertCar(locked, fields)
    await insertUnits(locked, row.id, plates, 'plates')
    return viewCar(locked, row)
  })
  broadcast.stockChanged(scope.businessId, [car.id])
  return car
}

export const updateCar: Controller<'updateCar'> = async ({ scope, member, broadcast, params, request }) => {
  const car = await withStockLock(scope, { carId: params.id }, async (locked) => {
    const current = found(await findCar(locked, params.id))
    const sent = request.body as Record<string, unknown>
    if (OWNERS_FIELDS.some((field) => field in sent && sent[field] !== current[field])) {
      requireOwner(member)
    }
    const changes = checked(endpoints.updateCar.body.extend({ year: yearFieldOn(locked.clock.today).optional() }), sent)
    await checkPhotos(locked, changes.photos)
    return viewCar(locked, await saveCar(locked, current.id, changes))
  })
  broadcast.stockChanged(scope.businessId, [car.id])
  return car
}

export const deleteCar: Controller<'deleteCar'> = async ({ scope, broadcast, params }) => {
  await withStockLock(scope, { carId: params.id }, async (locked, [carId]) => {
    await requireNoneActive(locked, await activeBookingIds(locked, found(carId)))
    await retireUnitsOf(locked, params.id)
    await saveCar(locked, params.id, { active: false, deleted_at: iso(locked.clock.now) })
  })
  broadcast.stockChanged(scope.businessId, [params.id])
}
