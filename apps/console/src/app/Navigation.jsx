import {Group} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {NavLink} from 'react-router';
import {CountBadge} from '../components/CountBadge.jsx';

export const Navigation = ({pages, counts = {}}) => {
  const {t} = useTranslation();
  return (
    <Group component="nav" gap={0} aria-label={t('shell.navigation')}>
      {pages.map(({name}) => (
        <NavLink key={name} to={`/${name}`} className="top-bar-item">
          {t(`shell.pages.${name}`)}
          <CountBadge count={counts[name]} variant="white" c="#06038D" />
        </NavLink>
      ))}
    </Group>
  );
};
