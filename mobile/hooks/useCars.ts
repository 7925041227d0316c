import type { Car, Unit } from '@rental/contract'
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/hooks/useRead'
import { readCar, readFleet } from '@/services/cars'

/** Every car of the business, in the order added. */
export const useCars = (): UseQueryResult<Car[]> => useRead(readFleet())

/** Starts from the fleet's copy, so that it opens at once and offline. */
export const useCar = (id: string): UseQueryResult<Car> => {
  const fleet = useQueryClient().getQueryState(readFleet().queryKey)
  return useRead(readCar(id), {
    initialData: () => fleet?.data?.find((car) => car.id === id),
    initialDataUpdatedAt: fleet?.dataUpdatedAt,
  })
}

export { carName } from '@/utils/cars'

export const liveUnits = ({ units }: Car): Unit[] => units.filter((unit) => unit.status !== 'retired')
