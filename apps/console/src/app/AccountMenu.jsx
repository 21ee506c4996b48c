import {Menu, UnstyledButton} from '@mantine/core';
import {IconChevronDown, IconLogout} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {useMe} from '../hooks/useMe.js';
import {signOut} from '../services/api.js';

export const AccountMenu = () => {
  const {t} = useTranslation();
  const me = useMe();
  return (
    <Menu position="bottom-end">
      <Menu.Target>
        <UnstyledButton className="top-bar-item">
          {me.name}
          <IconChevronDown size={16} aria-hidden />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t(`common.roles.${me.role}`)}</Menu.Label>
        <Menu.Item leftSection={<IconLogout size={18} />} onClick={signOut}>
          {t('shell.signOut')}
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
};
