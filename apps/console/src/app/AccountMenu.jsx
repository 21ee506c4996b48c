import {Menu, Text, UnstyledButton} from '@mantine/core';
import {IconChevronDown, IconLock, IconLogout} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../components/ConfirmDialog.jsx';
import {useDesk} from '../desk/context.js';
import {useMe} from '../hooks/useMe.js';
import {signOut} from '../services/api.js';
import {hasDrafts} from '../services/tabStorage.js';

export const AccountMenu = ({onLock}) => {
  const {t} = useTranslation();
  const me = useMe();
  const desk = useDesk();
  const inCall = Boolean(desk?.line.call);
  const hasUnsent = () => hasDrafts() || desk?.hasUnsentPhoto();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {/* Made anew on locking, or closing would take the focus from the password. */}
      <Menu key={Boolean(onLock)}>
        <Menu.Target>
          <UnstyledButton className="top-bar-item" miw={0}>
            <Text span inherit truncate>
              {me.name}
            </Text>
            <IconChevronDown size={16} aria-hidden />
          </UnstyledButton>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Label>{t(`common.roles.${me.role}`)}</Menu.Label>
          {onLock && (
            <Menu.Item leftSection={<IconLock size={18} />} onClick={onLock}>
              {t('shell.lock')}
            </Menu.Item>
          )}
          <Menu.Item
            leftSection={<IconLogout size={18} />}
            disabled={inCall}
            onClick={() =>
              me.onDuty || hasUnsent() ? setAsking(true) : signOut()
            }>
            {t(inCall ? 'shell.signOutAfterCall' : 'shell.signOut')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {asking && (
        <ConfirmDialog
          danger
          title={t('shell.signOutTitle')}
          confirmLabel={t('shell.signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}>
          {me.onDuty && t('shell.signOutOnDuty')}{' '}
          {hasUnsent() && t('shell.signOutUnsent')}
        </ConfirmDialog>
      )}
    </>
  );
};
