import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Touchable from '@/components/base/Touchable'
import { colors, radius, space } from '@/config/theme'

interface CardProps {
  children: ReactNode
  onPress?: () => void
  /** What a screen reader says for a tappable card, in place of its texts. */
  label?: string
  /** Holds `Row`s: no padding, and a line between them. */
  rows?: boolean
  style?: StyleProp<ViewStyle>
  testID?: string
}

const withLines = (children: ReactNode): ReactNode => Children.toArray(children).map((child, index) => (
  <Fragment key={isValidElement(child) ? child.key : index}>
    {index > 0 && <View style={styles.line} />}
    {child}
  </Fragment>
))

const Card = ({ children, onPress, label, rows, style, testID }: CardProps): ReactElement => {
  const shared = {
    testID,
    style: [styles.card, !rows && styles.padded, style],
    children: rows ? withLines(children) : children,
  }
  return onPress ? <Touchable aria-label={label} onPress={() => onPress()} {...shared} /> : <View {...shared} />
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.md, gap: space.sm },
  line: { height: 1, backgroundColor: colors.disabled },
})

export default Card
