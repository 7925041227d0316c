/** Every stated limit, for the server's checks and the app's forms alike. */
export const LIMITS = {
  dailyPrice: { min: 50_000, max: 50_000_000 },
  driverPrice: { min: 0, max: 50_000_000 },
  /** How far one edit may lower or raise prices. */
  pricePercent: { min: -99, max: 1000 },
  minDays: { min: 1, max: 30 },
  turnaroundMinutes: { min: 0, max: 24 * 60 },
  noticeMinutes: { min: 0, max: 7 * 24 * 60 },
  firstYear: 1990,
  seats: { min: 2, max: 20 },
  photosPerCar: 8,
  unitsPerCar: 500,
  odometer: 9_999_999,
  imageBytes: 10 * 1024 * 1024,
  imagePixels: 64_000_000,
  jsonBytes: 100 * 1024,
  nameLength: 100,
  plateLength: 20,
  noteLength: 1000,
  messageLength: 4000,
  /** What one socket may send. */
  socketEvents: { count: 300, seconds: 10 },
  password: { minLength: 8, maxBytes: 72 },
  page: { default: 30, max: 200 },
  /** How far ahead a booking may start, or an override or a block may end, in days. */
  horizonDays: 730,
  /** The longest booking, and the most days in one allotment call. */
  rangeDays: 366,
  statsDays: 1830,
  /** How long ago a requested rental may have started, in minutes. */
  lateRequestMinutes: 5,
  /** How long ago a direct booking may have started, in days. */
  lateDirectDays: 31,
} as const
