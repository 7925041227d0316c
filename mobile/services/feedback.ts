import * as Haptics from 'expo-haptics'
import Toast from 'react-native-toast-message'

export const toast = {
  success: (message: string): void => Toast.show({ type: 'success', text1: message, visibilityTime: 2500 }),
  error: (message: string): void => Toast.show({ type: 'error', text1: message, visibilityTime: 5000 }),
}

/** A phone that cannot vibrate is no fault. */
const vibrate = (type: Haptics.NotificationFeedbackType): void =>
  void Haptics.notificationAsync(type).catch(() => undefined)

export const haptics = {
  success: (): void => vibrate(Haptics.NotificationFeedbackType.Success),
  warning: (): void => vibrate(Haptics.NotificationFeedbackType.Warning),
}
