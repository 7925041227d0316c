import type { ReactElement } from 'react'
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { type ColorName, colors, fonts, typography } from '@/config/theme'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography
  color?: ColorName
  /** Each weight is a font file of its own, so `fontWeight` would not work on Android. */
  weight?: keyof typeof fonts
  align?: 'center' | 'right'
}

const Text = ({ variant = 'body', color = 'text', weight, align, style, ...props }: TextProps): ReactElement => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[
      typography[variant],
      { color: colors[color], textAlign: align },
      weight && { fontFamily: fonts[weight] },
      style,
    ]}
    {...props}
  />
)

export default Text
