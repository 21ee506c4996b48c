import {NativeSelect, SimpleGrid, Text} from '@mantine/core';
import {formatCpf} from '@telehealth/rules/cpf';
import {formatCalendarDate} from '@telehealth/rules/dates';
import {MEMBER_STATUSES, memberInput} from '@telehealth/rules/schemas/members';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/DateField.jsx';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api} from '../../services/api.js';
import {choicesOf, editsTo} from '../../utils/fields.js';
import {describeProblem} from '../../utils/format.js';
import {notifyDone} from '../../utils/notify.js';
import {MEMBERS, refreshMembers} from './queries.js';

const BLANK = {
  ...Object.fromEntries(
    Object.keys(memberInput.shape).map((field) => [field, '']),
  ),
  status: 'active',
};

const asTyped = (member) => ({
  ...member,
  cpf: formatCpf(member.cpf),
  birthDate: formatCalendarDate(member.birthDate),
  cardValidUntil: formatCalendarDate(member.cardValidUntil),
});

const save = (member, values) =>
  member
    ? api.patch(`${MEMBERS}/${member.id}`, editsTo(member, values))
    : api.post(MEMBERS, values);

export const MemberDialog = ({member, onClose}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: memberInput,
    defaultValues: member ? asTyped(member) : BLANK,
    fieldFor: {cpf_taken: 'cpf', card_number_taken: 'cardNumber'},
    submit: (values) => save(member, values),
    onSuccess: async () => {
      notifyDone(t('common.saved'));
      onClose();
      await refreshMembers();
    },
  });
  const field = (name, withAsterisk = true) => ({
    name,
    withAsterisk,
    label: t(`fields.${name}`),
    autoComplete: 'off',
  });
  const locked = member?.identityLocked && {
    readOnly: true,
    variant: 'filled',
    withAsterisk: false,
  };

  return (
    <FormDialog
      form={form}
      title={t(member ? 'members.edit' : 'members.add')}
      onClose={onClose}>
      <Field {...field('name')} data-autofocus />
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Field
          {...field('cpf')}
          {...locked}
          mask={formatCpf}
          inputMode="numeric"
        />
        <DateField {...field('birthDate')} {...locked} />
      </SimpleGrid>
      {locked && (
        <Text size="xs" c="dimmed" mt={-10}>
          {describeProblem({code: 'identity_locked'})}.
        </Text>
      )}
      <SimpleGrid cols={{base: 1, xs: 2}}>
        <Field {...field('email', false)} type="email" />
        <Field {...field('phone', false)} type="tel" />
        <Field {...field('planName')} />
        <Field
          {...field('status', false)}
          as={NativeSelect}
          data={choicesOf('common.statuses', MEMBER_STATUSES)}
        />
        <Field {...field('cardNumber')} />
        <DateField {...field('cardValidUntil')} />
      </SimpleGrid>
    </FormDialog>
  );
};
