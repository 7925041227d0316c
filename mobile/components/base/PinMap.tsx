import { type ReactElement, useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import MapView, { type LatLng, Marker } from 'react-native-maps'
import PinPanel, { type PinMapProps } from '@/components/base/PinPanel'
import { CAN_DRAW_MAP } from '@/config/settings'
import { colors, radius } from '@/config/theme'
import { useT } from '@/hooks/useT'

/** A few streets, in degrees. */
const VIEW = { latitudeDelta: 0.008, longitudeDelta: 0.008 }

const PinMap = ({ pin, label, onMove, height = 180 }: PinMapProps): ReactElement => {
  const t = useT()
  const map = useRef<MapView>(null)
  const { lat: latitude, lng: longitude } = pin
  useEffect(() => map.current?.animateCamera({ center: { latitude, longitude } }), [latitude, longitude])

  if (!CAN_DRAW_MAP) {
    return <PinPanel pin={pin} label={label} />
  }
  const movable = onMove !== undefined
  const move = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onMove?.({ lat: coordinate.latitude, lng: coordinate.longitude })
  return (
    <View accessible aria-label={label || t('location.pin')} style={[styles.frame, { height }]}>
      <MapView
        ref={map}
        testID="map"
        style={StyleSheet.absoluteFill}
        initialRegion={{ latitude, longitude, ...VIEW }}
        scrollEnabled={movable}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        onPress={move}
      >
        <Marker
          coordinate={{ latitude, longitude }}
          title={label}
          pinColor={colors.brand}
          draggable={movable}
          onDragEnd={move}
        />
      </MapView>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.disabled },
})

export default PinMap
