import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Row from '@/components/base/Row'
import Screen from '@/components/base/Screen'
import Section from '@/components/base/Section'
import SellingRulesRow from '@/components/selling/SellingRulesRow'
import LeaveRow from '@/components/settings/LeaveRow'
import Preferences from '@/components/settings/Preferences'
import { useSession } from '@/context/SessionContext'
import { useDeletionRequest } from '@/hooks/useDeletionRequest'
import { useDial } from '@/hooks/useDial'
import { useT } from '@/hooks/useT'
import type { ScreenProps } from '@/navigation/routes'
import { signOut } from '@/services/account'

const SettingsScreen = ({ navigation }: ScreenProps<'Settings'>): ReactElement => {
  const t = useT()
  const dial = useDial()
  const { me, business, isOwner } = useSession()
  const deletion = useDeletionRequest(me.role)

  return (
    <Screen title={t('common.settings')}>
      <Section title={business.name}>
        {isOwner
          ? (
              <Card rows>
                <Row
                  icon="storefront"
                  title={t('business.profileTitle')}
                  subtitle={t('settings.profileHint')}
                  onPress={() => navigation.navigate('BusinessProfile')}
                />
                <SellingRulesRow />
                <Row
                  icon="group"
                  title={t('settings.staff.title')}
                  subtitle={t('settings.staff.hint')}
                  onPress={() => navigation.navigate('Staff')}
                />
              </Card>
            )
          : (
              <Card rows>
                <Row
                  icon="call"
                  title={t('renter.call', { phone: business.phone })}
                  right={null}
                  onPress={() => dial(business.phone)}
                />
                <SellingRulesRow />
                {me.member_id && <LeaveRow memberId={me.member_id} />}
              </Card>
            )}
      </Section>
      <Preferences />
      <Section title={t('settings.account')}>
        <Card rows>
          <Row icon="logout" title={t('business.signOut')} subtitle={me.email} right={null} onPress={signOut} />
          <Row
            writes
            danger
            icon="delete-outline"
            title={t('settings.deletion.title')}
            right={null}
            disabled={deletion.busy}
            onPress={deletion.ask}
          />
        </Card>
      </Section>
    </Screen>
  )
}

export default SettingsScreen
