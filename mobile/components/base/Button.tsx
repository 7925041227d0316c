import type { ReactElement } from 'react'
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, radius, sizes, space } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'

const LOOKS = {
  primary: { fill: colors.primary, edge: colors.primary, ink: colors.white },
  secondary: { fill: colors.card, edge: colors.primary, ink: colors.link },
  danger: { fill: colors.error, edge: colors.error, ink: colors.white },
  dangerOutline: { fill: colors.card, edge: colors.error, ink: colors.error },
  text: { fill: 'transparent', edge: 'transparent', ink: colors.link },
}

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof LOOKS
  icon?: IconName
  small?: boolean
  disabled?: boolean
  busy?: boolean
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean
  style?: StyleProp<ViewStyle>
}

const Button = ({
  label, onPress, variant = 'primary', icon, small, disabled, busy, writes, style,
}: ButtonProps): ReactElement => {
  const online = useOnline()
  const off = disabled || (writes && !online)
  const grey = variant === 'text' ? 'transparent' : colors.disabled
  const { fill, edge, ink } = off ? { fill: grey, edge: grey, ink: colors.muted } : LOOKS[variant]
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={off || busy}
      onPress={() => onPress()}
      style={[styles.area, style]}
    >
      <View style={[styles.face, small && styles.small, { backgroundColor: fill, borderColor: edge }]}>
        {busy
          ? <ActivityIndicator color={ink} aria-hidden />
          : icon && <Icon name={icon} size={small ? 18 : 22} color={ink} />}
        <Text variant={small ? 'label' : 'title'} align="center" style={[styles.label, { color: ink }]}>{label}</Text>
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  area: { minHeight: sizes.touch, justifyContent: 'center' },
  face: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  small: { minWidth: 72, minHeight: sizes.smallControl, paddingHorizontal: space.sm, gap: space.xs },
  label: { flexShrink: 1, textTransform: 'uppercase' },
})

export default Button
