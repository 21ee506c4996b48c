import {Badge, Group, Stack, Text} from '@mantine/core';
import {IconPencil} from '@tabler/icons-react';
import {cardStanding, formatCardNumber} from '@telehealth/rules/card';
import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {
  MEMBER_STATUSES,
  MEMBERS_PER_PAGE,
} from '@telehealth/rules/schemas/members';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {ListFilter} from '../../components/ListFilter.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {StatusBadge} from '../../components/StatusBadge.jsx';
import {TwoLines} from '../../components/TwoLines.jsx';
import {useAction} from '../../hooks/useAction.js';
import {useListFilter} from '../../hooks/useListFilter.js';
import {api, serverNow} from '../../services/api.js';
import {choicesOf} from '../../utils/fields.js';
import {MemberDialog} from './MemberDialog.jsx';
import {MEMBERS, useMembers} from './queries.js';
import {StatusMenu} from './StatusMenu.jsx';

const columnsFor = (t, open) => [
  {
    title: t('fields.name'),
    cell: ({name, email, phone}) => (
      <TwoLines
        fw={700}
        first={name}
        second={[phone, email].filter(Boolean).join(' · ')}
      />
    ),
  },
  {
    title: t('fields.cpf'),
    miw: 160,
    cell: ({cpf, birthDate}) => (
      <TwoLines
        first={formatCpf(cpf)}
        second={t('members.born', {date: formatCalendarDate(birthDate)})}
      />
    ),
  },
  {
    title: t('members.card'),
    miw: 200,
    cell: ({cardNumber, planName}) => (
      <TwoLines first={formatCardNumber(cardNumber)} second={planName} />
    ),
  },
  {
    title: t('fields.cardValidUntil'),
    cell: (member) => (
      <>
        <Text>{formatCalendarDate(member.cardValidUntil)}</Text>
        {cardStanding(member, serverNow()) === 'expired' && (
          <Text size="xs" fw={700} c="var(--danger)">
            {t('members.expired')}
          </Text>
        )}
      </>
    ),
  },
  {
    title: t('fields.status'),
    miw: 130,
    cell: ({status, erasedAt}) =>
      erasedAt ? (
        <Badge color="gray">{t('members.erased')}</Badge>
      ) : (
        <StatusBadge status={status} />
      ),
  },
  {
    title: t('common.actions'),
    ta: 'right',
    w: 112,
    cell: (member) =>
      !member.erasedAt && (
        <Group gap={0} justify="flex-end" wrap="nowrap">
          <IconButton
            icon={IconPencil}
            loading={open.isPending && open.variables === member}
            label={t('members.editName', {name: member.name})}
            onClick={() => open.mutate(member)}
          />
          <StatusMenu member={member} />
        </Group>
      ),
  },
];

export const MemberList = () => {
  const {t} = useTranslation();
  const filter = useListFilter();
  const [editing, setEditing] = useState(null);
  const query = useMembers(filter);
  const open = useAction(({id}) => api.get(`${MEMBERS}/${id}`), {
    onSuccess: setEditing,
  });

  return (
    <Stack>
      <ListFilter
        filter={filter}
        searchLabel={t('members.search')}
        allLabel={t('members.anyStatus')}
        choices={choicesOf('common.statuses', MEMBER_STATUSES)}
      />
      <PagedTable
        query={query}
        label={t('shell.pages.members')}
        columns={columnsFor(t, open)}
        empty={t(filter.isSet ? 'members.noMatch' : 'members.none')}
        filter={filter}
        pageSize={MEMBERS_PER_PAGE}
      />
      {query.data?.more && (
        <Text size="xs" c="dimmed" role="status">
          {t('members.more', {shown: MEMBERS_PER_PAGE})}
        </Text>
      )}
      {editing && (
        <MemberDialog member={editing} onClose={() => setEditing(null)} />
      )}
    </Stack>
  );
};
