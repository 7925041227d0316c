import type { Instant } from './tables'

export interface StoredAnswersTable {
  user_id: string
  key: string
  request: string
  business_id: string | null
  status: number
  body: string | null
  created_at: Instant
}

/** The tables that make a write happen once, and its news arrive. */
export interface DeliveryTables {
  stored_answers: StoredAnswersTable
}
