import type { Fuel, Transmission } from '@rental/contract'

export interface CatalogueCar {
  make: string
  model: string
  transmission: Transmission
  seats: number
  fuel: Fuel
  /** Rupiah. */
  daily_price: number
  driver_price: number | null
}

const car = (
  make: string,
  model: string,
  seats: number,
  dailyPrice: number,
  rest: Partial<CatalogueCar> = {},
): CatalogueCar =>
  ({
    make,
    model,
    transmission: 'automatic',
    seats,
    fuel: 'petrol',
    daily_price: dailyPrice,
    driver_price: 200_000,
    ...rest,
  })

/** The demo has the first six, and a picture of each. */
export const CATALOGUE = [
  car('Toyota', 'Avanza', 7, 350_000),
  car('Honda', 'Brio', 5, 275_000, { driver_price: null }),
  car('Toyota', 'Innova Zenix', 7, 750_000, { fuel: 'hybrid', driver_price: 250_000 }),
  car('Mitsubishi', 'Pajero Sport', 7, 1_200_000, { fuel: 'diesel', driver_price: 300_000 }),
  car('Honda', 'City', 5, 500_000),
  car('Toyota', 'Hiace Premio', 12, 1_100_000, { fuel: 'diesel', transmission: 'manual', driver_price: 300_000 }),
  car('Daihatsu', 'Xenia', 7, 325_000, { transmission: 'manual' }),
  car('Daihatsu', 'Sigra', 7, 275_000, { transmission: 'manual' }),
  car('Daihatsu', 'Terios', 7, 400_000),
  car('Honda', 'HR-V', 5, 650_000),
  car('Honda', 'Mobilio', 7, 350_000),
  car('Hyundai', 'Ioniq 5', 5, 1_500_000, { fuel: 'electric' }),
  car('Hyundai', 'Stargazer', 7, 450_000),
  car('Mitsubishi', 'Xpander', 7, 450_000),
  car('Suzuki', 'Ertiga', 7, 375_000, { fuel: 'hybrid' }),
  car('Toyota', 'Agya', 5, 250_000, { driver_price: null }),
  car('Toyota', 'Alphard', 7, 2_800_000, { driver_price: 400_000 }),
  car('Toyota', 'Fortuner', 7, 1_250_000, { fuel: 'diesel', driver_price: 300_000 }),
  car('Toyota', 'Rush', 7, 425_000),
  car('Wuling', 'Air ev', 4, 350_000, { fuel: 'electric', driver_price: null }),
]
