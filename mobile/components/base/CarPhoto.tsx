import type { ReactElement } from 'react'
import { type DimensionValue, Image, StyleSheet, View } from 'react-native'
import Icon from '@/components/base/Icon'
import { colors, radius } from '@/config/theme'
import { imageUri } from '@/services/images'

interface CarPhotoProps {
  url?: string | null
  width: DimensionValue
  height: number
}

/** A drawn car stands in until the photo has loaded, and when there is none. */
const CarPhoto = ({ url, width, height }: CarPhotoProps): ReactElement => (
  <View aria-hidden style={[styles.frame, { width, height }]}>
    <Icon name="directions-car" size={Math.min(height * 0.55, 72)} color={colors.brand} />
    {url
      ? (
          <Image
            testID="car-photo"
            source={{ uri: imageUri(url) }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        )
      : null}
  </View>
)

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
})

export default CarPhoto
