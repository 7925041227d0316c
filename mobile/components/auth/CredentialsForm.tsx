import { emailField, newEmailField, newPasswordField, PROBLEMS } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { View } from 'react-native'
import { z } from 'zod'
import Button from '@/components/base/Button'
import Segments from '@/components/base/Segments'
import Text from '@/components/base/Text'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { requestCode, signIn } from '@/services/account'

/** An address that a code was sent to, and the password that the code will set. */
export interface Claim {
  email: string
  new_password?: string
}

const PASSWORD_FIELDS = {
  signIn: z.string().min(1, PROBLEMS.required),
  code: z.string(),
  signUp: newPasswordField,
  reset: newPasswordField,
}

type Mode = keyof typeof PASSWORD_FIELDS

interface CredentialsFormProps {
  /** It stays mounted during the code step, so that going back finds it as it was left. */
  hidden: boolean
  onCodeSent: (claim: Claim) => void
}

/** Every way in but the password goes on to a code, which proves that the address is the user's. */
const CredentialsForm = ({ hidden, onCodeSent }: CredentialsFormProps): ReactElement | null => {
  const t = useT()
  const [mode, setMode] = useState<Mode>('signIn')
  const save = useSaveForm({
    schema: z.object({ email: mode === 'signUp' ? newEmailField : emailField, password: PASSWORD_FIELDS[mode] }),
    defaults: { email: '', password: '' },
    send: async ({ email, password }) => {
      if (mode === 'signIn') {
        return signIn({ email, password })
      }
      await requestCode(email)
      onCodeSent({ email, new_password: mode === 'code' ? undefined : password })
    },
    refusals: { unauthorized: () => ['password', t('auth.wrongPassword')] },
  })

  const switchTo = (next: Mode): void => {
    setMode(next)
    save.reset()
    save.form.resetField('password')
    save.form.clearErrors()
  }

  if (hidden) {
    return null
  }
  const isNew = mode !== 'signIn'
  return (
    <>
      <Segments<Mode>
        options={[{ value: 'signIn', label: t('auth.signIn') }, { value: 'signUp', label: t('auth.signUp') }]}
        value={mode === 'signUp' ? mode : 'signIn'}
        onChange={switchTo}
      />
      {isNew && <Text color="muted">{t(`auth.intro.${mode}`)}</Text>}
      <FormText
        control={save.control}
        name="email"
        label={t('auth.email')}
        patient
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => (mode === 'code' ? save.submit() : save.form.setFocus('password'))}
      />
      {mode !== 'code' && (
        <FormText
          control={save.control}
          name="password"
          label={t(mode === 'reset' ? 'auth.newPassword' : 'auth.password')}
          helper={isNew ? t('auth.passwordHint') : undefined}
          patient
          secureTextEntry
          autoComplete={isNew ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={save.submit}
        />
      )}
      <SaveError write={save} />
      <Button
        writes
        label={t(mode === 'signIn' || mode === 'signUp' ? `auth.${mode}` : 'auth.sendCode')}
        busy={save.busy}
        onPress={save.submit}
      />
      <View>
        {mode === 'signIn' && (
          <Button small variant="text" label={t('auth.useCode')} onPress={() => switchTo('code')} />
        )}
        {mode === 'signIn' && (
          <Button small variant="text" label={t('auth.forgot')} onPress={() => switchTo('reset')} />
        )}
        {(mode === 'code' || mode === 'reset') && (
          <Button small variant="text" label={t('auth.usePassword')} onPress={() => switchTo('signIn')} />
        )}
      </View>
    </>
  )
}

export default CredentialsForm
