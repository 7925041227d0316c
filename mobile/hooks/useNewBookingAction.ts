import { useNavigation } from '@react-navigation/native'
import { useT } from '@/hooks/useT'

/** The header's button that starts a direct booking. */
export const useNewBookingAction = (): { icon: 'add-circle', label: string, writes: true, onPress: () => void } => {
  const t = useT()
  const navigation = useNavigation()
  const onPress = (): void => navigation.navigate('DirectBooking')
  return { icon: 'add-circle', label: t('direct.title'), writes: true, onPress }
}
