import type { TimelineHold } from '@rental/contract'
import type { IconName } from '@/components/base/Icon'
import { colors, tones } from '@/config/theme'

const ENDED = { background: colors.card, text: tones.neutral.text }

/** Each kind of bar has an icon of its own, so that none depends on its colour. */
export const BAR_LOOKS = {
  accepted: { icon: 'event', ...tones.info },
  picked_up: { icon: 'directions-car', ...tones.success },
  overdue: { icon: 'alarm', ...tones.danger },
  atRisk: { icon: 'warning', ...tones.warning },
  returned: { icon: 'check', ...ENDED },
  swapped: { icon: 'swap-horiz', ...ENDED },
  blocked: { icon: 'build', ...tones.neutral },
} as const satisfies Record<string, { icon: IconName, background: string, text: string }>

export type BarKind = keyof typeof BAR_LOOKS

export const DIRECT_ICON: IconName = 'storefront'

export const kindOf = ({ state, overdue, at_risk }: TimelineHold): BarKind => {
  if (overdue) {
    return 'overdue'
  }
  return at_risk ? 'atRisk' : state
}

/** The icons that follow the kind's own. */
export const marksOf = ({ source, swapped_from, swapped_to }: TimelineHold): IconName[] => [
  ...swapped_from && !swapped_to ? [BAR_LOOKS.swapped.icon] : [],
  ...source === 'direct' ? [DIRECT_ICON] : [],
]
