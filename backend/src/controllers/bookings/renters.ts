import { addReview, findProfile, findReviewTarget } from '../../models/bookings/reviews'
import { ApiError, found, invalid, namedId } from '../../utils/errors'
import type { Controller } from '../controller'

export const readRenter: Controller<'readRenter'> = async ({ scope, params }) =>
  found(await findProfile(scope, params.id))

export const createReview: Controller<'createReview'> = async ({ scope, body, request }) => {
  const booking = found(await findReviewTarget(scope, namedId(request.body, 'booking_id') ?? body().booking_id))
  if (booking.source === 'direct') {
    throw invalid('booking_id', 'not_rated')
  }
  if (booking.state !== 'returned') {
    throw invalid('booking_id', 'not_returned')
  }
  const review = !booking.review && await addReview(scope, { ...body(), renter_id: booking.renter_id })
  if (!review) {
    throw new ApiError('already_handled')
  }
  return review
}
