import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import CarPhoto from '@/components/base/CarPhoto'
import { space } from '@/config/theme'

const WIDTH = 280
const HEIGHT = 190

const PhotoStrip = ({ photos }: { photos: string[] }): ReactElement => {
  if (photos.length < 2) {
    return <CarPhoto url={photos[0]} width="100%" height={photos[0] ? HEIGHT : HEIGHT / 2} />
  }
  return (
    <ScrollView
      horizontal
      snapToInterval={WIDTH + space.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {photos.map((url) => <CarPhoto key={url} url={url} width={WIDTH} height={HEIGHT} />)}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { gap: space.sm },
})

export default PhotoStrip
