import {script} from '../script.js';

export const up = script`
create table imports (
  id uuid primary key default gen_random_uuid(),
  staff_id uuid not null references staff,
  kind text not null,
  filename text not null,
  file_id uuid not null,
  state text not null check (state in ('previewing', 'previewed', 'applying', 'applied')),
  revision integer not null default 1,
  options jsonb not null,
  progress jsonb,
  layout json,
  result json,
  problem json,
  seen_at timestamptz not null
);
`;
