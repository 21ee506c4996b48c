import {TextInput} from '@mantine/core';
import {fieldProblemCode, problemText} from '@telehealth/rules/problems';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

// Binds a Mantine input (`as`) to the form. `mask` rewrites text as it is typed.
// A boolean value makes it a Checkbox's or Switch's `checked`.
export const Field = ({name, as: Input = TextInput, mask, ...props}) => {
  const {i18n} = useTranslation();
  const {
    field: {value, onChange, ...field},
    fieldState: {error},
  } = useController({name});
  return (
    <Input
      {...field}
      {...(typeof value === 'boolean'
        ? {checked: value}
        : {value: value ?? ''})}
      onChange={mask ? (event) => onChange(mask(event.target.value)) : onChange}
      error={
        error && problemText(fieldProblemCode(error.message), i18n.language)
      }
      {...props}
    />
  );
};
