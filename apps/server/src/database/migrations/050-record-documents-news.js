import {script} from '../script.js';

export const up = script`
create table record_entries (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  login_id uuid references logins,
  kind text not null check (kind in ('medicine', 'vaccine', 'exam')),
  name text not null,
  date date not null,
  detail text not null,
  source text not null check (source in ('staff', 'self')),
  author_id uuid not null,
  created_at timestamptz not null,
  withdrawn_at timestamptz
);
create index entries_by_member on record_entries (member_id, date);

create table documents (
  id uuid primary key default gen_random_uuid(),
  member_id uuid not null references members,
  login_id uuid not null references logins,
  kind text not null check (kind in ('prescription', 'certificate')),
  title text not null,
  issued_on date not null,
  issuer text not null,
  notes text not null,
  file_id uuid not null,
  mime text not null,
  size_bytes integer not null,
  created_at timestamptz not null
);
create index documents_by_member on documents (member_id);

create table discarded_files (
  id uuid primary key,
  discarded_at timestamptz not null
);

create table news_media (
  id uuid primary key,
  mime text not null,
  created_at timestamptz not null
);

create table news (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  category text not null,
  body text not null,
  author_role text not null,
  media_id uuid constraint news_media_key references news_media,
  media_description text not null,
  published boolean not null default false,
  published_at timestamptz,
  updated_at timestamptz not null
);
create index news_feed on news (published_at) where published;
create index news_by_media on news (media_id);

alter table logins add column deletion_requested_at timestamptz;
create index logins_to_delete on logins (deletion_requested_at)
  where deletion_requested_at is not null and revoked_at is null;
`;
