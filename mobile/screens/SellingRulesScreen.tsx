import { type SellingRules, sellingRulesSchema } from '@rental/contract'
import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import Banner from '@/components/base/Banner'
import Screen from '@/components/base/Screen'
import Text from '@/components/base/Text'
import SaveFooter from '@/components/form/SaveFooter'
import { HoursCard, NoticeCard, TurnaroundCard } from '@/components/selling/RuleCards'
import { useSession } from '@/context/SessionContext'
import { useChanges } from '@/hooks/useChanges'
import { useDiscardGuard } from '@/hooks/useDiscardGuard'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { updateBusiness } from '@/services/business'

const SellingRulesScreen = (): ReactElement => {
  const t = useT()
  const { business, isOwner } = useSession()
  const changesIn = useChanges(business)
  const save = useSaveForm({
    schema: sellingRulesSchema,
    defaults: sellingRulesSchema.parse(business),
    send: (body) => updateBusiness(changesIn(body)),
    success: t('selling.saved'),
    onDone: () => leave(),
  })
  const { isDirty } = save.form.formState
  const leave = useDiscardGuard(isDirty)
  const typed = useWatch({ control: save.control }) as SellingRules
  // Staff follow the owner's changes as they are saved.
  const rules = isOwner ? typed : business
  const set = (change: Partial<SellingRules>): void =>
    save.form.reset({ ...typed, ...change }, { keepDefaultValues: true })

  return (
    <Screen title={t('selling.title')} footer={isOwner && <SaveFooter save={save} disabled={!isDirty} />}>
      {!isOwner && <Banner tone="neutral" icon="lock" message={t('selling.ownerOnly')} />}
      <TurnaroundCard value={rules.turnaround_minutes} onChange={(turnaround_minutes) => set({ turnaround_minutes })} />
      <NoticeCard value={rules.notice_minutes} onChange={(notice_minutes) => set({ notice_minutes })} />
      <HoursCard value={rules.handover_hours} onChange={(handover_hours) => set({ handover_hours })} />
      {isOwner && <Text color="muted">{t('selling.staysAsIs')}</Text>}
    </Screen>
  )
}

export default SellingRulesScreen
