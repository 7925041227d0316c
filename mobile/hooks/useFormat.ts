import { useMemo } from 'react'
import { useSession } from '@/context/SessionContext'
import { useStore } from '@/hooks/useStore'
import { languageStore } from '@/lang/i18n'
import { createFormat, type Format } from '@/utils/format'

/** Money, days and times in the business's currency and zone, and the user's language. */
export const useFormat = (): Format => {
  const { business } = useSession()
  const language = useStore(languageStore)
  return useMemo(() => createFormat(business, language), [business, language])
}
