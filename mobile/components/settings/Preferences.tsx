import { LANGUAGES, notificationsSchema } from '@rental/contract'
import type { Language } from '@rental/rules'
import { type ReactElement, useState } from 'react'
import Card from '@/components/base/Card'
import ChoiceChips from '@/components/base/ChoiceChips'
import Section from '@/components/base/Section'
import SwitchRow from '@/components/base/SwitchRow'
import { useSession } from '@/context/SessionContext'
import { useOnline } from '@/hooks/useOnline'
import { useStore } from '@/hooks/useStore'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { languageStore } from '@/lang/i18n'
import { updateMe } from '@/services/account'

type Change = Parameters<typeof updateMe>[0]

/** Each in its own language, so that it can be found from the other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', id: 'Bahasa Indonesia' }

const SWITCHES = notificationsSchema.keyof().options

/** A change shows at once, and is taken back if the server does not save it. */
const Preferences = (): ReactElement => {
  const t = useT()
  const online = useOnline()
  const { me } = useSession()
  const language = useStore(languageStore)
  const [latest, setLatest] = useState<Change>({})

  const save = useWrite({
    send: (body: Change) => {
      setLatest(body)
      languageStore.set(body.language ?? language)
      return updateMe(body)
    },
    onFail: () => languageStore.set(me.language),
    toastFailures: true,
  })
  const notifications = { ...me.notifications, ...save.busy && latest.notifications }

  return (
    <>
      <Section title={t('settings.notifications')}>
        <Card rows>
          {SWITCHES.map((name) => (
            <SwitchRow
              key={name}
              writes
              title={t(`settings.switches.${name}.title`)}
              subtitle={t(`settings.switches.${name}.hint`)}
              value={notifications[name]}
              disabled={save.busy}
              onChange={(on) => save.run({ notifications: { [name]: on } })}
            />
          ))}
        </Card>
      </Section>
      <Section title={t('settings.language')}>
        <ChoiceChips
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          disabled={!online || save.busy}
          onPick={(picked) => save.run({ language: picked })}
        />
      </Section>
    </>
  )
}

export default Preferences
