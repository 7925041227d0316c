import type { Conversation } from '@rental/contract'
import { useQueryClient } from '@tanstack/react-query'
import { useRead } from '@/hooks/useRead'
import { listedConversation, readConversation } from '@/services/chat'

/** Who is at the other end of a conversation. The server is asked only about one that the chat list lacks. */
export const useRenterOfChat = (id = ''): Conversation['renter'] | undefined => {
  const listed = listedConversation(useQueryClient(), id)
  const fetched = useRead(readConversation(id), { enabled: id !== '' && !listed }).data
  return (listed ?? fetched)?.renter
}
