import type { auth as english } from '@/lang/en/auth'
import type { Translation } from '@/lang/types'

export const auth: Translation<typeof english> = {
  title: 'Masuk',
}
