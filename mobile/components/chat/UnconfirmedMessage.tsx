import type { ReactElement } from 'react'
import Banner from '@/components/base/Banner'
import Button from '@/components/base/Button'
import IconButton from '@/components/base/IconButton'
import { useSocket } from '@/context/SocketContext'
import type { Outgoing } from '@/hooks/useComposer'
import { useMessages } from '@/hooks/useMessages'
import { useT } from '@/hooks/useT'

/** A message that the server has not acknowledged, with Retry. A text is dropped by clearing the field. */
const UnconfirmedMessage = ({ outgoing }: { outgoing: Outgoing }): ReactElement | null => {
  const t = useT()
  const { failureText } = useMessages()
  const { connected } = useSocket()
  const { unconfirmed, busy, failure, send, discard } = outgoing
  if (!unconfirmed || busy) {
    return null
  }

  const kind = (unconfirmed.text && 'text') || (unconfirmed.image_url ? 'photo' : 'pin')
  const retry = (): void => send(unconfirmed)
  const actions = (
    <>
      {(failure?.canRetry ?? true) && (
        <Button small writes variant="dangerOutline" label={t('common.retry')} disabled={!connected} onPress={retry} />
      )}
      {kind !== 'text' && <IconButton icon="delete-outline" label={t('common.discard')} onPress={discard} />}
    </>
  )
  const message = failure ? failureText(failure) : t(`chat.unconfirmed.${kind}`)
  return <Banner tone="danger" message={message} action={actions} />
}

export default UnconfirmedMessage
