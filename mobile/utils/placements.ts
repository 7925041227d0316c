import type { BookingDetail, BookingMove, ShownPlan, Substitute, UnitChoice } from '@rental/contract'

/** One way to give a booking a car: a free unit, a unit that is free once others have moved, or another model's. */
export interface Placement {
  /** Stays the same when the booking is read again. */
  key: string
  unit: ShownPlan['unit'] & Partial<UnitChoice>
  moves: BookingMove[]
  substitute?: Substitute
}

type Outlook = Pick<BookingDetail, 'unit_options' | 'moves' | 'plan_unit'>

/** Best first. The server gives a plan only where it beats every free unit. */
export const placementsOf = ({ unit_options = [], moves = [], plan_unit }: Outlook): Placement[] => [
  ...plan_unit && moves.length > 0 ? [{ key: 'plan', unit: plan_unit, moves }] : [],
  ...unit_options.map((unit) => ({ key: unit.id, unit, moves: [] })),
]

export const substitutePlacement = (substitute: Substitute): Placement =>
  ({ key: substitute.id, unit: substitute, moves: [], substitute })

/** How the routes name a placement. A plan is made afresh, so it names no unit. */
export const unitChoiceOf = (
  { unit, moves, substitute }: Placement,
): { unit_id?: string, substitute?: true, make_room?: true } =>
  (moves.length > 0 ? { make_room: true } : { unit_id: unit.id, substitute: substitute && true })
