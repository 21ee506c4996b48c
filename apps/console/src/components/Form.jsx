import {Button, Group, Stack} from '@mantine/core';
import {FormProvider, useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BusyButton} from './BusyButton.jsx';
import {FormProblem} from './ProblemAlert.jsx';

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
        <FormProblem problem={form.problem} />
        {submitLabel && (
          <Group justify="flex-end" gap="sm" className="form-buttons">
            {onCancel && (
              <Button variant="default" onClick={onCancel}>
                {cancelLabel ?? t('common.cancel')}
              </Button>
            )}
            <BusyButton type="submit" loading={isSubmitting}>
              {submitLabel}
            </BusyButton>
          </Group>
        )}
      </Stack>
    </FormProvider>
  );
};
