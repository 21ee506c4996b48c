import {Alert, Button, Text} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useDesk} from '../../desk/context.js';
import {useStore} from '../../hooks/useStore.js';
import {describeProblem, formatTime} from '../../utils/format.js';

// Replies written offline whose chat has since passed to someone else.
export const Undelivered = () => {
  const {t} = useTranslation();
  const {outbox, items} = useDesk();
  return useStore(outbox)
    .items.filter(
      ({refusal, threadId}) =>
        refusal && !items.some(({work}) => work.id === threadId),
    )
    .map(({id, text, sentAt, refusal}) => (
      <Alert
        key={id}
        color="red"
        m="sm"
        p="sm"
        title={t('chat.undelivered', {time: formatTime(sentAt)})}>
        <Text className="typed">{text ?? t('chat.photo')}</Text>
        <Text size="xs" my="xs">
          {describeProblem(refusal)}
        </Text>
        <Button size="xs" variant="default" onClick={() => outbox.remove(id)}>
          {t('common.discard')}
        </Button>
      </Alert>
    ));
};
