import {Button, Stack} from '@mantine/core';
import {IconCircleCheck} from '@tabler/icons-react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog.jsx';
import {Empty} from '../../components/Empty.jsx';
import {ProblemAlert} from '../../components/ProblemAlert.jsx';
import {ChooseFile} from './ChooseFile.jsx';
import {Counts} from './Counts.jsx';
import {ImportProgress} from './ImportProgress.jsx';
import {Review} from './Review.jsx';
import {useImport} from './useImport.js';

// `kind` is 'members', 'medicines' or 'pharmacies'.
export const ImportDialog = ({kind, onClose, onImported}) => {
  const {t} = useTranslation();
  const importer = useImport(kind, onImported);
  const {job, isBusy, progress, problem, upload, discard} = importer;
  // Closing would leave it unknown whether the file was written.
  const mustWait = job?.state === 'applying' && !problem;
  const close = () => {
    discard();
    onClose();
  };

  return (
    <Dialog
      size={920}
      centered={false}
      title={t(`imports.titles.${kind}`)}
      withCloseButton={!mustWait}
      closeOnEscape={!mustWait}
      onClose={close}>
      {!job && (
        <Stack>
          {isBusy ? (
            <ImportProgress progress={progress} />
          ) : (
            <ChooseFile kind={kind} onFile={upload} />
          )}
          <ProblemAlert problem={problem} />
        </Stack>
      )}
      {job && job.state !== 'applied' && <Review importer={importer} />}
      {job?.state === 'applied' && (
        <Stack>
          <Empty icon={IconCircleCheck} title={t('imports.done')}>
            {job.filename}
          </Empty>
          <Counts result={job.result} />
          <Button ml="auto" autoFocus onClick={close}>
            {t('imports.finish')}
          </Button>
        </Stack>
      )}
    </Dialog>
  );
};
