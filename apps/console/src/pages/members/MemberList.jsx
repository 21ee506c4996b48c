import {Badge, Group, NativeSelect, Stack, Text} from '@mantine/core';
import {IconPencil} from '@tabler/icons-react';
import {cardStanding, formatCardNumber} from '@telehealth/rules/card';
import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {MEMBERS_PER_PAGE} from '@telehealth/rules/schemas/members';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {PagedTable} from '../../components/PagedTable.jsx';
import {SearchInput} from '../../components/SearchInput.jsx';
import {StatusBadge} from '../../components/StatusBadge.jsx';
import {useAction} from '../../hooks/useAction.js';
import {api, serverNow} from '../../services/api.js';
import {MemberDialog, statusChoices} from './MemberDialog.jsx';
import {StatusMenu} from './StatusMenu.jsx';
import {MEMBERS, useMembers} from './queries.js';

const Lines = ({first, second, ...props}) => (
  <>
    <Text {...props}>{first}</Text>
    <Text size="xs" c="dimmed">
      {second}
    </Text>
  </>
);

const columnsFor = (t, onEdit) => [
  {
    title: t('members.fields.name'),
    cell: ({name, email, phone}) => (
      <Lines
        fw={700}
        first={name}
        second={[phone, email].filter(Boolean).join(' · ')}
      />
    ),
  },
  {
    title: t('members.fields.cpf'),
    miw: 160,
    cell: ({cpf, birthDate}) => (
      <Lines
        first={formatCpf(cpf)}
        second={t('members.born', {date: formatCalendarDate(birthDate)})}
      />
    ),
  },
  {
    title: t('members.card'),
    miw: 200,
    cell: ({cardNumber, planName}) => (
      <Lines first={formatCardNumber(cardNumber)} second={planName} />
    ),
  },
  {
    title: t('members.fields.cardValidUntil'),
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
    title: t('members.fields.status'),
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
    w: 112,
    cell: (member) =>
      !member.erasedAt && (
        <Group gap={0} wrap="nowrap">
          <IconButton
            icon={IconPencil}
            label={t('members.editName', {name: member.name})}
            onClick={() => onEdit(member)}
          />
          <StatusMenu member={member} />
        </Group>
      ),
  },
];

export const MemberList = () => {
  const {t} = useTranslation();
  const [filter, setFilter] = useState({q: '', status: '', page: 1});
  const [editing, setEditing] = useState(null);
  const query = useMembers(filter);
  const open = useAction(({id}) => api.get(`${MEMBERS}/${id}`), {
    onSuccess: setEditing,
  });
  const narrow = (changes) =>
    setFilter((current) => ({...current, page: 1, ...changes}));

  return (
    <Stack>
      <Group gap="sm">
        <SearchInput
          flex="1 1 280px"
          label={t('members.search')}
          onSearch={(q) => narrow({q})}
        />
        <NativeSelect
          aria-label={t('members.filter')}
          data={[
            {value: '', label: t('members.anyStatus')},
            ...statusChoices(t),
          ]}
          value={filter.status}
          onChange={(event) => narrow({status: event.target.value})}
        />
      </Group>
      <PagedTable
        query={query}
        label={t('shell.pages.members')}
        columns={columnsFor(t, open.mutate)}
        empty={t(
          filter.q || filter.status ? 'members.noMatch' : 'members.none',
        )}
        page={filter.page}
        pageSize={MEMBERS_PER_PAGE}
        onPage={(page) => narrow({page})}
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
