import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

// react-hook-form over a shared schema. `submit` hands `onSubmit` the parsed
// values. A Problem that it throws lands beside its field, as the server or
// `fieldOf` ({problemCode: fieldName}) places it, or else in <FormError>.
export const useSchemaForm = ({schema, defaultValues, onSubmit, fieldOf}) => {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const submitting = useRef(false);

  const showProblem = ({code = 'unexpected', details, fields}) => {
    const placed = Object.entries(
      fieldOf?.[code] ? {[fieldOf[code]]: code} : (fields ?? {}),
    ).filter(([name]) => form.getValues(name) !== undefined);
    placed.forEach(([name, message], index) =>
      form.setError(name, {message, details}, {shouldFocus: index === 0}),
    );
    if (placed.length === 0) {
      form.setError('root.problem', {message: code, details});
    }
  };

  const validateAndSend = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showProblem(error);
    }
  });

  const submit = async () => {
    if (!submitting.current) {
      submitting.current = true;
      await validateAndSend().finally(() => {
        submitting.current = false;
      });
    }
  };

  return {...form, submit, saving: form.formState.isSubmitting};
};
