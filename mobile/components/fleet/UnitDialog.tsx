import { endpoints, type Unit, type UnitStatus } from '@rental/contract'
import type { ReactElement } from 'react'
import Card from '@/components/base/Card'
import Dialog from '@/components/base/Dialog'
import Row from '@/components/base/Row'
import FormText from '@/components/form/FormText'
import SaveError from '@/components/form/SaveError'
import { useSession } from '@/context/SessionContext'
import { useSaveForm } from '@/hooks/useSaveForm'
import { useT } from '@/hooks/useT'
import { useWrite } from '@/hooks/useWrite'
import { addUnit, updateUnit } from '@/services/cars'
import { confirm } from '@/services/confirm'

interface UnitDialogProps {
  carId: string
  /** Without one, the dialog adds a unit. */
  unit?: Unit
  onClose: () => void
}

const UnitDialog = ({ carId, unit, onClose }: UnitDialogProps): ReactElement => {
  const t = useT()
  const { isOwner } = useSession()
  const after = { success: t('fleet.units.saved'), onDone: onClose }

  const save = useSaveForm({
    schema: endpoints.addUnit.body,
    defaults: { plate: unit?.plate ?? '' },
    send: (body) => (unit ? updateUnit(carId, unit.id, body) : addUnit(carId, body)),
    ...after,
  })
  const setStatus = useWrite({
    send: ([target, status]: [Unit, UnitStatus]) => updateUnit(carId, target.id, { status }),
    ...after,
  })

  const retire = async (target: Unit): Promise<void> => {
    const confirmed = await confirm({
      title: t('fleet.units.retireTitle', { plate: target.plate }),
      message: t('fleet.units.retireMessage'),
      action: t('fleet.units.retireAction'),
      danger: true,
    })
    if (confirmed) {
      await setStatus.run([target, 'retired'])
    }
  }

  const { isDirty } = save.form.formState
  // These close the dialog, which would drop a plate that is being typed.
  const statusOff = isDirty || setStatus.busy
  const maintenance = unit?.status === 'maintenance' ? 'endMaintenance' : 'startMaintenance'
  return (
    <Dialog
      title={unit?.plate ?? t('fleet.units.add')}
      dirty={isDirty}
      onClose={onClose}
      action={{ label: t('common.save'), writes: true, busy: save.busy, onPress: save.submit }}
    >
      <FormText
        control={save.control}
        name="plate"
        label={t('fleet.units.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!unit}
        onSubmitEditing={save.submit}
      />
      <SaveError write={save} />
      {unit && (
        <Card rows>
          <Row
            writes
            icon="build"
            title={t(`fleet.units.${maintenance}`)}
            subtitle={t(`fleet.units.${maintenance}Hint`)}
            right={null}
            disabled={statusOff}
            onPress={() => setStatus.run([unit, unit.status === 'maintenance' ? 'available' : 'maintenance'])}
          />
          {isOwner && (
            <Row
              writes
              danger
              icon="archive"
              title={t('fleet.units.retire')}
              subtitle={t('fleet.units.retireHint')}
              right={null}
              disabled={statusOff}
              onPress={() => retire(unit)}
            />
          )}
        </Card>
      )}
      <SaveError write={setStatus} />
    </Dialog>
  )
}

export default UnitDialog
