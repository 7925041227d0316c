import { DefaultTheme, type LinkingOptions, NavigationContainer, type Theme } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactElement, ReactNode } from 'react'
import { Portal } from 'react-native-paper'
import ConfirmHost from '@/components/base/ConfirmHost'
import { colors } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { navigationRef, type ScreenParams } from '@/navigation/routes'

export const Stack = createNativeStackNavigator<ScreenParams>()

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.link,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
}

interface NavigatorProps {
  links?: LinkingOptions<ScreenParams>
  /** `Stack.Screen`s. */
  children: ReactNode
  /** Drawn over every screen. */
  overlay?: ReactNode
}

/** Dialogs are drawn in here, so that their content can use the session, the cache and navigation. */
const Navigator = ({ links, children, overlay }: NavigatorProps): ReactElement => {
  const t = useT()
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={links}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Portal.Host>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        <ConfirmHost />
        {overlay}
      </Portal.Host>
    </NavigationContainer>
  )
}

export default Navigator
