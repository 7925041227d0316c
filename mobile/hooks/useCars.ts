import { type Car, endpoints, LIMITS, type Unit } from '@rental/contract'
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/hooks/useRead'
import { call } from '@/services/api'

const FLEET_KEY = ['cars', 'all']

const readFleet = async (signal: AbortSignal, cursor?: string): Promise<Car[]> => {
  const { items, next_cursor } = await call(endpoints.listCars, { query: { cursor, limit: LIMITS.page.max }, signal })
  return next_cursor ? [...items, ...await readFleet(signal, next_cursor)] : items
}

/** Every car of the business, in the order added. */
export const useCars = (): UseQueryResult<Car[]> => useQuery({ queryKey: FLEET_KEY, queryFn: ({ signal }) => readFleet(signal) })

/** Starts from the fleet's copy, so that it opens at once and offline. */
export const useCar = (id: string): UseQueryResult<Car> => {
  const fleet = useQueryClient().getQueryState<Car[]>(FLEET_KEY)
  return useRead('cars', endpoints.readCar, { params: { id } }, {
    initialData: () => fleet?.data?.find((car) => car.id === id),
    initialDataUpdatedAt: fleet?.dataUpdatedAt,
    staleTime: 0,
  })
}

export const carName = ({ make, model }: { make: string, model: string }): string => `${make} ${model}`

export const liveUnits = ({ units }: Car): Unit[] => units.filter((unit) => unit.status !== 'retired')
