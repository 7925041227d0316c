import { LIMITS } from '@rental/contract'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import Button from '@/components/base/Button'
import CarPhoto from '@/components/base/CarPhoto'
import IconButton from '@/components/base/IconButton'
import Section from '@/components/base/Section'
import Tag from '@/components/base/Tag'
import Text from '@/components/base/Text'
import Touchable from '@/components/base/Touchable'
import FieldNote from '@/components/form/FieldNote'
import SaveError from '@/components/form/SaveError'
import { colors, radius, space } from '@/config/theme'
import type { CarForm } from '@/hooks/useCarForm'
import type { useImageUpload } from '@/hooks/useImageUpload'
import { useT } from '@/hooks/useT'

interface PhotosFieldProps extends Pick<CarForm, 'control'> {
  upload: ReturnType<typeof useImageUpload>
}

const PhotosField = ({ control, upload }: PhotosFieldProps): ReactElement => {
  const t = useT()
  const { field: { value: photos = [], onChange }, fieldState } = useController({ control, name: 'photos' })
  const without = (url: string): string[] => photos.filter((other) => other !== url)
  const room = LIMITS.photosPerCar - photos.length

  return (
    <Section
      title={t('fleet.form.photos')}
      right={<Text color="muted">{`${photos.length} / ${LIMITS.photosPerCar}`}</Text>}
    >
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((url, index) => (
            <View key={url} style={styles.tile}>
              <Touchable
                aria-label={t('fleet.form.makeCover', { number: index + 1 })}
                onPress={() => onChange([url, ...without(url)])}
              >
                <CarPhoto url={url} width="100%" height={110} />
                {index === 0 && <View style={styles.cover}><Tag tone="warning" label={t('fleet.form.cover')} /></View>}
              </Touchable>
              <View style={styles.remove}>
                <View style={styles.disc} />
                <IconButton
                  icon="close"
                  color={colors.white}
                  label={t('fleet.form.removePhoto', { number: index + 1 })}
                  onPress={() => onChange(without(url))}
                />
              </View>
            </View>
          ))}
        </View>
      )}
      <FieldNote error={fieldState.error?.message} helper={photos.length > 1 ? t('fleet.form.coverHint') : undefined} />
      <SaveError write={upload} />
      <Button
        small
        writes
        variant="secondary"
        icon="add-photo-alternate"
        label={t('fleet.form.addPhoto')}
        busy={upload.busy}
        disabled={room <= 0}
        onPress={() => upload.pick(room)}
      />
    </Section>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  tile: { width: '48.5%' },
  cover: { position: 'absolute', left: space.xs, bottom: space.xs },
  remove: { position: 'absolute', top: 0, right: 0 },
  disc: { position: 'absolute', inset: 7, borderRadius: radius.round, backgroundColor: colors.scrim },
})

export default PhotosField
