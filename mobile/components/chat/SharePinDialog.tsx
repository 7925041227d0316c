import { type ReactElement, useState } from 'react'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import Dialog from '@/components/base/Dialog'
import PinMap from '@/components/base/PinMap'
import Text from '@/components/base/Text'
import { useSession } from '@/context/SessionContext'
import { useSocket } from '@/context/SocketContext'
import { useLocate } from '@/hooks/useLocate'
import { useT } from '@/hooks/useT'
import type { Pin } from '@/services/location'

/** Starts from the business's own pin, which needs no permission. */
const SharePinDialog = ({ onShare, onClose }: { onShare: (pin: Pin) => void, onClose: () => void }): ReactElement => {
  const t = useT()
  const { connected } = useSocket()
  const { lat, lng, address } = useSession().business
  const [chosen, setChosen] = useState<Pin>()
  const locator = useLocate(setChosen)
  const pin = chosen ?? (lat === null || lng === null ? undefined : { lat, lng })
  return (
    <Dialog
      title={t('chat.sharePin')}
      onClose={onClose}
      action={{
        label: t('chat.share'),
        writes: true,
        disabled: !pin || !connected || locator.busy,
        onPress: () => pin && onShare(pin),
      }}
    >
      {pin
        ? <PinMap pin={pin} label={chosen ? undefined : address} onMove={setChosen} />
        : <Text color="muted">{t('chat.noPin')}</Text>}
      {locator.problem ? <Banner tone="warning" icon="location-off" message={locator.problem} /> : null}
      <Button
        small
        variant="secondary"
        icon="my-location"
        label={t('business.useLocation')}
        busy={locator.busy}
        onPress={locator.find}
      />
    </Dialog>
  )
}

export default SharePinDialog
