import { endpoints, LIMITS, PROBLEMS } from '@rental/contract'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker'
import { call } from '@/services/api'
import { Failure } from '@/services/failure'
import { imagePart } from '@/services/imagePart'

/** In pixels. */
const LONGEST_SIDE = 1600

export const pickImages = async (limit: number): Promise<ImagePickerAsset[]> => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: limit > 1, selectionLimit: limit })
  return assets ?? []
}

const shrink = async ({ uri, width, height }: ImagePickerAsset): Promise<string> => {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
  }
  const image = await context.renderAsync()
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri
}

/** Answers the image's address on the server. */
export const uploadImage = async (image: ImagePickerAsset): Promise<string> => {
  if ((image.fileSize ?? 0) > LIMITS.imageBytes) {
    throw new Failure('too_large')
  }
  const uri = await shrink(image).catch(() => {
    throw new Failure('invalid', { fields: { file: PROBLEMS.not_an_image } })
  })
  const body = new FormData()
  body.append('file', await imagePart(uri))
  return (await call(endpoints.upload, { body })).url
}
