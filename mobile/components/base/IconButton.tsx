import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Icon, { type IconName } from '@/components/base/Icon'
import Touchable from '@/components/base/Touchable'
import { sizes } from '@/config/theme'
import { useOnline } from '@/hooks/useOnline'

export interface IconButtonProps {
  icon: IconName
  /** What a screen reader says. */
  label: string
  onPress: () => void
  color?: string
  disabled?: boolean
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean
}

const IconButton = ({ icon, label, onPress, color, disabled, writes }: IconButtonProps): ReactElement => {
  const online = useOnline()
  const off = disabled || (writes && !online)
  return (
    <Touchable aria-label={label} disabled={off} onPress={() => onPress()} style={[styles.area, off && styles.off]}>
      <Icon name={icon} color={color} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  area: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  off: { opacity: 0.4 },
})

export default IconButton
