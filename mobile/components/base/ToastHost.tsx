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

/** Under the header, clear of both its buttons and the main action at the bottom. */
const ToastHost = (): ReactElement => <Toast config={config} topOffset={useSafeAreaInsets().top + sizes.header + space.sm} />

const styles = StyleSheet.create({
  toast: { ...layout.row, maxWidth: '90%', paddingHorizontal: space.md, paddingVertical: space.sm + 2, borderRadius: radius.control, backgroundColor: colors.text },
  error: { backgroundColor: tones.danger.text },
  text: { flexShrink: 1 },
})

export default ToastHost
