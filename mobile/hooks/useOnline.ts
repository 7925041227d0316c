import { onlineStore } from '@/services/connection'
import { useStore } from '@/utils/store'

export const useOnline = (): boolean => useStore(onlineStore)
