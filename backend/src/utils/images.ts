import { randomBytes } from 'node:crypto'
import path from 'node:path'
import { LIMITS } from '@rental/contract'
import type { Settings } from '../config/settings'
import { ApiError, invalid } from './errors'
import { writeWhole } from './files'

const LONGEST_SIDE = 1600
const PHOTO_DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}`)

export const uploadsDir = (settings: Pick<Settings, 'DATA_DIR'>): string => path.join(settings.DATA_DIR, 'uploads')

/** Where an upload lies, as it was sent, until it has been encoded. */
export const incomingDir = (settings: Pick<Settings, 'DATA_DIR'>): string => path.join(settings.DATA_DIR, 'incoming')

let loadedSharp: Promise<(typeof import('sharp'))['default']> | undefined

/**
 * At the first upload, to keep start-up short.
 * Only once, since blocking again would fail the images being read on other threads.
 */
const loadSharp = (): NonNullable<typeof loadedSharp> => loadedSharp ??= import('sharp').then(({ default: sharp }) => {
  sharp.cache(false)
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: PHOTO_DECODERS })
  return sharp
})

/** An upright JPEG with no metadata, so with no GPS position. */
const reencode = async (image: Buffer | string): Promise<Buffer> => {
  const sharp = await loadSharp()
  try {
    // Many cameras write files that the decoder only warns about. A broken or cut-off file still fails.
    return await sharp(image, { limitInputPixels: LIMITS.imagePixels, autoOrient: true, failOn: 'error' })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      // Optimised coding holds the whole picture, and each thread that has done so keeps that memory.
      .jpeg({ quality: 82, optimiseCoding: false })
      .toBuffer()
  } catch (error) {
    throw invalid('file', String(error).includes('pixel limit') ? 'too_many_pixels' : 'not_an_image')
  }
}

/** Takes an image's bytes or its file, and gives its relative address. Its 128 random bits are all that guards it. */
export const storeImage = async (settings: Settings, image: Buffer | string): Promise<string> => {
  const name = `${randomBytes(16).toString('hex')}.jpg`
  const jpeg = await reencode(image)
  await writeWhole(path.join(uploadsDir(settings), name), jpeg).catch((cause: unknown) => {
    throw new ApiError('unavailable', { cause })
  })
  return `/uploads/${name}`
}
