import {script} from '../script.js';

export const up = script`
create table pharmacies (
  id uuid primary key default gen_random_uuid(),
  import_key text not null constraint pharmacies_import_key unique,
  cnpj text,
  name text not null,
  address text not null,
  neighborhood text not null default '',
  city text not null,
  state text not null default '',
  postcode text collate "C" not null default '',
  phone text not null default '',
  lat double precision,
  lng double precision,
  time_zone text not null,
  opening_hours text not null default '',
  accredited boolean not null default true,
  city_key text collate "C" generated always as
    (regexp_replace(lower(normalize(city, nfd) collate "C"), '[^a-z0-9]', '', 'g')) stored,
  search_text text collate "C" generated always as
    (regexp_replace(lower(normalize(name || ' ' || address || ' ' || neighborhood || ' ' || city, nfd) collate "C"),
      '[\u0300-\u036f]', '', 'g')) stored,
  check ((lat is null) = (lng is null))
);
create index pharmacies_by_position on pharmacies using gist (point(lng, lat)) where accredited and lat is not null;
create index pharmacies_by_city on pharmacies (city_key, state) where accredited;
create index pharmacies_by_postcode on pharmacies (postcode) where accredited and postcode <> '';
create index pharmacies_by_text on pharmacies (search_text);

create table counter_keys (
  id uuid primary key default gen_random_uuid(),
  pharmacy_id uuid not null references pharmacies,
  hash text not null unique,
  label text not null,
  created_at timestamptz not null,
  revoked_at timestamptz
);
create index counter_keys_by_pharmacy on counter_keys (pharmacy_id);

create table purchases (
  id uuid primary key,
  member_id uuid not null references members,
  pharmacy_id uuid not null references pharmacies,
  counter_key_id uuid not null references counter_keys,
  sold_at timestamptz not null,
  reversed_at timestamptz
);
create index purchases_by_member on purchases (member_id, sold_at);
create index purchases_by_pharmacy on purchases (pharmacy_id, sold_at);

create table purchase_items (
  purchase_id uuid not null references purchases on delete cascade,
  line integer not null,
  medicine_id uuid not null references medicines,
  name text not null,
  presentation text not null,
  quantity integer not null check (quantity > 0),
  max_price_cents integer not null,
  discount_pct integer not null,
  discounted_price_cents integer not null,
  primary key (purchase_id, line)
);
`;
