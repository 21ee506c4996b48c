import {useLeaving} from '../hooks/useLeaving.js';
import {DiscardDialog} from './ConfirmDialog.jsx';
import {Form} from './Form.jsx';

// A <Form> within a page, whose Cancel asks before dropping what was typed.
export const InlineForm = ({form, onCancel, ...props}) => {
  const {leave, question} = useLeaving(form, onCancel);
  return (
    <>
      <Form form={form} gap="sm" onCancel={onCancel && leave} {...props} />
      {question && <DiscardDialog {...question} />}
    </>
  );
};
