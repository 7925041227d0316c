import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, sizes, space } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'

interface RowProps {
  title: string
  subtitle?: string
  icon?: IconName
  /** In place of the icon, such as an avatar. */
  left?: ReactNode
  /** In place of the chevron. */
  right?: ReactNode
  onPress?: () => void
  danger?: boolean
  disabled?: boolean
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean
}

/** One line of a `<Card rows>`. */
const Row = ({ title, subtitle, icon, left, right, onPress, danger, disabled, writes }: RowProps): ReactElement => {
  const online = useOnline()
  const off = disabled || (writes && !online)
  const content = (
    <>
      {left ?? (icon && <Icon name={icon} color={danger ? colors.error : colors.muted} />)}
      <View style={layout.fill}>
        <Text variant="large" color={danger ? 'error' : 'text'}>{title}</Text>
        {subtitle ? <Text color="muted">{subtitle}</Text> : null}
      </View>
      {right === undefined ? onPress && <Icon name="chevron-right" /> : right}
    </>
  )
  return onPress
    ? <Touchable disabled={off} onPress={() => onPress()} style={[styles.row, off && styles.off]}>{content}</Touchable>
    : <View style={styles.row}>{content}</View>
}

const styles = StyleSheet.create({
  row: {
    ...layout.row,
    gap: space.md,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  off: { opacity: 0.5 },
})

export default Row
