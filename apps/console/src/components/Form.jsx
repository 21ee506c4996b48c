import {Button, Group, Stack, TextInput} from '@mantine/core';
import {fieldProblemCode, problemText} from '@telehealth/rules/problems';
import {FormProvider, useController, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ProblemAlert} from './ProblemAlert.jsx';

// `form` comes from useApiForm. With `submitLabel`, the buttons are added.
export const Form = ({
  form,
  submitLabel,
  cancelLabel,
  onCancel,
  children,
  ...props
}) => {
  const {t} = useTranslation();
  const {isSubmitting} = useFormState({control: form.control});
  const submit = (event) => {
    // React bubbles a dialog's submit to a form that opened the dialog.
    event.stopPropagation();
    event.preventDefault();
    if (!isSubmitting) {
      form.onSubmit(event);
    }
  };
  return (
    <FormProvider {...form}>
      <Stack component="form" noValidate onSubmit={submit} {...props}>
        {children}
        <ProblemAlert problem={form.problem} />
        {submitLabel && (
          <Group justify="flex-end" gap="sm" className="form-buttons">
            {onCancel && (
              <Button variant="default" onClick={onCancel}>
                {cancelLabel ?? t('common.cancel')}
              </Button>
            )}
            <Button type="submit" loading={isSubmitting}>
              {submitLabel}
            </Button>
          </Group>
        )}
      </Stack>
    </FormProvider>
  );
};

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
