import type { Language } from '@rental/rules'
import { getLocales } from 'expo-localization'
import { I18n } from 'i18n-js'
import { en } from '@/lang/en'
import { id } from '@/lang/id'
import type { PathsOf } from '@/lang/types'
import { createStore } from '@/utils/store'

export type TextKey = PathsOf<typeof en>

/** Fills each `%{name}` from `values`; `count` also chooses between `one` and `other`. */
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string

const i18n = new I18n({ en, id })

const translatorFor = (locale: Language): Translate => (key, values) => i18n.t(key, { ...values, locale })

export const translators: Record<Language, Translate> = { en: translatorFor('en'), id: translatorFor('id') }

/** The phone's language until the account's is known. Older Android calls Indonesian `in`. */
export const languageStore = createStore<Language>(
  ['id', 'in'].includes(getLocales()[0].languageCode ?? '') ? 'id' : 'en',
)
