interface Grade {
  seats: number
  /** The base price. */
  daily_price: number
  transmission: string
}

/** Whether a renter who asked for one model loses nothing by getting the other. */
export const isUpgrade = (offered: Grade, requested: Grade): boolean =>
  offered.seats >= requested.seats
  && offered.daily_price >= requested.daily_price
  && (requested.transmission !== 'automatic' || offered.transmission === 'automatic')
