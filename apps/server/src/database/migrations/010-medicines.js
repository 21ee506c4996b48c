import {script} from '../script.js';

export const up = script`
create table medicines (
  id uuid primary key default gen_random_uuid(),
  ggrem text constraint medicines_ggrem_key unique,
  name text not null,
  active_ingredient text not null,
  presentation text not null,
  laboratory text not null default '',
  barcodes text[] not null default '{}',
  max_price_cents integer not null check (max_price_cents > 0),
  discount_pct integer not null default 0 check (discount_pct between 0 and 90),
  active boolean not null default true,
  price_list_date date not null
);
create unique index medicines_name_key
  on medicines (lower(name), lower(presentation), lower(laboratory)) where ggrem is null;

create table saved_medicines (
  member_id uuid not null references members,
  login_id uuid not null references logins,
  medicine_id uuid not null references medicines,
  saved_at timestamptz not null,
  primary key (member_id, medicine_id, login_id)
);

create table changes (
  id bigint generated always as identity primary key,
  subject text not null,
  subject_id uuid,
  label text not null,
  action text not null,
  details jsonb not null,
  staff_id uuid references staff,
  changed_at timestamptz not null
);
create index changes_by_subject on changes (subject, id);
create index changes_by_subject_id on changes (subject_id, id) where subject_id is not null;
`;
