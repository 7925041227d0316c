import { endpoints, LIMITS, PROBLEMS } from '@rental/contract'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker'
import { API_URL } from '@/config/settings'
import { type AnswerTo, send } from '@/services/data/api'
import type { Write } from '@/services/data/write'
import { Failure, toFailure } from '@/services/failure'
import { imagePart } from '@/services/imagePart'

/** In pixels. */
const LONGEST_SIDE = 1600

export const pickImages = async (limit: number): Promise<ImagePickerAsset[]> => {
  const selection = { allowsMultipleSelection: limit > 1, selectionLimit: limit }
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', ...selection })
  return assets ?? []
}

const shrink = async ({ uri, width, height, mimeType }: ImagePickerAsset): Promise<string> => {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > LONGEST_SIDE) {
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE })
  }
  const image = await context.renderAsync()
  const saveAs = async (format: SaveFormat): Promise<string> => (await image.saveAsync({ format, compress: 0.8 })).uri
  if (mimeType === 'image/jpeg') {
    return saveAs(SaveFormat.JPEG)
  }
  // A JPEG would turn a clear background black. These keep it for the server to make white; Safari writes no WebP.
  return saveAs(SaveFormat.WEBP).catch(() => saveAs(SaveFormat.PNG))
}

/** Answers the image's address on the server. */
const uploadImage = async (image: ImagePickerAsset, idempotencyKey: string): Promise<string> => {
  if ((image.fileSize ?? 0) > LIMITS.imageBytes) {
    throw new Failure('too_large')
  }
  const uri = await shrink(image).catch(() => {
    throw new Failure('invalid', { fields: { file: PROBLEMS.not_an_image } })
  })
  const body = new FormData()
  body.append('file', await imagePart(uri))
  return (await send<AnswerTo<'upload'>>(endpoints.upload, { body, idempotencyKey })).url
}

/** Takes each image off `waiting` once it is stored or refused, so that a retry sends only the rest. */
export const uploadImages = (waiting: ImagePickerAsset[], onUploaded: (url: string) => void): Write<void> =>
  async ({ intent }) => {
    let failure: Failure | undefined
    for (const image of [...waiting]) {
      try {
        onUploaded(await uploadImage(image, intent.keyFor([image.uri, waiting.length])))
      } catch (error) {
        failure = toFailure(error)
        if (failure.canRetry) {
          break
        }
      }
      waiting.shift()
    }
    if (failure) {
      throw failure
    }
  }

/** Uploads have addresses relative to the server; a renter's photo may be anywhere. */
export const imageUri = (url: string): string => (url.startsWith('/') ? API_URL + url : url)
