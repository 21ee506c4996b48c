import {useTranslation} from 'react-i18next';
import {useLeaving} from '../hooks/useLeaving.js';
import {DiscardDialog} from './ConfirmDialog.jsx';
import {Dialog} from './Dialog.jsx';
import {Form} from './Form.jsx';

// A <Form> in a dialog that asks before dropping what was typed.
export const FormDialog = ({
  form,
  submitLabel,
  cancelLabel,
  onClose,
  children,
  ...props
}) => {
  const {t} = useTranslation();
  const {leave, question} = useLeaving(form, onClose);
  return (
    <>
      <Dialog
        size="lg"
        onClose={leave}
        closeOnEscape={!question}
        trapFocus={!question}
        {...props}>
        <Form
          form={form}
          submitLabel={submitLabel ?? t('common.save')}
          cancelLabel={cancelLabel}
          onCancel={leave}>
          {children}
        </Form>
      </Dialog>
      {question && <DiscardDialog {...question} />}
    </>
  );
};
