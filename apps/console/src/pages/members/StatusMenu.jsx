import {Menu} from '@mantine/core';
import {IconUserCog} from '@tabler/icons-react';
import {MEMBER_STATUSES} from '@telehealth/rules/schemas/members';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog} from '../../components/ConfirmDialog.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {api} from '../../services/api.js';
import {notifyDone} from '../../utils/notify.js';
import {MEMBERS, refreshMembers} from './queries.js';

export const StatusMenu = ({member}) => {
  const {t} = useTranslation();
  const [status, setStatus] = useState(null);
  const {id, name} = member;
  const change = async () => {
    await api.patch(`${MEMBERS}/${id}`, {status});
    notifyDone(t('members.statusChanged'));
    await refreshMembers();
  };
  return (
    <>
      <Menu>
        <Menu.Target>
          <IconButton
            icon={IconUserCog}
            label={t('members.changeStatusOf', {name})}
          />
        </Menu.Target>
        <Menu.Dropdown>
          {MEMBER_STATUSES.filter((other) => other !== member.status).map(
            (other) => (
              <Menu.Item key={other} onClick={() => setStatus(other)}>
                {t(`members.moves.${other}`)}
              </Menu.Item>
            ),
          )}
        </Menu.Dropdown>
      </Menu>
      {status && (
        <ConfirmDialog
          title={name}
          danger={status !== 'active'}
          confirmLabel={t(`members.moves.${status}`)}
          onConfirm={change}
          onClose={() => setStatus(null)}>
          {t(status === 'active' ? 'members.activating' : 'members.blocking')}
        </ConfirmDialog>
      )}
    </>
  );
};
