import type {
  BlockReason, BusinessStatus, DeletionRequest, Fuel, Member, Message, Notifications, Role, Transmission,
} from '@rental/contract'
import type { Day, HandoverHours, Language, TermsRun } from '@rental/rules'
import type { Generated, JSONColumnType, Kysely } from 'kysely'
import type { BookingEventsTable, BookingsTable, HoldsTable } from './bookingTables'
import type { DeliveryTables } from './deliveryTables'

/** ISO 8601 in UTC, both when written and when read. */
export type Instant = string

export interface UsersTable {
  id: Generated<string>
  email: string
  password_hash: string | null
  language: Generated<Language>
  notifications: Generated<Notifications>
  created_at: Instant
  closed_at: Instant | null
}

export interface SignInCodesTable {
  email: string
  client: string
  fingerprint: string
  seed: string | null
  tries: number
  expires_at: Instant
}

export interface BusinessesTable {
  id: Generated<string>
  name: string
  city: string
  address: string
  lat: number | null
  lng: number | null
  phone: string
  status: BusinessStatus
  time_zone: string
  turnaround_minutes: number | null
  bank_name: string | null
  account_no: string | null
  notice_minutes: number | null
  handover_hours: HandoverHours | null
  created_at: Instant
  closed_at: Instant | null
}

export interface MembersTable {
  id: Generated<string>
  business_id: string
  user_id: string | null
  role: Role
  invited_email: string
  status: Member['status']
  created_at: Instant
}

export interface CarModelsTable {
  id: Generated<string>
  position: Generated<number>
  business_id: string
  make: string
  model: string
  year: number
  transmission: Transmission
  seats: number
  fuel: Fuel
  daily_price: number
  driver_price: number | null
  photos: Generated<string[]>
  active: Generated<boolean>
  deleted_at: Instant | null
}

export interface CarUnitsTable {
  id: Generated<string>
  position: Generated<number>
  business_id: string
  car_model_id: string
  plate: string
  plate_key: string
  twin_no: Generated<number>
  added_on: Day
  retired_on: Day | null
}

export interface UnitBlocksTable {
  id: Generated<string>
  business_id: string
  car_model_id: string
  car_unit_id: string
  first_day: Day
  last_day: Day | null
  reason: BlockReason
  note: string | null
}

export interface AllotmentOverridesTable {
  id: Generated<string>
  business_id: string
  car_model_id: string
  date: Day
  open_units: number | null
  note: string | null
}

export interface TermsByDateTable {
  business_id: string
  car_model_id: string
  first_day: Day
  last_day: Day
  daily_price: number | null
  min_days: number | null
  handover: boolean
}

export type OverrideRow = Omit<AllotmentOverridesTable, 'id' | 'business_id'>

export type RunsByCar = Partial<Record<string, TermsRun[]>>

export interface AllotmentEditsTable {
  id: Generated<string>
  position: Generated<number>
  business_id: string
  car_model_ids: string[]
  dates: Day[]
  fingerprint: string | null
  replaced: JSONColumnType<OverrideRow[] | null, string | null>
  replaced_terms: JSONColumnType<RunsByCar | null, string | null>
  undone: Generated<boolean>
  created_at: Instant
}

export interface RentersTable {
  id: string
  display_name: string
  photo_url: string | null
  phone: string | null
  id_verified: Generated<boolean>
  licence_verified: Generated<boolean>
  phone_verified: Generated<boolean>
  member_since: Day
  completed_count: Generated<number>
  cancel_count: Generated<number>
  avg_rating: number | null
  rating_count: Generated<number>
  /** Set for a business's own customer, as the last two are. */
  business_id: string | null
  name_key: string
  phone_digits: string | null
  customer_key: string | null
}

export interface ConversationsTable {
  id: Generated<string>
  business_id: string
  renter_id: string
  booking_id: string | null
  last_message_at: Instant
  unread: Generated<number>
}

export interface MessagesTable {
  id: Generated<string>
  position: Generated<number>
  conversation_id: string
  client_id: string
  sender: Message['sender']
  user_id: string | null
  text: string | null
  image_url: string | null
  lat: number | null
  lng: number | null
  created_at: Instant
}

export interface RenterReviewsTable {
  id: Generated<string>
  booking_id: string
  business_id: string
  renter_id: string
  rating: number
  note: string | null
  created_at: Instant
}

export interface Tables extends DeliveryTables {
  currency: { one_row: Generated<true>, code: string, decimals: number }
  users: UsersTable
  sign_in_codes: SignInCodesTable
  known_clients: { fingerprint: string, user_id: string, expires_at: Instant }
  sessions: { id: Generated<string>, user_id: string, expires_at: Instant }
  devices: { token: string, session_id: string, created_at: Instant }
  deletion_requests: { id: Generated<string>, user_id: string, status: DeletionRequest['status'], created_at: Instant }
  businesses: BusinessesTable
  members: MembersTable
  uploads: {
    url: string
    business_id: string
    user_id: string | null
    created_at: Instant
    unused_since: Instant | null
  }
  car_models: CarModelsTable
  car_units: CarUnitsTable
  unit_blocks: UnitBlocksTable
  allotment_overrides: AllotmentOverridesTable
  terms_by_date: TermsByDateTable
  allotment_edits: AllotmentEditsTable
  renters: RentersTable
  conversations: ConversationsTable
  messages: MessagesTable
  bookings: BookingsTable
  holds: HoldsTable
  booking_events: BookingEventsTable
  renter_reviews: RenterReviewsTable
  rate_limits: { key: string, points: number, expire: number | null }
}

/** The database, or an open transaction on it. */
export type Db = Kysely<Tables>
