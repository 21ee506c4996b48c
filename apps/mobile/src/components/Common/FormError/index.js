import {useFormState} from 'react-hook-form';
import {fieldMessage} from '../../../utils/problems';
import Notice from '../Notice';

// Why the form was not saved, when no one field is to blame.
const FormError = ({form}) => {
  const problem = useFormState({control: form.control}).errors.root?.problem;
  return problem ? (
    <Notice tone="danger">{fieldMessage(problem)}</Notice>
  ) : null;
};

export default FormError;
