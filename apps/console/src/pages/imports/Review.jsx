import {Button, Checkbox, Group, Stack, Text} from '@mantine/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatNumber} from '../../utils/format.js';
import {Changes} from './Changes.jsx';
import {Counts} from './Counts.jsx';
import {ImportProblem} from './ImportProblem.jsx';
import {ImportProgress} from './ImportProgress.jsx';
import {ImportSettings} from './ImportSettings.jsx';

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

export const Review = ({importer}) => {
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
      <Group justify="space-between" className="form-buttons">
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
