import { LIMITS, type MessageDraft } from '@rental/contract'
import { nanoid } from 'nanoid/non-secure'
import { type ReactElement, useRef, useState } from 'react'
import { ActivityIndicator, Platform, StyleSheet, TextInput, View } from 'react-native'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import SharePinDialog from '@/components/chat/SharePinDialog'
import SaveError from '@/components/form/SaveError'
import { colors, fonts, radius, sizes, space, typography } from '@/config/theme'
import { useSocket } from '@/context/SocketContext'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useImageUpload } from '@/hooks/useImageUpload'
import { useOnline } from '@/hooks/useOnline'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { sendMessage } from '@/services/chat'

/** Text stays in the field until the server has stored it. */
const Composer = ({ conversationId, onSent }: { conversationId: string, onSent: () => void }): ReactElement => {
  const t = useT()
  const online = useOnline()
  const { socket, connected } = useSocket()
  const [typed, setTyped] = useState('')
  const [sharingPin, setSharingPin] = useState(false)
  /** The same text keeps its `client_id` until it is acknowledged, so sending it again cannot store it twice. */
  const unconfirmed = useRef<MessageDraft>(null)
  const text = typed.trim()
  const excess = text.length - LIMITS.messageLength
  useDiscardGuard(text !== '')

  const send = (draft: MessageDraft): ReturnType<typeof sendMessage> => sendMessage(socket, conversationId, draft)
  const attachment = useWrite({ send, onDone: onSent })
  const upload = useImageUpload((url) => attachment.run({ client_id: nanoid(), image_url: url }))
  const message = useWrite({
    send,
    onDone: (_, draft) => {
      const sent = draft.text ?? ''
      unconfirmed.current = null
      onSent()
      // What was typed while it was on its way stays.
      setTyped((now) => (now.trimStart().startsWith(sent) ? now.trimStart().slice(sent.length).trimStart() : now))
    },
  })

  const sendText = (): void => {
    unconfirmed.current = unconfirmed.current?.text === text ? unconfirmed.current : { client_id: nanoid(), text }
    void message.run(unconfirmed.current)
  }

  const attaching = upload.busy || attachment.busy
  const spinner = <ActivityIndicator color={colors.brand} aria-label={t('chat.sending')} style={styles.spinner} />
  return (
    <>
      <SaveError write={upload} />
      <SaveError write={attachment} />
      <SaveError write={message} />
      {online && !connected && <Text variant="caption" color="muted" align="center" aria-live="polite">{t('chat.connecting')}</Text>}
      {excess > 0 && <Text variant="caption" color="error" role="alert">{t('chat.tooLong', { count: excess })}</Text>}
      <View style={styles.bar}>
        {attaching ? spinner : <IconButton writes icon="image" label={t('chat.sendPhoto')} disabled={!connected} onPress={() => upload.pick(1)} />}
        <IconButton writes icon="place" label={t('chat.sharePin')} disabled={!connected || attaching} onPress={() => setSharingPin(true)} />
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={1.6}
          value={typed}
          onChangeText={setTyped}
          style={styles.input}
        />
        {message.busy
          ? spinner
          : <IconButton writes icon="send" label={t('chat.send')} color={colors.primary} disabled={!connected || !text || excess > 0} onPress={sendText} />}
      </View>
      {sharingPin && (
        <SharePinDialog
          onClose={() => setSharingPin(false)}
          onShare={(location) => {
            setSharingPin(false)
            void attachment.run({ client_id: nanoid(), location })
          }}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -space.sm },
  spinner: { width: sizes.touch, height: sizes.touch },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touch,
    maxHeight: 3 * sizes.touch,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    fontFamily: fonts.regular,
    fontSize: typography.large.fontSize,
    color: colors.text,
    // On phones the field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
})

export default Composer
