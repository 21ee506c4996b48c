import {script} from '../script.js';

export const up = script`
alter table logins add column revoked_by uuid references staff;
`;
