import {FileButton, Group, Stack, Textarea} from '@mantine/core';
import {IconPaperclip, IconSend, IconX} from '@tabler/icons-react';
import {
  MESSAGE_MAX_LENGTH,
  PHOTO_MAX_BYTES,
} from '@telehealth/rules/schemas/care';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton.jsx';
import {readDraft, saveDraft} from '../../services/tabStorage.js';
import {describeProblem} from '../../utils/format.js';
import {offerFocus} from '../../utils/offerFocus.js';
import {sizeProblem} from '../../utils/sizeProblem.js';
import {useDesk} from '../context.js';
import {chatDraftKey} from '../draftKeys.js';
import {Photo} from './ChatPhoto.jsx';

const problemWith = (text, photo) => {
  if (text.trim().length > MESSAGE_MAX_LENGTH) {
    return {code: 'message_too_long'};
  }
  return photo && sizeProblem(photo, PHOTO_MAX_BYTES);
};

// The field names its member, against a reply typed into the wrong one of five chats.
export const Composer = ({chat, memberName}) => {
  const {t} = useTranslation();
  const draftKey = chatDraftKey(chat.threadId);
  const [text, setText] = useState(() => readDraft(draftKey) ?? '');
  const {attachments} = useDesk();
  const photo = attachments.photos[chat.threadId];
  const resetPicker = useRef(null);
  const field = useRef(null);
  const problem = problemWith(text, photo);
  const ready = Boolean(text.trim() || photo) && !problem;
  const label = t('chat.messageTo', {name: memberName});

  useEffect(() => offerFocus(field.current), []);

  const write = (typed) => {
    setText(typed);
    saveDraft(draftKey, typed);
  };
  const attach = (file) => {
    attachments.attach(chat.threadId, file);
    resetPicker.current();
    field.current.focus();
  };
  const send = () => {
    if (ready) {
      chat.send({text: text.trim() || undefined, photo});
      write('');
      attach(null);
    }
  };
  const sendOnEnter = (event) => {
    if (
      event.key === 'Enter' &&
      !event.shiftKey &&
      !event.altKey &&
      !event.nativeEvent.isComposing
    ) {
      event.preventDefault();
      send();
    }
  };

  return (
    <Stack gap="xs" p="sm">
      {photo && (
        <Group gap="xs">
          <Photo blob={photo} height={64} />
          <IconButton
            icon={IconX}
            label={t('chat.removePhoto')}
            onClick={() => attach(null)}
          />
        </Group>
      )}
      <Group gap="xs" align="flex-end" wrap="nowrap">
        <FileButton
          accept="image/jpeg,image/png,image/webp"
          resetRef={resetPicker}
          onChange={attach}>
          {(props) => (
            <IconButton
              icon={IconPaperclip}
              label={t('chat.attach')}
              {...props}
            />
          )}
        </FileButton>
        <Textarea
          ref={field}
          flex={1}
          size="md"
          autosize
          maxRows={6}
          aria-label={label}
          placeholder={label}
          value={text}
          error={problem && describeProblem(problem)}
          onKeyDown={sendOnEnter}
          onChange={(event) => {
            write(event.target.value);
            chat.tellTyping();
          }}
        />
        <IconButton
          icon={IconSend}
          label={t('chat.send')}
          variant="filled"
          disabled={!ready}
          onClick={send}
        />
      </Group>
    </Stack>
  );
};
