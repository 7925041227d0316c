import { loadHome } from '../../models/bookings/home'
import type { Controller } from '../controller'

export const readHome: Controller<'readHome'> = async ({ scope, member, query }) => {
  const home = await loadHome(scope, query().limit)
  return member.role === 'owner' ? home : { ...home, month_earnings: undefined }
}
