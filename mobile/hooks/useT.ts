import { useStore } from '@/hooks/useStore'
import { languageStore, type Translate, translators } from '@/lang/i18n'

export const useT = (): Translate => translators[useStore(languageStore)]
