import type { ReactElement, ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Dialog as PaperDialog, Portal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Button, { type ButtonProps } from '@/components/base/Button'
import Text from '@/components/base/Text'
import { colors, radius, sizes, space } from '@/config/theme'
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight'
import { useT } from '@/hooks/useT'

interface DialogProps {
  title: string
  onClose: () => void
  /** The main button. */
  action?: ButtonProps
  closeLabel?: string
  /** Something has been typed, so a stray tap outside must not close it. */
  dirty?: boolean
  /** Nearly as wide as the screen, with no padding beside its content. */
  wide?: boolean
  children?: ReactNode
}

/** Open for as long as it is rendered. It stays above the keyboard, and its content scrolls. */
const Dialog = ({ title, onClose, action, closeLabel, dirty, wide, children }: DialogProps): ReactElement => {
  const t = useT()
  const keyboard = useKeyboardHeight()
  const { width, height } = useWindowDimensions()
  const insets = useSafeAreaInsets()
  const fit = {
    width: Math.min(width, sizes.content) - 2 * (wide ? space.xs : space.lg),
    maxHeight: height - keyboard - insets.top - insets.bottom - 2 * space.lg,
    marginBottom: keyboard,
  }
  const dismissable = !dirty && !action?.busy
  return (
    <Portal>
      <PaperDialog
        visible
        onDismiss={onClose}
        dismissable={dismissable}
        dismissableBackButton={dismissable}
        style={[styles.dialog, fit]}
      >
        <View role="dialog" aria-label={title} testID="dialog" style={styles.body}>
          <Text variant="heading" role="heading" style={styles.title}>{title}</Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, wide && styles.bare]}>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              small
              variant="text"
              label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
              disabled={action?.busy}
              onPress={onClose}
            />
            {action && <Button small {...action} />}
          </View>
        </View>
      </PaperDialog>
    </Portal>
  )
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginTop: 0,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  body: { flexShrink: 1 },
  title: { paddingHorizontal: space.lg },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  bare: { paddingHorizontal: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
})

export default Dialog
