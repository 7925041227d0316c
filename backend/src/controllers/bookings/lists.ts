import { pageOfBookings } from '../../models/bookings/lists'
import type { Controller } from '../controller'

export const listBookings: Controller<'listBookings'> = ({ scope, query }) => pageOfBookings(scope, query())
