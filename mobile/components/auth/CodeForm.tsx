import { codeField } from '@rental/contract'
import { type ReactElement, useEffect } from 'react'
import { BackHandler, Platform, View } from 'react-native'
import { z } from 'zod'
import type { Claim } from '@/components/auth/CredentialsForm'
import Button from '@/components/base/Button'
import Section from '@/components/base/Section'
import Text from '@/components/base/Text'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { requestCode, signIn } from '@/services/account'

const schema = z.object({ code: codeField })

const CodeForm = ({ claim, onBack }: { claim: Claim, onBack: () => void }): ReactElement => {
  const t = useT()
  const save = useSaveForm({
    schema,
    defaults: { code: '' },
    send: ({ code }) => signIn({ email: claim.email, new_password: claim.new_password, code }),
    refusals: { unauthorized: () => ['code', t('auth.wrongCode')] },
  })
  const resend = useWrite({
    send: () => requestCode(claim.email),
    success: t('auth.resent'),
    toastFailures: true,
    onDone: () => save.form.reset(),
  })

  // This step is no screen of its own, so Android's Back would leave the app.
  useEffect(() => {
    const goBack = (): boolean => {
      onBack()
      return true
    }
    const listener = Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', goBack) : undefined
    return () => listener?.remove()
  }, [onBack])

  return (
    <>
      <Section title={t('auth.checkMail')}>
        <Text color="muted">{t('auth.codeSent', { email: claim.email })}</Text>
      </Section>
      <FormText
        control={save.control}
        name="code"
        label={t('auth.code')}
        patient
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={save.submit}
      />
      <SaveError write={save} />
      <Button writes label={t('auth.confirm')} busy={save.busy} onPress={save.submit} />
      <View>
        <Button small writes variant="text" label={t('auth.resend')} busy={resend.busy} onPress={resend.run} />
        <Button small variant="text" label={t('auth.changeEmail')} onPress={onBack} />
      </View>
    </>
  )
}

export default CodeForm
