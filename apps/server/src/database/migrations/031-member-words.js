import {script} from '../script.js';

// A text-search index gathers every "Silva" before it gives the first. This one
// is read in order and left after a page, however many members there are. Within
// a word it follows the random id: in name order, the Marias would lie far along.
export const up = script`
create table member_words (
  word text collate "C" not null,
  search_name text collate "C" not null,
  member_id uuid not null,
  primary key (word, member_id) include (search_name)
);

create function words_of(name text) returns setof text language sql immutable as
  $$ select distinct (regexp_matches(name, '[a-z0-9]+', 'g'))[1] $$;

create function add_member_words() returns trigger language plpgsql as $$ begin
  insert into member_words
    select words_of(search_name), search_name, id from added; return null; end $$;
create trigger member_words_added after insert on members
  referencing new table as added execute function add_member_words();

create function rename_member_words() returns trigger language plpgsql as $$ begin
  delete from member_words where word = any(array(select words_of(old.search_name)))
    and member_id = old.id; insert into member_words
    select words_of(new.search_name), new.search_name, new.id; return null; end $$;
create trigger member_words_renamed after update on members
  for each row when (old.search_name <> new.search_name) execute function rename_member_words();

create index members_by_status on members (status, search_name);
`;
