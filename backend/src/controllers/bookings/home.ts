import { monthOf } from '@rental/rules'
import { loadHomeLists } from '../../models/bookings/home'
import { countUnreadConversations } from '../../models/chat/conversations'
import { sumEarnings } from '../../models/statistics/earnings'
import type { Controller } from '../controller'

export const readHome: Controller<'readHome'> = async ({ scope, member, query }) => {
  const { limit } = query()
  const [lists, unread_chats, month_earnings] = await Promise.all([
    loadHomeLists(scope, limit),
    countUnreadConversations(scope),
    member.role === 'owner' ? sumEarnings(scope, monthOf(scope.clock.today)) : undefined,
  ])
  return { ...lists, unread_chats, month_earnings }
}
