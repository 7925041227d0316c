import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Button, { type ButtonProps } from '@/components/base/Button'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, radius, space } from '@/config/theme'

export interface EmptyStateProps {
  icon: IconName
  title: string
  /** What to do next. */
  message?: string
  action?: ButtonProps
}

const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => (
  <View style={styles.box}>
    <View style={styles.circle}><Icon name={icon} size={40} color={colors.brand} /></View>
    <Text variant="heading" align="center">{title}</Text>
    {message ? <Text color="muted" align="center">{message}</Text> : null}
    {action && <Button small variant="secondary" {...action} />}
  </View>
)

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 2 * space.lg,
  },
  circle: { padding: space.lg, marginBottom: space.xs, borderRadius: radius.round, backgroundColor: colors.tint },
})

export default EmptyState
