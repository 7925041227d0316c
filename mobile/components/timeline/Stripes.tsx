import { type ReactElement, useId } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path, Pattern, Rect } from 'react-native-svg'

/** Fills its parent. Faint, so that text can lie over it. */
const Stripes = ({ color }: { color: string }): ReactElement => {
  const id = useId()
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%">
      <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
        <Path d="M-1 1 1-1M0 8 8 0M7 9 9 7" stroke={color} strokeWidth={1.5} opacity={0.2} />
      </Pattern>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  )
}

export default Stripes
