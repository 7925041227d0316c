import { useQueryClient } from '@tanstack/react-query'
import { useRead } from '@/hooks/useRead'
import { type BannerSubject, readBannerSubject } from '@/services/banners'
import type { PushMessage } from '@/services/push'

export const useBannerSubject = (push: PushMessage): BannerSubject | undefined =>
  useRead(readBannerSubject(useQueryClient(), push)).data
