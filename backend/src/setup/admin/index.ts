import {
  type Business, type BusinessStatus, type DeletionRequest, endpoints, LIMITS, type Page,
} from '@rental/contract'
import { adminClient, type AdminOptions } from './client'

export interface AdminTasks {
  listBusinesses: (filter: { status?: string }) => Promise<void>
  setStatus: (id: string, status: BusinessStatus) => Promise<void>
  listDeletions: () => Promise<void>
  completeDeletion: (id: string) => Promise<void>
}

type Row = Record<string, string>

/**
 * Users typed these: control characters could drive the terminal or forge a row, and direction marks could reorder one.
 */
const printable = (text: string): string => text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu, '\ufffd')

const printTable = (rows: Row[], whenEmpty = ''): void => {
  const lines = [Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row).map(printable))]
  const widths = lines.reduce<number[]>(
    (widest, cells) => cells.map((cell, column) => Math.max(cell.length, widest[column] ?? 0)),
    [],
  )
  const aligned = lines.map((cells) => cells.map((cell, column) => cell.padEnd(widths[column] ?? 0)))
  console.log(aligned.map((cells) => cells.join('  ').trimEnd()).join('\n') || whenEmpty)
}

const businessRow = ({ id, status, created_at, phone, city, name }: Business): Row =>
  ({ ID: id, STATUS: status, CREATED: created_at.slice(0, 10), PHONE: phone, CITY: city, NAME: name || '(erased)' })

const deletionRow = ({ id, status, created_at, email }: DeletionRequest): Row =>
  ({ ID: id, STATUS: status, ASKED: created_at.slice(0, 10), 'E-MAIL': email ?? '(erased)' })

const allPages = async <Item>(read: (page: Record<string, string>) => Promise<Page<Item>>): Promise<Item[]> => {
  const items: Item[] = []
  for (let cursor: string | null = ''; cursor !== null;) {
    const page: Page<Item> = await read({ cursor, limit: String(LIMITS.page.max) })
    items.push(...page.items)
    cursor = page.next_cursor
  }
  return items
}

export const adminTasks = (options: AdminOptions): AdminTasks => {
  const call = adminClient(options)
  return {
    listBusinesses: async ({ status = '' }) => {
      const businesses = await allPages((page) => call(endpoints.adminListBusinesses, { query: { ...page, status } }))
      printTable(businesses.map(businessRow), 'No businesses.')
    },
    setStatus: async (id, status) =>
      printTable([businessRow(await call(endpoints.adminSetBusinessStatus, { id, body: { status } }))]),
    listDeletions: async () => {
      const requests = await allPages((query) => call(endpoints.adminListDeletionRequests, { query }))
      printTable(requests.map(deletionRow), 'No deletion requests.')
    },
    completeDeletion: async (id) => printTable([deletionRow(await call(endpoints.adminCompleteDeletion, { id }))]),
  }
}
