import {Button, Group, Stack, Text, Textarea} from '@mantine/core';
import {useQuery} from '@tanstack/react-query';
import {notesInput} from '@telehealth/rules/schemas/psychology';
import {useTranslation} from 'react-i18next';
import {ProblemAlert} from '../../components/ProblemAlert.jsx';
import {QueryState} from '../../components/QueryState.jsx';
import {useAction} from '../../hooks/useAction.js';
import {useStore} from '../../hooks/useStore.js';
import {api} from '../../services/api.js';
import {readDraft, saveDraft} from '../../services/tabStorage.js';
import {createNotesSaver} from './notesSaver.js';

const openNotes = async (sessionId) => {
  const path = `/api/sessions/${sessionId}/notes`;
  const draftKey = `notes:${sessionId}`;
  const load = () => api.get(path);
  return createNotesSaver({
    load,
    stored: await load(),
    draft: readDraft(draftKey),
    save: (notes) => api.put(path, notes),
    keepDraft: (draft) => saveDraft(draftKey, draft),
  });
};

const Editor = ({saver, ...props}) => {
  const {t} = useTranslation();
  const {text, unsaved, problem} = useStore(saver);
  const keepBoth = useAction(saver.keepBoth);
  return (
    <Stack gap="xs">
      <Textarea
        label={t('session.notes')}
        autosize
        minRows={8}
        maxLength={notesInput.shape.text.maxLength}
        value={text}
        onChange={(event) => saver.type(event.target.value)}
        {...props}
      />
      <Group justify="space-between" gap="xs">
        <Text size="xs" c="dimmed">
          {t('session.notesHelp')}
        </Text>
        <Text size="xs" fw={700} c={unsaved ? 'dimmed' : 'var(--success)'}>
          {unsaved
            ? t(problem ? 'session.notSaved' : 'session.saving')
            : text && t('common.saved')}
        </Text>
      </Group>
      <ProblemAlert problem={problem}>
        {problem?.code === 'notes_changed' && (
          <Button
            display="block"
            mt="xs"
            size="xs"
            onClick={() => keepBoth.mutate()}>
            {t('session.keepBoth')}
          </Button>
        )}
      </ProblemAlert>
    </Stack>
  );
};

// The saver is cached, so it goes on saving after its editor has closed.
export const PrivateNotes = ({sessionId, ...props}) => (
  <QueryState
    query={useQuery({
      queryKey: ['notes', sessionId],
      queryFn: () => openNotes(sessionId),
      staleTime: Infinity,
    })}>
    {(saver) => <Editor saver={saver} {...props} />}
  </QueryState>
);
