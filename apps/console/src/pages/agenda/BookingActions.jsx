import {Button, NativeSelect, Text, Textarea} from '@mantine/core';
import {cancelInput} from '@telehealth/rules/schemas/psychology';
import {isLiveSession} from '@telehealth/rules/sessions';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {Field} from '../../components/Field.jsx';
import {FormDialog} from '../../components/FormDialog.jsx';
import {describeWhen} from '../../desk/session/sessions.js';
import {useAction} from '../../hooks/useAction.js';
import {useApiForm} from '../../hooks/useApiForm.js';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';
import {choicesOf} from '../../utils/fields.js';

const CancelDialog = ({session, title, onClose}) => {
  const {t} = useTranslation();
  const {id, seriesId, state, member} = session;
  const form = useApiForm({
    schema: cancelInput,
    defaultValues: {
      note: '',
      scope: seriesId && state === 'requested' ? 'series' : 'one',
    },
    submit: (values) => api.post(`/api/sessions/${id}/cancel`, values),
    onSuccess: () => refetch('sessions').then(onClose),
  });
  return (
    <FormDialog
      form={form}
      size="md"
      title={title}
      submitLabel={title}
      cancelLabel={t('common.back')}
      onClose={onClose}>
      <Text>
        <b>{member.name}</b>
        <br />
        {describeWhen(session)}
      </Text>
      {seriesId && (
        <Field
          name="scope"
          as={NativeSelect}
          label={t('agenda.scope')}
          data={choicesOf('agenda.scopes', ['one', 'series'])}
        />
      )}
      <Field
        name="note"
        as={Textarea}
        label={t('agenda.reason')}
        description={t('agenda.reasonHelp')}
        autosize
        minRows={2}
        required
        data-autofocus
      />
    </FormDialog>
  );
};

// Confirm, decline or cancel, as the session allows.
export const BookingActions = ({session}) => {
  const {t} = useTranslation();
  const [cancelling, setCancelling] = useState(false);
  const confirm = useAction(
    () => api.post(`/api/sessions/${session.id}/confirm`),
    {refresh: 'sessions', done: t('agenda.confirmed')},
  );
  const isRequest = session.state === 'requested';
  const cancelLabel = t(isRequest ? 'agenda.decline' : 'agenda.cancel');
  return (
    isLiveSession(session) &&
    !session.connectedAt && (
      <>
        {isRequest && (
          <BusyButton
            loading={confirm.isPending}
            onClick={() => confirm.mutate()}>
            {t('agenda.confirm')}
          </BusyButton>
        )}
        <Button variant="default" onClick={() => setCancelling(true)}>
          {cancelLabel}
        </Button>
        {cancelling && (
          <CancelDialog
            session={session}
            title={cancelLabel}
            onClose={() => setCancelling(false)}
          />
        )}
      </>
    )
  );
};
