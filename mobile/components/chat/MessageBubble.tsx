import type { Message } from '@rental/contract'
import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import PinMap from '@/components/base/PinMap'
import Text from '@/components/base/Text'
import MessagePhoto from '@/components/chat/MessagePhoto'
import { colors, radius, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'

const MessageBubble = (
  { message: { sender, text, image_url, location, created_at } }: { message: Message },
): ReactElement => {
  const t = useT()
  const time = useFormat().recent(created_at)
  const isOwn = sender === 'business'
  return (
    <View testID="message" style={[styles.bubble, isOwn ? styles.own : styles.theirs, !text && styles.media]}>
      {text ? <Text selectable variant="large">{text}</Text> : null}
      {image_url ? <MessagePhoto url={image_url} /> : null}
      {location && <PinMap pin={location} label={isOwn ? t('business.pickup') : undefined} height={150} />}
      <Text
        variant="caption"
        color="muted"
        align="right"
        aria-label={t(isOwn ? 'chat.sentAt' : 'chat.receivedAt', { time })}
      >
        {time}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    marginTop: space.xs,
    paddingHorizontal: space.sm + 2,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 2, borderColor: colors.brand, backgroundColor: colors.tint },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 2,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  media: { width: 250, paddingHorizontal: 8 },
})

export default memo(MessageBubble)
