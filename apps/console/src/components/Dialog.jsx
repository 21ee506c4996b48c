import {Button, Group, Modal, Stack, Text} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useFocusReturn} from '../hooks/useFocusReturn.js';
import {useLeaving} from '../hooks/useLeaving.js';
import {Form} from './Form.jsx';
import {ProblemAlert} from './ProblemAlert.jsx';

// Dialogs are open while mounted: {editing && <Dialog … />}.
export const Dialog = (props) => {
  const {t} = useTranslation();
  useFocusReturn();
  return (
    <Modal
      opened
      centered
      padding="lg"
      returnFocus={false}
      closeOnClickOutside={false}
      // Its <header> would be a second banner.
      attributes={{header: {role: 'none'}}}
      closeButtonProps={{'aria-label': t('common.close')}}
      {...props}
    />
  );
};

// Closes once `onConfirm` resolves, and shows its Problem if it rejects.
export const ConfirmDialog = ({
  title,
  confirmLabel,
  danger,
  onConfirm,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const action = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        <Text component="div">{children}</Text>
        <ProblemAlert problem={action.error} />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" data-autofocus onClick={onClose}>
            {t('common.back')}
          </Button>
          <Button
            color={danger ? 'red' : undefined}
            loading={action.isPending}
            onClick={() => action.mutate()}>
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
};

export const DiscardDialog = ({onDiscard, onClose}) => {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      danger
      title={t('common.discardTitle')}
      confirmLabel={t('common.discard')}
      onConfirm={onDiscard}
      onClose={onClose}>
      {t('common.discardText')}
    </ConfirmDialog>
  );
};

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
