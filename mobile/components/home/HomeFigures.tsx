import { useNavigation } from '@react-navigation/native'
import type { Home } from '@rental/contract'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '@/components/base/Card'
import Icon from '@/components/base/Icon'
import Text from '@/components/base/Text'
import { colors, layout, space } from '@/config/theme'
import { useFormat } from '@/hooks/useFormat'
import { useRead } from '@/hooks/useRead'
import { useT } from '@/hooks/useT'
import { readUnreadChats } from '@/services/chat'

const HomeFigures = ({ home }: { home: Home }): ReactElement => {
  const t = useT()
  const format = useFormat()
  const navigation = useNavigation()
  const { month_earnings } = home
  // A message refetches only this count, and not all of Home.
  const unread = useRead(readUnreadChats()).data?.count ?? home.unread_chats
  return (
    <View style={styles.figures}>
      {month_earnings !== undefined && (
        <Card
          testID="month-earnings"
          style={[styles.figure, styles.wide]}
          onPress={() => navigation.navigate('Tabs', { screen: 'Statistics' })}
        >
          <Text variant="caption" color="muted">{t('bookings.home.earnings')}</Text>
          <Text variant="figure">{format.money(month_earnings)}</Text>
        </Card>
      )}
      <Card
        testID="unread-chats"
        style={styles.figure}
        onPress={() => navigation.navigate('Tabs', { screen: 'Chats' })}
      >
        <Text variant="caption" color="muted">{t('bookings.home.unread')}</Text>
        <View style={layout.row}>
          <Icon
            name={unread > 0 ? 'mark-chat-unread' : 'chat-bubble-outline'}
            size={20}
            color={unread > 0 ? colors.primary : colors.muted}
          />
          <Text variant="figure" color={unread > 0 ? 'link' : 'text'}>{format.number(unread)}</Text>
        </View>
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, gap: 2, paddingVertical: space.sm + 2 },
  wide: { flexGrow: 5 },
})

export default HomeFigures
