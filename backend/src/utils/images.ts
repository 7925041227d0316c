import { randomBytes } from 'node:crypto'
import path from 'node:path'
import { LIMITS } from '@rental/contract'
import type { Settings } from '../config/settings'
import { ApiError, invalid } from './errors'
import { writeWhole } from './files'

const LONGEST_SIDE = 1600
const PHOTO_DECODERS = ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`)

export const uploadsDir = (settings: Pick<Settings, 'DATA_DIR'>): string => path.join(settings.DATA_DIR, 'uploads')

let loadedSharp: Promise<(typeof import('sharp'))['default']> | undefined

/** At the first upload, to keep start-up short. Only once, since blocking again would fail the images being read on other threads. */
const loadSharp = (): NonNullable<typeof loadedSharp> => loadedSharp ??= import('sharp').then(({ default: sharp }) => {
  sharp.cache(false)
  sharp.block({ operation: ['VipsForeignLoad'] })
  sharp.unblock({ operation: PHOTO_DECODERS })
  return sharp
})

/** An upright JPEG with no metadata, so with no GPS position. */
const reencode = async (bytes: Buffer): Promise<Buffer> => {
  const sharp = await loadSharp()
  try {
    // Many cameras write files that the decoder only warns about. A broken or cut-off file still fails.
    return await sharp(bytes, { limitInputPixels: LIMITS.imagePixels, autoOrient: true, failOn: 'error' })
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: '#fff' })
      .jpeg({ quality: 82 })
      .toBuffer()
  } catch (error) {
    throw invalid('file', String(error).includes('pixel limit') ? 'too_many_pixels' : 'not_an_image')
  }
}

/** Gives the image's relative address. Its 128 random bits are all that guards it. */
export const storeImage = async (settings: Settings, bytes: Buffer): Promise<string> => {
  const name = `${randomBytes(16).toString('hex')}.jpg`
  const jpeg = await reencode(bytes)
  await writeWhole(path.join(uploadsDir(settings), name), jpeg).catch((cause: unknown) => {
    throw new ApiError('unavailable', { cause })
  })
  return `/uploads/${name}`
}
