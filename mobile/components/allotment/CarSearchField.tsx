import type { ReactElement } from 'react'
import TextField from '@/components/form/TextField'
import { useT } from '@/hooks/useT'

const CarSearchField = ({ value, onChange }: { value: string, onChange: (text: string) => void }): ReactElement => (
  <TextField
    label={useT()('allotment.overview.search')}
    value={value}
    onChangeText={onChange}
    autoCorrect={false}
    returnKeyType="search"
    clearButtonMode="while-editing"
  />
)

export default CarSearchField
