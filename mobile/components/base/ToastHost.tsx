import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, layout, radius, sizes, space, tones } from '@/config/theme'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'

const draw = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null => (isVisible
  ? (
      <View role="alert" aria-live="polite" style={[styles.toast, type === 'error' && styles.error]}>
        <Icon name={type === 'error' ? 'error-outline' : 'check-circle-outline'} size={20} color={colors.white} />
        <Text variant="label" color="white" style={styles.text}>{text1}</Text>
      </View>
    )
  : null)

const config: ToastConfig = { success: draw, error: draw }

/** Above a tab bar and a main action together. At the top it would hide what has just changed. */
const CLEARANCE = 2 * (sizes.control + space.lg)

/** The library follows the keyboard on iOS only, so the toast's frame ends above the keyboard on both platforms. */
const ToastHost = (): ReactElement => {
  const bottom = Math.max(useKeyboardHeight(), useSafeAreaInsets().bottom)
  return (
    <View testID="toasts" style={[styles.frame, { bottom }]}>
      <Toast config={config} position="bottom" bottomOffset={CLEARANCE} avoidKeyboard={false} />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  toast: {
    ...layout.row,
    maxWidth: '90%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    // It slides in across the main action, and must not take the tap meant for that.
    pointerEvents: 'none',
  },
  error: { backgroundColor: tones.danger.text },
  text: { flexShrink: 1 },
})

export default ToastHost
