import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {get, useForm} from 'react-hook-form';

// A form for <Form>. `submit(parsed, typed)` may reject with a Problem, which
// is shown beside its field (`problem.fields`, or `fieldFor[problem.code]`) or
// else above the buttons. What was typed always stays.
export const useApiForm = ({
  schema,
  submit,
  onSuccess,
  fieldFor = {},
  ...options
}) => {
  const form = useForm({resolver: zodResolver(schema), ...options});
  const [problem, setProblem] = useState(null);

  const show = (error) => {
    const fields = fieldFor[error.code]
      ? {[fieldFor[error.code]]: error.code}
      : error.fields;
    const placed = Object.entries(fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    placed.forEach(([name, message], index) =>
      form.setError(name, {message}, {shouldFocus: index === 0}),
    );
    setProblem(placed.length ? null : error);
  };

  const onSubmit = form.handleSubmit(async (values) => {
    setProblem(null);
    try {
      const result = await submit(values, form.getValues());
      await onSuccess?.(result, values);
    } catch (error) {
      show(error);
    }
  });

  return {...form, onSubmit, problem};
};
