import {ENTRY_KINDS} from '@telehealth/rules/schemas/record';
import {useTranslation} from 'react-i18next';
import {Empty} from '../../components/Empty.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {TabSet} from '../../components/TabSet.jsx';
import {ContactCard} from '../../desk/member/ContactCard.jsx';
import {useRecord} from '../../desk/member/queries.js';
import {Documents} from './Documents.jsx';
import {Entries} from './Entries.jsx';

const Contacts = ({contacts}) => {
  const {t} = useTranslation();
  return contacts.length === 0 ? (
    <Empty>{t('record.empty.contacts')}</Empty>
  ) : (
    contacts.map((contact) => (
      <ContactCard key={contact.id} contact={contact} amendable />
    ))
  );
};

const sectionsOf = (memberId, {contacts, entries}) => [
  {
    name: 'contacts',
    count: contacts.length,
    content: <Contacts contacts={contacts} />,
  },
  ...ENTRY_KINDS.map((kind) => {
    const ofKind = entries.filter((entry) => entry.kind === kind);
    return {
      name: kind,
      count: ofKind.length,
      content: <Entries memberId={memberId} kind={kind} entries={ofKind} />,
    };
  }),
  // Not counted: listing them is a logged read of its own.
  {name: 'documents', content: <Documents memberId={memberId} />},
];

export const RecordTabs = ({memberId}) => {
  const {t} = useTranslation();
  return (
    <QueryState query={useRecord(memberId, {staleTime: 0})}>
      {(record) => (
        <TabSet
          tabs={sectionsOf(memberId, record).map(({name, count, content}) => ({
            name,
            content,
            label: t(`record.tabs.${name}`) + (count ? ` (${count})` : ''),
          }))}
        />
      )}
    </QueryState>
  );
};
