import { type ReactElement, useState } from 'react'
import { Image, StyleSheet, useWindowDimensions } from 'react-native'
import Dialog from '@/components/base/Dialog'
import Icon from '@/components/base/Icon'
import Touchable from '@/components/base/Touchable'
import { colors, radius } from '@/config/theme'
import { useT } from '@/hooks/useT'
import { imageUri } from '@/services/images'

/** Cropped in the thread, and whole when tapped. An icon stands in until it has loaded. */
const MessagePhoto = ({ url }: { url: string }): ReactElement => {
  const t = useT()
  const { height } = useWindowDimensions()
  const [open, setOpen] = useState(false)
  const source = { uri: imageUri(url) }
  return (
    <>
      <Touchable aria-label={t('chat.openPhoto')} onPress={() => setOpen(true)} style={styles.frame}>
        <Icon name="image" size={40} />
        <Image source={source} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      </Touchable>
      {open && (
        <Dialog title={t('chat.photo')} onClose={() => setOpen(false)}>
          <Image source={source} resizeMode="contain" aria-label={t('chat.photo')} style={{ height: height / 2 }} />
        </Dialog>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  frame: {
    height: 180,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.disabled,
  },
})

export default MessagePhoto
