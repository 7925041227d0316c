import type { ReactElement } from 'react'
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** Anything that can be tapped: a button to screen readers, and dimmed while pressed. */
const Touchable = ({ style, ...props }: TouchableProps): ReactElement => (
  <Pressable role="button" style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
)

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})

export default Touchable
