import {Checkbox, Grid, NativeSelect, Text} from '@mantine/core';
import {
  formatCnpj,
  formatPostcode,
  STATES,
  timeZoneOf,
} from '@telehealth/rules/places';
import {
  pharmacyFields,
  pharmacyInput,
} from '@telehealth/rules/schemas/pharmacies';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {notifyDone} from '../../utils/notify.js';
import {TIME_ZONE_CHOICES} from '../../utils/timeZones.js';
import {HoursField} from './HoursField.jsx';

// A zone that merely follows from the state is left blank, to go on following it.
const typedFrom = (pharmacy) => ({
  ...Object.fromEntries(
    Object.keys(pharmacyFields).map((name) => [
      name,
      String(pharmacy[name] ?? ''),
    ]),
  ),
  cnpj: formatCnpj(pharmacy.cnpj ?? ''),
  postcode: formatPostcode(pharmacy.postcode ?? ''),
  timeZone:
    !pharmacy.id || pharmacy.timeZone === timeZoneOf(pharmacy)
      ? ''
      : pharmacy.timeZone,
  accredited: pharmacy.accredited ?? true,
});

export const PharmacyDialog = ({pharmacy = {}, onClose}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: pharmacyInput,
    defaultValues: typedFrom(pharmacy),
    fieldFor: {pharmacy_exists: 'cnpj'},
    submit: (values) =>
      pharmacy.id
        ? api.put(`/api/admin/pharmacies/${pharmacy.id}`, values)
        : api.post('/api/admin/pharmacies', values),
    onSuccess: async () => {
      await refetch('pharmacies');
      notifyDone(t('common.saved'));
      onClose();
    },
  });
  const field = (name, span, props) => (
    <Grid.Col span={{base: 12, sm: span}}>
      <Field name={name} label={t(`fields.${name}`)} {...props} />
    </Grid.Col>
  );
  const choice = (blank, values) => ({
    as: NativeSelect,
    data: [{value: '', label: t(blank)}, ...values],
  });
  return (
    <FormDialog
      size="xl"
      form={form}
      title={
        pharmacy.id
          ? t('pharmacies.edit', {name: pharmacy.name})
          : t('pharmacies.add')
      }
      onClose={onClose}>
      <Grid>
        {field('name', 8, {required: true, 'data-autofocus': true})}
        {field('cnpj', 4, {mask: formatCnpj})}
        {field('address', 8, {required: true})}
        {field('neighborhood', 4)}
        {field('city', 4, {required: true})}
        {field('postcode', 4, {inputMode: 'numeric'})}
        {field(
          'state',
          4,
          choice(
            'pharmacies.fromPostcode',
            STATES.map(({code}) => code).sort(),
          ),
        )}
        {field('phone', 3, {type: 'tel'})}
        {field(
          'timeZone',
          4,
          choice('pharmacies.fromState', TIME_ZONE_CHOICES),
        )}
        {field('lat', 2.5)}
        {field('lng', 2.5)}
      </Grid>
      <Text size="xs" c="dimmed" ta="right">
        {t('pharmacies.coordinatesHint')}
      </Text>
      <HoursField />
      <Field name="accredited" as={Checkbox} label={t('fields.accredited')} />
    </FormDialog>
  );
};
