import {Stack, Text} from '@mantine/core';
import {NavLink} from 'react-router';
import {sessionPath} from './sessions.js';
import {SessionState} from './SessionState.jsx';

export const SessionRow = ({session, title, detail}) => (
  <NavLink to={sessionPath(session)} className="list-row">
    <Stack gap={0} flex={1} miw={0}>
      <Text fw={700} truncate>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {detail}
      </Text>
    </Stack>
    <SessionState session={session} />
  </NavLink>
);
