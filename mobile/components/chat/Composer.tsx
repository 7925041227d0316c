import type { Message } from '@rental/contract'
import { type ReactElement, useState } from 'react'
import { ActivityIndicator, Platform, StyleSheet, TextInput, View } from 'react-native'
import IconButton from '@/components/base/IconButton'
import Text from '@/components/base/Text'
import SharePinDialog from '@/components/chat/SharePinDialog'
import UnconfirmedMessage from '@/components/chat/UnconfirmedMessage'
import SaveError from '@/components/form/SaveError'
import { colors, fonts, radius, sizes, space, typography } from '@/config/theme'
import { useSocket } from '@/context/SocketContext'
import { useComposer } from '@/hooks/useComposer'
import { useImageUpload } from '@/hooks/useImageUpload'
import { useOnline } from '@/hooks/useOnline'
import { useT } from '@/hooks/useT'

interface ComposerProps {
  conversationId: string
  /** The messages on show. */
  thread: Message[]
  onSent: () => void
}

/** Text stays in the field until the server has stored it. */
const Composer = ({ conversationId, thread, onSent }: ComposerProps): ReactElement => {
  const t = useT()
  const online = useOnline()
  const { connected } = useSocket()
  const [sharingPin, setSharingPin] = useState(false)
  const { typed, setTyped, excess, message, attachment } = useComposer(conversationId, thread, onSent)
  const upload = useImageUpload((image_url) => attachment.send({ image_url }))

  const text = typed.trim()
  const attaching = upload.busy || attachment.busy
  const attach = { writes: true, disabled: !connected || attaching || attachment.unconfirmed !== undefined }
  const pickPhoto = (): void => void upload.pick(1)
  const send = { writes: true, disabled: !connected || !text || excess > 0, onPress: () => message.send({ text }) }
  const spinner = <ActivityIndicator color={colors.brand} aria-label={t('chat.sending')} style={styles.spinner} />
  return (
    <>
      <SaveError write={upload} />
      <UnconfirmedMessage outgoing={attachment} />
      <UnconfirmedMessage outgoing={message} />
      {online && !connected && (
        <Text variant="caption" color="muted" align="center" aria-live="polite">{t('chat.connecting')}</Text>
      )}
      {excess > 0 && <Text variant="caption" color="error" role="alert">{t('chat.tooLong', { count: excess })}</Text>}
      <View style={styles.bar}>
        {attaching ? spinner : <IconButton {...attach} icon="image" label={t('chat.sendPhoto')} onPress={pickPhoto} />}
        <IconButton {...attach} icon="place" label={t('chat.sharePin')} onPress={() => setSharingPin(true)} />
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
        {message.busy ? spinner : <IconButton {...send} icon="send" label={t('chat.send')} color={colors.primary} />}
      </View>
      {sharingPin && (
        <SharePinDialog
          onClose={() => setSharingPin(false)}
          onShare={(location) => {
            setSharingPin(false)
            attachment.send({ location })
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
