import { languageStore, type Translate, translators } from '@/lang/i18n'
import { useStore } from '@/utils/store'

export const useT = (): Translate => translators[useStore(languageStore)]
