import {useWindowEvent} from '@mantine/hooks';
import {useTranslation} from 'react-i18next';
import {useBlocker} from 'react-router';
import {useLeaving} from '../hooks/useLeaving.js';
import {DiscardDialog} from './ConfirmDialog.jsx';
import {Dialog} from './Dialog.jsx';
import {Form} from './Form.jsx';

// A <Form> in a dialog that asks before dropping what was typed, also on a
// reload or the browser's Back.
export const FormDialog = ({
  form,
  submitLabel,
  cancelLabel,
  onClose,
  children,
  ...props
}) => {
  const {t} = useTranslation();
  const {leave, question, isAtRisk} = useLeaving(form, onClose);

  useWindowEvent('beforeunload', (event) => isAtRisk && event.preventDefault());
  useBlocker(() => {
    if (isAtRisk) {
      leave();
    }
    return isAtRisk;
  });

  return (
    <>
      <Dialog size="lg" onClose={leave} closeOnEscape={!question} {...props}>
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
