import {Group} from '@mantine/core';
import {IconWifiOff} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {NavLink, useLocation} from 'react-router';
import {CountBadge} from '../components/CountBadge.jsx';
import {Strip} from '../components/Strip.jsx';
import {TopBar} from '../components/TopBar.jsx';
import {useMe} from '../hooks/useMe.js';
import {useStore} from '../hooks/useStore.js';
import {useTitle} from '../hooks/useTitle.js';
import {socket} from '../services/socket.js';
import {AccountMenu} from './AccountMenu.jsx';
import {pagesFor} from './pages.js';

// `isBehind` says that the page could not be refreshed, though the socket may be open.
export const Header = ({counts = {}, tools, isBehind, onLock}) => {
  const {t} = useTranslation();
  const pages = pagesFor(useMe().role);
  const {status} = useStore(socket);
  const {pathname} = useLocation();
  const page =
    pages.find(({name}) => pathname.startsWith(`/${name}`)) ?? pages[0];
  const title = t(`shell.pages.${page.name}`);
  useTitle(counts.queue ? `(${counts.queue}) ${title}` : title);
  return (
    <>
      <TopBar
        end={
          <>
            {tools}
            <AccountMenu onLock={onLock} />
          </>
        }>
        <Group component="nav" gap={0} aria-label={t('shell.navigation')}>
          {pages.map(({name}) => (
            <NavLink key={name} to={`/${name}`} className="top-bar-item">
              {t(`shell.pages.${name}`)}
              <CountBadge
                count={counts[name]}
                bg="var(--warning-wash)"
                c="var(--warning)"
              />
            </NavLink>
          ))}
        </Group>
      </TopBar>
      {(status === 'offline' || isBehind) && (
        <Strip role="alert">
          <IconWifiOff size={18} aria-hidden />
          {t('shell.offline')}
        </Strip>
      )}
    </>
  );
};
