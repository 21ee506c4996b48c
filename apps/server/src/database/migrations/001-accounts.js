import {script} from '../script.js';

export const up = script`
create table members (
  id uuid primary key default gen_random_uuid(),
  cpf text not null constraint members_cpf_key unique,
  name text not null,
  search_name text collate "C" generated always as
    (lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'))) stored,
  birth_date date not null,
  email text not null default '',
  phone text not null default '',
  phone_tail text generated always as (right(regexp_replace(phone, '\D', '', 'g'), 8)) stored,
  plan_name text not null,
  card_number text not null constraint members_card_number_key unique,
  card_valid_until date not null,
  status text not null check (status in ('active', 'suspended', 'ended')),
  erased_at timestamptz,
  constraint members_erased_stay_ended check (erased_at is null or status = 'ended')
);
create index members_by_email on members (email);
create index members_by_phone on members (phone_tail);
create index members_by_name on members (search_name);

create table staff (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  role text not null check (role in ('nurse', 'doctor', 'psychologist', 'editor', 'admin')),
  email text not null,
  registry_number text not null default '',
  on_duty boolean not null default false,
  seen_at timestamptz,
  removed_at timestamptz
);
create unique index staff_email_key on staff (email) where removed_at is null;

create table logins (
  id uuid primary key default gen_random_uuid(),
  member_id uuid references members,
  staff_id uuid references staff,
  password_hash text not null,
  recovery_email text,
  totp_secret text,
  totp_step bigint not null default 0,
  identity_confirmed_at timestamptz,
  identity_confirmed_by uuid references staff,
  created_at timestamptz not null,
  revoked_at timestamptz,
  check (num_nonnulls(member_id, staff_id) = 1)
);
create unique index logins_member_key on logins (member_id) where revoked_at is null;
create unique index logins_staff_key on logins (staff_id) where revoked_at is null;
create index logins_by_recovery_email on logins (recovery_email);

create table tokens (
  hash text primary key,
  login_id uuid not null references logins,
  expires_at timestamptz not null
);
create index tokens_by_login on tokens (login_id);

create table email_codes (
  login_id uuid not null references logins,
  purpose text not null,
  code_hash text not null,
  email text not null,
  expires_at timestamptz not null,
  primary key (login_id, purpose)
);

create table attempts (
  key text primary key,
  count integer not null,
  expires_at timestamptz not null
);

create table installation (
  only_row boolean primary key default true check (only_row),
  demo boolean not null,
  key_check text not null
);
`;
