import {Stack} from '@mantine/core';
import {NavLink} from 'react-router';
import {TwoLines} from '../../components/TwoLines.jsx';
import {sessionPath} from './sessions.js';
import {SessionState} from './SessionState.jsx';

export const SessionRow = ({session, title, detail}) => (
  <NavLink to={sessionPath(session)} className="list-row">
    <Stack gap={0} flex={1} miw={0}>
      <TwoLines fw={700} first={title} second={detail} />
    </Stack>
    <SessionState session={session} />
  </NavLink>
);
