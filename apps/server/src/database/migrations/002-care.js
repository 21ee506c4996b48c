import {script} from '../script.js';

export const up = script`
create table threads (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  login_id uuid references logins,
  kind text not null check (kind in ('care', 'psychology')),
  status text not null check (status in ('open', 'closed')),
  owner_id uuid references staff,
  opened_at timestamptz,
  last_seq integer not null default 0,
  member_read_seq integer not null default 0,
  staff_read_seq integer not null default 0
) with (fillfactor = 70);
create unique index threads_care_key on threads (login_id) where kind = 'care';
create index threads_by_member on threads (member_id);
create index threads_open on threads (kind, opened_at) where status = 'open';

create table thread_images (
  id uuid primary key,
  thread_id uuid not null references threads,
  created_at timestamptz not null
);

create table messages (
  thread_id uuid not null references threads,
  seq integer not null,
  id uuid not null,
  sender_id uuid not null,
  sender_name text not null,
  sender_role text not null,
  text text,
  image_id uuid references thread_images,
  sent_at timestamptz not null,
  primary key (thread_id, seq),
  unique (thread_id, id)
);

create table disclaimer_acceptances (
  login_id uuid not null references logins,
  channel text not null,
  version integer not null,
  accepted_at timestamptz not null
);

create table call_requests (
  id uuid primary key default gen_random_uuid(),
  arrival bigint generated always as identity,
  member_id uuid not null references members,
  login_id uuid references logins,
  thread_id uuid references threads,
  kind text not null check (kind in ('care', 'psychology')),
  state text not null
    check (state in ('waiting', 'ringing', 'in_call', 'ended', 'cancelled', 'missed')),
  version integer not null default 1,
  staff_id uuid references staff,
  reserved_for uuid references staff,
  session_id uuid,
  room_id uuid,
  created_at timestamptz not null,
  miss_at timestamptz not null,
  ring_until timestamptz,
  started_at timestamptz,
  member_seen_at timestamptz,
  called_back_at timestamptz
);
create unique index calls_live_member_key on call_requests (member_id, kind)
  where state in ('waiting', 'ringing', 'in_call');
create unique index calls_live_staff_key on call_requests (staff_id)
  where state in ('ringing', 'in_call');
create index calls_waiting on call_requests (kind, arrival) where state = 'waiting';
create index calls_to_return on call_requests (kind, arrival)
  where state = 'missed' and called_back_at is null;
create index calls_by_member on call_requests (member_id, arrival);
create index calls_by_staff on call_requests (staff_id, arrival);

create table contacts (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  login_id uuid references logins,
  staff_id uuid not null references staff,
  channel text not null check (channel in ('phone', 'chat', 'video', 'psychology')),
  call_request_id uuid unique references call_requests,
  session_id uuid unique,
  started_at timestamptz not null,
  ended_at timestamptz,
  summary text,
  guidance text not null default '',
  safety_note text not null default '',
  signed_at timestamptz
);
create index contacts_by_member on contacts (member_id, started_at);
create index contacts_pending on contacts (staff_id) where summary is null;

create table contact_addenda (
  id uuid primary key default gen_random_uuid(),
  contact_id uuid not null references contacts,
  author_id uuid not null references staff,
  text text not null,
  created_at timestamptz not null
);
create index addenda_by_contact on contact_addenda (contact_id);

create table record_reads (
  id bigint generated always as identity primary key,
  member_id uuid not null references members,
  staff_id uuid not null references staff,
  subject text not null,
  allowed boolean not null,
  address text not null,
  read_at timestamptz not null
);
create index reads_by_member on record_reads (member_id, id);
`;
