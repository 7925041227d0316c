import type { AvailableCar, ShownPlan } from '@rental/contract'
import type { UseQueryResult } from '@tanstack/react-query'
import { useRead } from '@/hooks/useRead'
import { planDirectBooking, readAvailability, type Times } from '@/services/directBookings'
import { type Placement, placementsOf } from '@/utils/placements'

export interface Room {
  availability: UseQueryResult<{ items: AvailableCar[] }>
  /** The chosen model, if it has room. */
  offer?: AvailableCar
  /** Asked for only where the model's best unit is not simply free. Its error says what is in the way. */
  plan?: UseQueryResult<ShownPlan>
  /** The ways to give the booking a unit of the chosen model, best first. */
  placements: Placement[]
}

/** The room that there is for a direct booking at these times: in the fleet, and in the chosen model. */
export const useRoom = (times: Times, carId: string): Room => {
  const timesInOrder = Date.parse(times.end_at) > Date.parse(times.start_at)
  const availability = useRead(readAvailability(times), { enabled: timesInOrder })
  const offer = availability.data?.items.find((item) => item.car_model_id === carId)

  const needsPlan = carId !== '' && availability.data !== undefined && offer?.unit_options[0]?.caution !== null
  const planned = useRead(planDirectBooking(carId, times), { enabled: needsPlan })
  const plan = needsPlan ? planned : undefined
  const found = plan?.isSuccess ? plan.data : undefined

  const placements = placementsOf({ unit_options: offer?.unit_options, moves: found?.moves, plan_unit: found?.unit })
  return { availability, offer, plan, placements }
}
