import { recordUpload } from '../../models/stock/uploads'
import { invalid } from '../../utils/errors'
import { storeImage } from '../../utils/images'
import type { PreparedController } from '../controller'

export const upload: PreparedController<'upload'> = {
  prepare: async ({ settings, request }) => {
    if (!request.file) {
      throw invalid('file', 'required')
    }
    const url = await storeImage(settings, request.file.buffer)
    return async ({ scope, user }) => {
      await recordUpload(scope, user.id, url)
      return { url }
    }
  },
}
