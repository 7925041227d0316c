import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import IconButton, { type IconButtonProps } from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import { colors, layout, sizes, space } from '@/config/theme'
import { useT } from '@/hooks/useT'

export interface HeaderProps {
  title: string
  subtitle?: string
  actions?: IconButtonProps[]
}

const Header = ({ title, subtitle, actions = [], isTab }: HeaderProps & { isTab: boolean }): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const { top } = useSafeAreaInsets()
  const hasBack = !isTab && navigation.canGoBack()
  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <View style={styles.bar}>
        {hasBack && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            color={colors.white}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[layout.fill, { paddingLeft: hasBack ? space.xs : space.sm }]}>
          <Text variant="heading" role="heading" color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {subtitle
            ? <Text variant="caption" color="white" numberOfLines={1} maxFontSizeMultiplier={1.3}>{subtitle}</Text>
            : null}
        </View>
        {actions.map((action) => <IconButton key={action.label} color={colors.white} {...action} />)}
        {isTab && (
          <IconButton
            icon="settings"
            label={t('common.settings')}
            color={colors.white}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.primary },
  bar: {
    ...layout.column,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
})

export default Header
