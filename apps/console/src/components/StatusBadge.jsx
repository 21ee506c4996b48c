import {Badge} from '@mantine/core';
import {useTranslation} from 'react-i18next';

// A member's status.
export const StatusBadge = ({status}) => {
  const {t} = useTranslation();
  return (
    <Badge color={status === 'active' ? 'green' : 'red'}>
      {t(`common.statuses.${status}`)}
    </Badge>
  );
};
