import { type Car, endpoints, LIMITS, type Unit } from '@rental/contract'
import type { QueryClient } from '@tanstack/react-query'
import { type BodyOf, call } from '@/services/data/api'
import { amend, composedRead, type Read, read, type Root, withRow } from '@/services/data/read'
import { refetchAfterEvent } from '@/services/data/refetch'
import { type Effects, type Write, write } from '@/services/data/write'

/** After a change to a car, its units, its overrides or its blocks. */
export const STALE_AFTER_STOCK: Root[] = ['home', 'bookings', 'rescues', 'cars', 'allotment', 'blocks', 'stats']

export const onStockChanged = (client: QueryClient): void => refetchAfterEvent(client, STALE_AFTER_STOCK)

const fetchFleet = async (signal: AbortSignal, cursor?: string): Promise<Car[]> => {
  const { items, next_cursor } = await call(endpoints.listCars, { query: { cursor, limit: LIMITS.page.max }, signal })
  return next_cursor ? [...items, ...await fetchFleet(signal, next_cursor)] : items
}

/** Every car of the business, in the order added. */
export const readFleet = (): Read<Car[]> => composedRead(['cars', 'all'], fetchFleet)

export const readHasCars = (): Read<boolean> => composedRead(['cars', 'any'], async (signal) => {
  const { items } = await call(endpoints.listCars, { query: { limit: 1 }, signal })
  return items.length > 0
})

export const readCar = (id: string): Read<Car> => read('cars', endpoints.readCar, { params: { id } }, { staleTime: 0 })

const storeCar = (client: QueryClient, car: Car): void => {
  client.setQueryData(readCar(car.id).queryKey, car)
  amend(client, readFleet().queryKey, (fleet) => withRow(fleet, car))
}

const AFTER_CAR_WRITE: Effects<Car> = { stale: STALE_AFTER_STOCK, store: storeCar }

export const createCar = (body: BodyOf<'createCar'>): Write<Car> =>
  write(endpoints.createCar, { body }, AFTER_CAR_WRITE)

export const updateCar = (id: string, body: BodyOf<'updateCar'>): Write<Car> =>
  write(endpoints.updateCar, { params: { id }, body }, AFTER_CAR_WRITE)

export const deleteCar = (id: string): Write<void> => write(endpoints.deleteCar, { params: { id } }, {
  stale: STALE_AFTER_STOCK,
  store: (client) => amend(client, readFleet().queryKey, (fleet) => fleet.filter((car) => car.id !== id)),
})

const afterUnitWrite = (carId: string): Effects<Unit> => ({
  stale: STALE_AFTER_STOCK,
  store: (client, unit) => {
    const withUnit = (car: Car): Car => (car.id === carId ? { ...car, units: withRow(car.units, unit) } : car)
    amend(client, readCar(carId).queryKey, withUnit)
    amend(client, readFleet().queryKey, (fleet) => fleet.map(withUnit))
  },
})

export const addUnit = (carId: string, body: BodyOf<'addUnit'>): Write<Unit> =>
  write(endpoints.addUnit, { params: { id: carId }, body }, afterUnitWrite(carId))

export const updateUnit = (carId: string, unitId: string, body: BodyOf<'updateUnit'>): Write<Unit> =>
  write(endpoints.updateUnit, { params: { id: carId, unit_id: unitId }, body }, afterUnitWrite(carId))
