import type { ImagePickerAsset } from 'expo-image-picker'
import { useT } from '@/hooks/useT'
import { useWrite, type WriteStatus } from '@/hooks/useWrite'
import { toast } from '@/services/feedback'
import { pickImages, uploadImages } from '@/services/images'

interface ImageUpload extends WriteStatus {
  /** Opens the phone's picker for at most `limit` images. */
  pick: (limit: number) => Promise<void>
}

/**
 * Picks, shrinks and uploads images. A refused one does not stop the others, and Retry sends only those still waiting.
 */
export const useImageUpload = (onUploaded: (url: string) => void): ImageUpload => {
  const t = useT()
  const write = useWrite({ send: (waiting: ImagePickerAsset[]) => uploadImages(waiting, onUploaded) })

  const pick = async (limit: number): Promise<void> => {
    const images = await pickImages(limit).catch(() => {
      toast.error(t('problems.not_an_image'))
      return []
    })
    if (images.length > limit) {
      toast.error(t('common.tooManyImages', { count: limit }))
    }
    if (images.length > 0) {
      await write.run(images.slice(0, limit))
    }
  }

  return { ...write, pick }
}
