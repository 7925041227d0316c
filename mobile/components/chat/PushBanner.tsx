import { StackActions } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import { colors, layout, radius, space } from '@/config/theme'
import { useBannerSubject } from '@/hooks/useBannerSubject'
import { carName } from '@/hooks/useCars'
import { useT } from '@/hooks/useT'
import { navigationRef } from '@/navigation/routes'
import type { PushMessage } from '@/services/push'

/** Shows at once, and gains the names when they have loaded. */
const PushBanner = ({ push, onClose }: { push: PushMessage, onClose: () => void }): ReactElement => {
  const t = useT()
  const params = { id: push.id }
  const isRequest = push.kind === 'request'
  const { renter, car } = useBannerSubject(push) ?? {}

  const who = renter && (car ? `${renter.display_name} · ${carName(car)}` : renter.display_name)
  const [title, line] = isRequest
    ? [t(push.newDates ? 'bookings.change.banner' : 'chat.newRequest'), who ?? t('chat.tapToAnswer')]
    : [renter ? t('chat.messageFrom', { name: renter.display_name }) : t('chat.newMessage'), push.preview]

  const open = (): void => {
    onClose()
    // On top of the present screen, which keeps whatever has been typed there.
    navigationRef.dispatch(StackActions.push(isRequest ? 'BookingDetail' : 'ChatThread', params))
  }

  return (
    <View testID="push-banner" aria-live="polite" style={styles.banner}>
      <Touchable onPress={open} style={styles.main}>
        <Icon name={isRequest ? 'event-note' : 'chat'} color={colors.brand} />
        <View style={layout.fill}>
          <Text variant="label" color="white" numberOfLines={1}>{title}</Text>
          <Text color="white" numberOfLines={2}>{line}</Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={t('chat.dismiss')} color={colors.white} onPress={onClose} />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control, backgroundColor: colors.text },
  main: { ...layout.row, flex: 1, gap: space.md, paddingLeft: space.md, paddingVertical: space.sm },
})

export default PushBanner
