import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { layout, radius, space, type Tone, tones } from '@/config/theme'

const ICONS: Record<Tone, IconName> = {
  warning: 'warning-amber',
  info: 'info-outline',
  success: 'check-circle-outline',
  danger: 'error-outline',
  neutral: 'info-outline',
}

interface BannerProps {
  tone?: Tone
  icon?: IconName
  title?: string
  message?: string
  /** Under the message. */
  children?: ReactNode
  /** Beside the message: a small button. */
  action?: ReactNode
}

const Banner = ({ tone = 'info', icon = ICONS[tone], title, message, children, action }: BannerProps): ReactElement => {
  const { background, text } = tones[tone]
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }]}
    >
      <View style={styles.main}>
        <Icon name={icon} size={20} color={text} />
        <View style={styles.texts}>
          {title ? <Text variant="label" style={{ color: text }}>{title}</Text> : null}
          {message ? <Text style={{ color: text }}>{message}</Text> : null}
          {children}
        </View>
      </View>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { ...layout.row, padding: space.sm + 2, borderRadius: radius.card },
  main: { flex: 1, flexDirection: 'row', gap: space.sm },
  texts: { flex: 1, gap: 2 },
})

export default Banner
