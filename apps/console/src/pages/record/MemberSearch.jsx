import {Stack, Title} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {formatCpf} from '@telehealth/rules/cpf';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {NavLink} from 'react-router';
import {QueryState} from '../../components/QueryState.jsx';
import {SearchInput} from '../../components/SearchInput.jsx';
import {StatusBadge} from '../../components/StatusBadge.jsx';
import {TwoLines} from '../../components/TwoLines.jsx';
import {describeAge} from '../../desk/member/describe.js';
import {api} from '../../services/api.js';

const MOST_SHOWN = 20;

const Results = ({q}) => {
  const {t} = useTranslation();
  const query = useQuery({
    queryKey: ['member', 'search', q],
    queryFn: ({signal}) => api.get('/api/members', {q}, {signal}),
  });
  return (
    <QueryState query={query}>
      {({items}) => (
        <>
          <p className="band" role="status">
            {items.length >= MOST_SHOWN
              ? t('record.tooMany')
              : t('record.found', {count: items.length})}
          </p>
          {items.map((member) => (
            <NavLink
              key={member.id}
              to={`/record/${member.id}`}
              className="list-row">
              <Stack gap={0} flex={1} miw={0}>
                <TwoLines
                  fw={700}
                  first={member.name}
                  second={`${formatCpf(member.cpf)} · ${describeAge(member)}`}
                />
              </Stack>
              {member.status !== 'active' && (
                <StatusBadge status={member.status} />
              )}
            </NavLink>
          ))}
        </>
      )}
    </QueryState>
  );
};

export const MemberSearch = ({autoFocus}) => {
  const {t} = useTranslation();
  const [q, setQ] = useState('');
  return (
    <div className="pane-list">
      <Stack p="md" gap="sm">
        <Title order={1}>{t('shell.pages.record')}</Title>
        <SearchInput
          label={t('record.search')}
          placeholder=""
          description={t('record.search')}
          onSearch={setQ}
          autoFocus={autoFocus}
        />
      </Stack>
      {q && <Results q={q} />}
    </div>
  );
};
