import type { Renter } from '@rental/contract'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import Tag from '@/components/base/Tag'
import { useT } from '@/hooks/useT'

const BADGES = ['id_verified', 'licence_verified', 'phone_verified'] as const

/** `brief` shows only each badge's name, and leaves "verified" to the icon and the screen reader. */
const RenterBadges = ({ renter, brief }: { renter: Partial<Renter>, brief?: boolean }): ReactElement[] => {
  const t = useT()
  return BADGES.map((key) => {
    const badge = t(`bookings.renter.badges.${key}`)
    const inFull = t(renter[key] ? 'bookings.renter.verified' : 'bookings.renter.unverified', { badge })
    return (
      <View key={key} accessible role="img" aria-label={inFull}>
        <Tag
          icon={renter[key] ? 'verified' : 'close'}
          tone={renter[key] ? 'success' : 'danger'}
          label={brief ? badge : inFull}
        />
      </View>
    )
  })
}

export default RenterBadges
