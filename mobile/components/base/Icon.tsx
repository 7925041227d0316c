import MaterialIcons from '@expo/vector-icons/MaterialIcons'
import type { ComponentProps, ReactElement } from 'react'
import { colors, sizes } from '@/config/theme'

export type IconName = ComponentProps<typeof MaterialIcons>['name']

interface IconProps {
  name: IconName
  size?: number
  /** A colour value from the theme. */
  color?: string
}

/** Decoration only: screen readers skip it, so put the meaning in a text or a label. */
const Icon = ({ name, size = sizes.icon, color = colors.muted }: IconProps): ReactElement => (
  <MaterialIcons name={name} size={size} color={color} aria-hidden />
)

export default Icon
