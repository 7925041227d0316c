import { useFormat } from '@/hooks/useFormat'

/** `+ Rp 600,000` or `− Rp 300,000` */
export const usePriceDifference = (): ((minorUnits: number) => string) => {
  const { money } = useFormat()
  return (minorUnits) => `${minorUnits < 0 ? '−' : '+'}\u00a0${money(Math.abs(minorUnits))}`
}
