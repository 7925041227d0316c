import { useStore } from '@/hooks/useStore'
import { onlineStore } from '@/services/connection'

export const useOnline = (): boolean => useStore(onlineStore)
