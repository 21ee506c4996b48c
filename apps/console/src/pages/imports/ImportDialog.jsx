import {Button, Checkbox, Group, Stack, Text} from '@mantine/core';
import {IconCircleCheck} from '@tabler/icons-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/Dialog.jsx';
import {ProblemAlert} from '../../components/ProblemAlert.jsx';
import {Empty} from '../../components/QueryState.jsx';
import {formatNumber} from '../../utils/format.js';
import {Changes} from './Changes.jsx';
import {ChooseFile} from './ChooseFile.jsx';
import {Counts} from './Counts.jsx';
import {ImportProblem} from './ImportProblem.jsx';
import {ImportProgress} from './ImportProgress.jsx';
import {ImportSettings} from './ImportSettings.jsx';
import {useImport} from './useImport.js';

const Confirm = ({result, disabled, onApply}) => {
  const {t} = useTranslation();
  const [skipBadRows, setSkipBadRows] = useState(false);
  const count = result.created + result.updated;
  const {errorCount} = result;
  if (count === 0) {
    return <Text c="dimmed">{t('imports.nothingToWrite')}</Text>;
  }
  return (
    <Group>
      {errorCount > 0 && (
        <Checkbox
          label={t('imports.skipBadRows', {
            count: errorCount,
            total: formatNumber(errorCount),
          })}
          checked={skipBadRows}
          onChange={(event) => setSkipBadRows(event.target.checked)}
        />
      )}
      <Button
        disabled={disabled || (errorCount > 0 && !skipBadRows)}
        onClick={() => onApply(skipBadRows)}>
        {t('imports.apply', {count, total: formatNumber(count)})}
      </Button>
    </Group>
  );
};

const Review = ({importer}) => {
  const {t} = useTranslation();
  const {job, isBusy, progress, problem, preview, apply, discard} = importer;
  const [isSettled, setSettled] = useState(true);
  const isApplying = job.state === 'applying';
  return (
    <Stack>
      <Text fw={700}>{job.filename}</Text>
      {job.layout && (
        <ImportSettings
          job={job}
          onChange={preview}
          onSettled={setSettled}
          disabled={isApplying}
        />
      )}
      {problem && (
        <ImportProblem problem={problem} job={job} onRetry={() => preview()} />
      )}
      {isBusy && <ImportProgress progress={progress} />}
      {!isBusy && job.result && (
        <>
          <Counts result={job.result} />
          <Text size="xs" c="dimmed">
            {t(`imports.notes.${job.kind}`)}
          </Text>
          <Changes job={job} />
        </>
      )}
      <Group
        justify="space-between"
        pos="sticky"
        bottom={0}
        py="sm"
        mb={-20}
        bg="var(--mantine-color-body)">
        <Button variant="default" disabled={isApplying} onClick={discard}>
          {t('imports.otherFile')}
        </Button>
        {!isBusy && job.result && (
          <Confirm result={job.result} disabled={!isSettled} onApply={apply} />
        )}
      </Group>
    </Stack>
  );
};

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
