import {Button, Group, Stack, Text} from '@mantine/core';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {BusyButton} from './BusyButton.jsx';
import {Dialog} from './Dialog.jsx';
import {ProblemAlert} from './ProblemAlert.jsx';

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
  // Closing could not call the request back, and would hide its failure.
  const close = () => !action.isPending && onClose();
  return (
    <Dialog title={title} onClose={close}>
      <Stack>
        <Text component="div">{children}</Text>
        <ProblemAlert problem={action.error} />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" data-autofocus onClick={close}>
            {t('common.back')}
          </Button>
          <BusyButton
            color={danger ? 'red' : undefined}
            loading={action.isPending}
            onClick={() => action.mutate()}>
            {confirmLabel}
          </BusyButton>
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
