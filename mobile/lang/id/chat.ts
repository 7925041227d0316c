import type { chat as english } from '@/lang/en/chat'
import type { Translation } from '@/lang/types'

export const chat: Translation<typeof english> = {
  title: 'Obrolan',
}
