import type { BookingState } from '@rental/rules'

export const colors = {
  /** Accents and charts. Too light for text, or under it. */
  brand: '#f37022',
  /** Under white text. */
  primary: '#c8500a',
  /** Orange text on the page, a card or the tint. */
  link: '#b04608',
  tint: '#feeee4',
  page: '#f5f5f5',
  card: '#ffffff',
  border: '#d9d8d9',
  /** The outline of a control, which needs a contrast of 3. */
  outline: '#8c8c8c',
  disabled: '#e6e6e6',
  /** The lines and tracks behind a chart. */
  grid: '#efefef',
  text: '#333333',
  muted: '#6b6b6b',
  error: '#d32f2f',
  success: '#17663a',
  white: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const
export type ColorName = keyof typeof colors

/** Pairs with a contrast of at least 4.5. */
export const tones = {
  warning: { background: '#fbdcc2', text: '#8f3f00' },
  info: { background: '#d9e7f4', text: '#0d5aa0' },
  success: { background: '#cdecda', text: '#17663a' },
  danger: { background: '#fbdfde', text: '#b3211e' },
  neutral: { background: '#d9d9d9', text: '#47535b' },
} as const
export type Tone = keyof typeof tones

export const stateColors: Record<BookingState, { background: string, text: string }> = {
  requested: tones.warning,
  accepted: tones.info,
  picked_up: tones.success,
  returned: { background: '#d1f9d1', text: '#3a6a0c' },
  rejected: tones.danger,
  cancelled: tones.danger,
  expired: tones.neutral,
}

/** A chart needs a different colour for each state, where chips share some. In the order of a chart's legend. */
export const stateFills: Record<BookingState, string> = {
  returned: '#2e8b57',
  picked_up: '#8fd1a8',
  accepted: '#3d84c6',
  requested: colors.brand,
  cancelled: '#f0a8a5',
  rejected: colors.error,
  expired: colors.outline,
}

export const space = { xs: 5, sm: 10, md: 15, lg: 20 } as const

export const radius = { card: 5, control: 10, round: 999 } as const

export const sizes = { header: 52, control: 55, smallControl: 37, touch: 44, chip: 28, icon: 24, content: 480 } as const

export const fonts = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const

export const typography = {
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
} as const

export const layout = {
  /** The centred column that holds a screen's content. */
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  fill: { flex: 1 },
} as const
