import { recordUpload } from '../../models/stock/uploads'
import { invalid } from '../../utils/errors'
import { storeImage } from '../../utils/images'
import type { PreparedController } from '../controller'

export const upload: PreparedController<'upload'> = {
  prepare: async ({ settings, admission, member, request: { file } }) => {
    if (!file) {
      throw invalid('file', 'required')
    }
    const url = await admission.lanes.images(member.businessId, () => storeImage(settings, file.path))
    return async ({ scope, user }) => {
      await recordUpload(scope, user.id, url)
      return { url }
    }
  },
}
