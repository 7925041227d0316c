import { type ReactElement, type ReactNode, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** Centres content that insists on its own width, as iOS's calendar does, and scales it down where it is too wide. */
const ShrinkToFit = ({ children }: { children: ReactNode }): ReactElement => {
  const [room, setRoom] = useState(0)
  const [width, setWidth] = useState(0)
  const scale = room > 0 && width > room ? room / width : 1
  return (
    <View style={styles.room} onLayout={(event) => setRoom(event.nativeEvent.layout.width)}>
      <View style={{ transform: [{ scale }] }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {children}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  room: { flexDirection: 'row', justifyContent: 'center' },
})

export default ShrinkToFit
