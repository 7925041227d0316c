import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { MD3LightTheme, ThemeProvider } from 'react-native-paper'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import EmptyState from '@/components/base/EmptyState'
import ToastHost from '@/components/base/ToastHost'
import { API_URL, API_URL_IS_SAFE } from '@/config/settings'
import { colors, layout } from '@/config/theme'
import { useStore } from '@/hooks/useStore'
import { useT } from '@/hooks/useT'
import Root from '@/navigation/Root'
import { restoreSession, tokenStore } from '@/services/session'

void SplashScreen.preventAutoHideAsync()

const paperTheme = {
  ...MD3LightTheme,
  colors: { ...MD3LightTheme.colors, primary: colors.primary, backdrop: colors.scrim },
}

const App = (): ReactElement | null => {
  const t = useT()
  const token = useStore(tokenStore)
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_700Bold,
    ...MaterialIcons.font,
  })
  const ready = token !== undefined && (fontsLoaded || fontError !== null)

  useEffect(() => void restoreSession(), [])
  useEffect(() => {
    if (ready) {
      void SplashScreen.hideAsync()
    }
  }, [ready])

  if (!ready) {
    return null
  }
  if (!API_URL_IS_SAFE) {
    return (
      <EmptyState
        icon="lock-open"
        title={t('common.unsafeTitle')}
        message={t('common.unsafeMessage', { url: API_URL })}
      />
    )
  }
  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={paperTheme}>
            <StatusBar style="light" />
            <Root token={token} />
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

export default App
