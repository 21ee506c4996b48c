import {Badge} from '@mantine/core';
import {useTranslation} from 'react-i18next';

const COLORS = {
  requested: 'yellow',
  confirmed: 'blue',
  in_progress: 'green',
  done: 'gray',
  cancelled: 'gray',
  no_show: 'red',
};

export const SessionState = ({session: {state}}) => {
  const {t} = useTranslation();
  return (
    <Badge component="span" color={COLORS[state]} px={6}>
      {t(`session.states.${state}`)}
    </Badge>
  );
};
