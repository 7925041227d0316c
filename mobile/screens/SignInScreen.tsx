import { type ReactElement, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import CodeForm from '@/components/auth/CodeForm'
import CredentialsForm, { type Claim } from '@/components/auth/CredentialsForm'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import { space } from '@/config/theme'
import { useT } from '@/hooks/useT'

const SignInScreen = (): ReactElement => {
  const t = useT()
  const [claim, setClaim] = useState<Claim | null>(null)
  return (
    <Screen title={t('common.appName')}>
      <View style={styles.brand}>
        <Image source={require('@/assets/logo.png')} aria-hidden style={styles.logo} />
        <Text variant="heading" align="center">{t('auth.tagline')}</Text>
      </View>
      <CredentialsForm hidden={claim !== null} onCodeSent={setClaim} />
      {claim && <CodeForm claim={claim} onBack={() => setClaim(null)} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: space.md, paddingHorizontal: 2 * space.lg, paddingVertical: space.lg },
  logo: { width: 64, height: 64 },
})

export default SignInScreen
