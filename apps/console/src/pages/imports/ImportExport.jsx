import {Button} from '@mantine/core';
import {IconDownload, IconUpload} from '@tabler/icons-react';
import {serviceDate} from '@telehealth/rules/dates';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BusyButton} from '../../components/BusyButton.jsx';
import {useAction} from '../../hooks/useAction.js';
import {api, serverNow} from '../../services/api.js';
import {saveFile} from '../../utils/saveFile.js';
import {ImportDialog} from './ImportDialog.jsx';

// The Import and Export buttons of a table.
export const ImportExport = ({kind, onImported}) => {
  const {t} = useTranslation();
  const [isImporting, setImporting] = useState(false);
  const download = useAction(async () =>
    saveFile(
      await api.download(`/api/admin/exports/${kind}`),
      `${kind}-${serviceDate(serverNow())}.csv`,
    ),
  );
  return (
    <>
      <Button
        variant="outline"
        leftSection={<IconUpload size={18} aria-hidden />}
        onClick={() => setImporting(true)}>
        {t('common.import')}
      </Button>
      <BusyButton
        variant="outline"
        leftSection={<IconDownload size={18} aria-hidden />}
        loading={download.isPending}
        onClick={() => download.mutate()}>
        {t('common.export')}
      </BusyButton>
      {isImporting && (
        <ImportDialog
          kind={kind}
          onImported={onImported}
          onClose={() => setImporting(false)}
        />
      )}
    </>
  );
};
