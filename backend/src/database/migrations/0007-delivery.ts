/** What makes a write happen once, and its news arrive. */
export default `
-- The answer to each write that carried an Idempotency-Key. No foreign keys: their locks would slow every such write.
create table stored_answers (
  user_id uuid not null,
  -- Fingerprints of the key, and of the route and body that it was first sent with.
  key text not null,
  request text not null,
  business_id uuid,
  status int not null,
  body text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
alter table stored_answers alter body set statistics 0;
`
