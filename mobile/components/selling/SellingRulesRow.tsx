import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import Row from '@/components/base/Row'
import { useSession } from '@/context/SessionContext'
import { useRuleTexts } from '@/hooks/useRuleTexts'
import { useT } from '@/hooks/useT'

/** Leads to the selling rules, and names those that are on. */
const SellingRulesRow = (): ReactElement => {
  const t = useT()
  const navigation = useNavigation()
  const summary = useRuleTexts().summary(useSession().business)
  return (
    <Row
      icon="schedule"
      title={t('selling.title')}
      subtitle={summary || t('selling.hint')}
      onPress={() => navigation.navigate('SellingRules')}
    />
  )
}

export default SellingRulesRow
