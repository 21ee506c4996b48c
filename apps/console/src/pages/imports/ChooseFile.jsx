import {Button, FileButton, Paper, Stack, Text} from '@mantine/core';
import {IconFileSpreadsheet} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Empty} from '../../components/Empty.jsx';

export const ChooseFile = ({kind, onFile}) => {
  const {t} = useTranslation();
  const drop = (event) => {
    event.preventDefault();
    const [file] = event.dataTransfer.files;
    if (file) {
      onFile(file);
    }
  };
  return (
    <Paper
      bd="2px dashed var(--mantine-color-default-border)"
      onDragOver={(event) => event.preventDefault()}
      onDrop={drop}>
      <Empty icon={IconFileSpreadsheet} title={t('imports.drop')}>
        <Stack align="center">
          {t(`imports.expected.${kind}`)}
          <FileButton
            accept=".csv,.tsv,.txt,.xlsx"
            onChange={(file) => file && onFile(file)}>
            {(props) => (
              <Button data-autofocus {...props}>
                {t('imports.choose')}
              </Button>
            )}
          </FileButton>
          <Text size="xs">{t('imports.limits')}</Text>
        </Stack>
      </Empty>
    </Paper>
  );
};
