import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, layout, radius, sizes, space, tones } from '@/config/theme'

const draw = ({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null => (isVisible
  ? (
      <View role="alert" aria-live="polite" style={[styles.toast, type === 'error' && styles.error]}>
        <Icon name={type === 'error' ? 'error-outline' : 'check-circle-outline'} size={20} color={colors.white} />
        <Text variant="label" color="white" style={styles.text}>{text1}</Text>
      </View>
    )
  : null)

const config: ToastConfig = { success: draw, error: draw }

/** Above a tab bar and a main action together. At the top it would hide the state and the amount that have just changed. */
const CLEARANCE = 2 * (sizes.control + space.lg)

const ToastHost = (): ReactElement => <Toast config={config} position="bottom" bottomOffset={useSafeAreaInsets().bottom + CLEARANCE} />

const styles = StyleSheet.create({
  toast: { ...layout.row, maxWidth: '90%', paddingHorizontal: space.md, paddingVertical: space.sm + 2, borderRadius: radius.control, backgroundColor: colors.text },
  error: { backgroundColor: tones.danger.text },
  text: { flexShrink: 1 },
})

export default ToastHost
