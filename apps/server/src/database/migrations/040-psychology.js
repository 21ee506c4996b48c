import {script} from '../script.js';

export const up = script`
create extension if not exists btree_gist;

create table psychologist_schedules (
  psychologist_id uuid primary key references staff,
  profile text not null,
  time_zone text not null,
  session_minutes integer not null,
  gap_minutes integer not null,
  weekly jsonb not null,
  days_off jsonb not null
);

create table session_series (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  login_id uuid not null references logins,
  psychologist_id uuid not null references staff,
  next_at timestamptz not null,
  confirmed boolean not null,
  ended boolean not null default false
);
create unique index series_member_key on session_series (member_id) where not ended;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  login_id uuid not null references logins,
  psychologist_id uuid references staff,
  series_id uuid references session_series,
  thread_id uuid unique references threads,
  call_request_id uuid references call_requests,
  mode text not null check (mode in ('booked', 'now')),
  state text not null
    check (state in ('requested', 'confirmed', 'in_progress', 'done', 'cancelled', 'no_show')),
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  psychologist_arrived boolean not null default false,
  connected_at timestamptz,
  service_was_down boolean not null default false,
  cancel_reason text,
  cancel_note text not null default '',
  constraint sessions_psychologist_overlap
    exclude using gist (psychologist_id with =, tstzrange(starts_at, ends_at) with &&)
    where (mode = 'booked' and state in ('requested', 'confirmed', 'in_progress')),
  constraint sessions_member_overlap
    exclude using gist (member_id with =, tstzrange(starts_at, ends_at) with &&)
    where (mode = 'booked' and state in ('requested', 'confirmed', 'in_progress'))
);
create index sessions_by_member on sessions (member_id, starts_at);
create index sessions_by_psychologist on sessions (psychologist_id, starts_at);
create index sessions_by_series on sessions (series_id);
create index sessions_live on sessions (starts_at)
  where state in ('requested', 'confirmed', 'in_progress');

alter table call_requests add foreign key (session_id) references sessions;
alter table contacts add foreign key (session_id) references sessions;
alter table installation add column alive_at timestamptz;

create table session_notes (
  session_id uuid primary key references sessions,
  text text not null,
  revision integer not null
);

create table psychology_items (
  id bigint generated always as identity primary key,
  member_id uuid not null references members,
  login_id uuid not null references logins,
  kind text not null check (kind in ('consent', 'emergencyContact', 'safetyPlan')),
  content jsonb,
  staff_id uuid references staff,
  saved_at timestamptz not null
);
create index psychology_items_by_member on psychology_items (member_id, id);
`;
