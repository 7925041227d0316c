import { type ReactElement, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import PushBanner from '@/components/chat/PushBanner'
import { layout, space } from '@/config/theme'
import { useSession } from '@/context/SessionContext'
import { usePush } from '@/hooks/usePush'
import { navigationRef } from '@/navigation/routes'
import { type PushMessage, pushService } from '@/services/push'

const SHOWN_MS = 8000

/** A banner is pointless over the screen that it would open. */
const isOnShow = ({ kind, id }: PushMessage): boolean => {
  const route = navigationRef.getCurrentRoute()
  return route?.name === (kind === 'request' ? 'BookingDetail' : 'ChatThread')
    && (route.params as { id: string }).id === id
}

/** The latest request and the latest message, so that a renter's greeting never hides their request. */
const PushBanners = (): ReactElement => {
  const { requests, messages } = useSession().me.notifications
  const { top } = useSafeAreaInsets()
  const [shown, setShown] = useState<PushMessage[]>([])
  const dismiss = (push: PushMessage): void => setShown((all) => all.filter((other) => other !== push))

  usePush()
  useEffect(() => pushService.onMessage((push) => {
    if ((push.kind === 'request' ? requests : messages) && !isOnShow(push)) {
      setShown((all) => [...all.filter(({ kind }) => kind !== push.kind), push])
      setTimeout(() => dismiss(push), SHOWN_MS)
    }
  }), [requests, messages])
  useEffect(
    () => navigationRef.addListener('state', () => setShown((all) => all.filter((push) => !isOnShow(push)))),
    [],
  )

  return (
    <View style={[styles.layer, { top: top + space.xs }]}>
      {shown.map((push) => <PushBanner key={push.kind} push={push} onClose={() => dismiss(push)} />)}
    </View>
  )
}

const styles = StyleSheet.create({
  layer: {
    ...layout.column,
    position: 'absolute',
    gap: space.xs,
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
})

export default PushBanners
