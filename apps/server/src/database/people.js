import {sql} from 'kysely';

// The staff member whose id is in `column`, as the API shows one.
export const personIn = (column) => sql`(
  select json_build_object('id', id, 'name', name, 'role', role, 'registryNumber', registry_number)
  from staff as person where person.id = ${sql.ref(column)})`;

// Enough of the member in `column` to list them at the console.
export const memberIn = (column) => sql`(
  select json_build_object('id', id, 'name', name, 'birthDate', birth_date, 'phone', phone, 'status', status)
  from members as listed where listed.id = ${sql.ref(column)})`;
