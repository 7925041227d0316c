import type { ReactElement, ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Text from '@/components/base/Text'
import FieldNote, { type FieldNoteProps } from '@/components/form/FieldNote'
import { colors, radius, sizes, space } from '@/config/theme'

export interface FieldProps extends FieldNoteProps {
  label: string
  style?: StyleProp<ViewStyle>
}

interface FieldFrameProps extends FieldProps {
  /** The label has moved up to make room for a value. */
  floating: boolean
  focused?: boolean
  readOnly?: boolean
  children: ReactNode
}

/**
 * The outline, floating label and note that all fields share. The control inside carries the label for screen readers.
 */
const FieldFrame = ({
  label, floating, focused, readOnly, error, helper, style, children,
}: FieldFrameProps): ReactElement => {
  const accent = error ? 'error' : focused ? 'link' : undefined
  return (
    <View style={style}>
      <View style={[styles.box, readOnly && styles.readOnly, accent && { borderColor: colors[accent] }]}>
        <Text
          aria-hidden
          variant={floating ? 'caption' : 'large'}
          color={accent ?? 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.label, floating && styles.floating]}
        >
          {label}
        </Text>
        {children}
      </View>
      <FieldNote error={error} helper={helper} />
    </View>
  )
}

/** Where a field's value sits, under the floating label. */
export const valueInset = { paddingTop: 24, paddingBottom: 7, paddingHorizontal: space.md } as const

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  readOnly: { borderColor: colors.border, backgroundColor: colors.page },
  label: { position: 'absolute', top: 16, left: space.md, right: space.md, pointerEvents: 'none' },
  floating: { top: 7 },
})

export default FieldFrame
