import { type ReactElement, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import Text from '@/components/base/Text'
import { colors, radius, sizes } from '@/config/theme'
import { imageUri } from '@/services/images'

interface AvatarProps {
  name: string
  url?: string | null
  size?: number
}

const initialsOf = (name: string): string =>
  name.trim().split(/\s+/).slice(0, 2).map(([first]) => first).join('').toUpperCase()

/** The initials stand in until the photo has loaded, and when there is none. */
const Avatar = ({ name, url, size = sizes.touch }: AvatarProps): ReactElement => {
  const [brokenUrl, setBrokenUrl] = useState<string>()
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text
        weight="semibold"
        color="link"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Text>
      {url && url !== brokenUrl
        ? <Image source={{ uri: imageUri(url) }} onError={() => setBrokenUrl(url)} style={StyleSheet.absoluteFill} />
        : null}
    </View>
  )
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
})

export default Avatar
