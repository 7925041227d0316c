import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { layout } from '@/config/theme'
import { useRead } from '@/hooks/useRead'
import BusinessSetupScreen from '@/screens/BusinessSetupScreen'
import InvitationsScreen from '@/screens/InvitationsScreen'
import StartingScreen from '@/screens/StartingScreen'
import { listInvitations } from '@/services/staff'

/** For a user with no business: their invitations while they have any, and else Business Setup. */
const NewcomerScreen = ({ email }: { email: string }): ReactElement => {
  const query = useRead(listInvitations())
  const invitations = query.data?.items ?? []
  const isInvited = invitations.length > 0
  if (query.isLoading && !query.isFetched) {
    return <StartingScreen query={query} />
  }
  return (
    <>
      {isInvited && <InvitationsScreen email={email} invitations={invitations} />}
      {/* It stays mounted, so that an invitation which arrives meanwhile costs nothing that was typed. */}
      <View style={isInvited ? styles.hidden : layout.fill}><BusinessSetupScreen email={email} /></View>
    </>
  )
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
})

export default NewcomerScreen
