import { useNavigation } from '@react-navigation/native'
import type { Conversation } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Avatar from '@/components/base/Avatar'
import Card from '@/components/base/Card'
import Text from '@/components/base/Text'
import { colors, layout, radius, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useT } from '@/hooks/useT'
import { previewOf } from '@/services/chat'

const ConversationCard = (
  { conversation: { id, renter, unread, last_message, last_message_at } }: { conversation: Conversation },
): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const time = useFormat().recent(last_message_at)
  const said = last_message ? previewOf(last_message, t) : t('chat.noMessages')
  const preview = last_message?.sender === 'business' ? t('chat.ownPreview', { preview: said }) : said
  const label = [renter.display_name, unread > 0 && t('chat.unread', { count: unread }), preview, time]
    .filter(Boolean)
    .join(', ')
  return (
    <Card
      testID="conversation"
      label={label}
      onPress={() => navigation.navigate('ChatThread', { id })}
      style={layout.row}
    >
      <Avatar name={renter.display_name} url={renter.photo_url} />
      <View style={styles.texts}>
        <View style={layout.row}>
          <Text variant="title" numberOfLines={1} style={layout.fill}>{renter.display_name}</Text>
          <Text variant="caption" color={unread > 0 ? 'link' : 'muted'}>{time}</Text>
        </View>
        <View style={layout.row}>
          <Text
            color={unread > 0 ? 'text' : 'muted'}
            weight={unread > 0 ? 'semibold' : 'regular'}
            numberOfLines={1}
            style={layout.fill}
          >
            {preview}
          </Text>
          {unread > 0 && (
            <View style={styles.count}>
              <Text variant="caption" weight="semibold" color="white">{unread > 99 ? '99+' : unread}</Text>
            </View>
          )}
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  count: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs + 1,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
})

export default ConversationCard
