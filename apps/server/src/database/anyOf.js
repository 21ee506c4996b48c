import {sql} from 'kysely';

// For `where(column, '=', anyOf(values))`: one parameter however many values
// there are, and none is allowed.
export const anyOf = (values) => sql`any(${values})`;
