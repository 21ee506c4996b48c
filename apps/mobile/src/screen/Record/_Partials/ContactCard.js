import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DatedCard, Text} from '../../../components/Common';
import {formatDateTime, formatTime} from '../../../utils/format';
import {credentialsOf} from '../../../utils/people';

const Note = ({label, text}) =>
  text ? (
    <View>
      <Text variant="label">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  ) : null;

const ContactCard = ({item: contact}) => {
  const {t} = useTranslation();
  const {channel, startedAt, staff, pending} = contact;
  return (
    <DatedCard
      date={startedAt}
      showYear
      title={`${t(`record.channels.${channel}`)} · ${formatTime(startedAt)}`}
      subtitle={`${staff.name}\n${credentialsOf(staff)}`}
      pill={pending && {label: t('record.pending'), tone: 'warning'}}>
      <Note label={t('record.summary')} text={contact.summary} />
      <Note label={t('record.guidance')} text={contact.guidance} />
      <Note label={t('record.safetyNote')} text={contact.safetyNote} />
      {contact.addenda.map(({id, text, author, createdAt}) => (
        <Note
          key={id}
          label={t('record.addendum', {
            name: author.name,
            when: formatDateTime(createdAt),
          })}
          text={text}
        />
      ))}
    </DatedCard>
  );
};

export default ContactCard;
