import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {
  Button,
  Card,
  Icon,
  Pill,
  Sheet,
  Text,
} from '../../../components/Common';

const Profile = ({person, icon, brief, ...props}) => {
  const {t} = useTranslation();
  return (
    <Card style={layout.row} {...props}>
      <View style={[layout.fill, layout.tight]}>
        <View>
          <Text variant="heading">{person?.name ?? t('book.anyone')}</Text>
          <Text variant="caption">
            {person
              ? `${person.registryNumber} · ${t('book.minutes', {minutes: person.sessionMinutes})}`
              : t('book.anyoneHint')}
          </Text>
        </View>
        {person?.profile && !brief ? <Text>{person.profile}</Text> : null}
        {person?.lastSeen ? <Pill label={t('book.lastSeen')} /> : null}
      </View>
      <Icon name={icon} />
    </Card>
  );
};

// An undefined `value` is the first available.
const PsychologistPicker = ({psychologists, value, onChange}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const options = [
    ...psychologists.filter(({lastSeen}) => lastSeen),
    undefined,
    ...psychologists.filter(({lastSeen}) => !lastSeen),
  ];
  return (
    <View style={layout.tight}>
      <Text variant="strong">{t('book.withWhom')}</Text>
      <Profile
        brief
        person={psychologists.find(({id}) => id === value)}
        icon="chevron-down"
        accessibilityHint={t('book.choosePsychologist')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={open}
        title={t('book.choosePsychologist')}
        onClose={close}>
        <View role="radiogroup" style={layout.stack}>
          {options.map((person) => (
            <Profile
              key={person?.id ?? 'anyone'}
              person={person}
              role="radio"
              aria-checked={person?.id === value}
              icon={person?.id === value ? 'radiobox-marked' : 'radiobox-blank'}
              onPress={() => {
                onChange(person?.id);
                close();
              }}
            />
          ))}
        </View>
        <Button variant="text" title={t('common.close')} onPress={close} />
      </Sheet>
    </View>
  );
};

export default PsychologistPicker;
