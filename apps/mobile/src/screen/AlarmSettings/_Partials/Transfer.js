import {useMutation} from '@tanstack/react-query';
import {Problem} from '@telehealth/rules/problems';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Section, Text} from '../../../components/Common';
import {useBook} from '../../../hook/useAlarms';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {chooseFile} from '../../../services/device/filePicker';
import {
  discardPicked,
  inspectPicked,
  readPickedText,
} from '../../../services/device/files';
import {shareText} from '../../../services/device/share';
import {exportAlarms, importAlarms} from '../../../store/alarms/actions';
import {askToRing} from '../../../utils/askToRing';
import {calendarDateOf} from '../../../utils/format';
import {problemMessage, toastProblem} from '../../../utils/problems';

// Twice what 30 alarms write in five years. A video picked by mistake is not read.
const LARGEST_FILE = 64 * 1024 * 1024;

const importChosenFile = async () => {
  const picked = await chooseFile();
  if (!picked) {
    return null;
  }
  try {
    if ((await inspectPicked(picked)).sizeBytes > LARGEST_FILE) {
      throw new Problem('alarm_file_wrong');
    }
    // Bytes that are not text, such as a photo's, fail to be read.
    return await importAlarms(await readPickedText(picked).catch(() => ''));
  } finally {
    await discardPicked(picked);
  }
};

const Transfer = () => {
  const {t} = useTranslation();
  const hasAlarms = useBook().alarms.length > 0;
  const exporting = useMutation({
    networkMode: 'always',
    mutationFn: async () =>
      shareText(await exportAlarms(), {
        shownName: t('alarmSettings.fileName', {
          date: calendarDateOf(Date.now()),
        }),
        type: 'application/json',
      }),
    onError: toastProblem,
  });
  const importing = useMutation({
    networkMode: 'always',
    mutationFn: importChosenFile,
    onSuccess: (added) =>
      added?.length && askToRing({isFirstAlarm: true}).catch(toastProblem),
  });
  const added = importing.data;
  const off = added?.filter(({enabled}) => !enabled).length;
  const imported = added && t('alarmSettings.imported', {count: added.length});
  useAnnouncement(imported);

  return (
    <Section title={t('alarmSettings.newPhone')}>
      <Text color="muted">{t('alarmSettings.newPhoneHint')}</Text>
      {importing.error && (
        <Notice tone="danger">{problemMessage(importing.error)}</Notice>
      )}
      {added && (
        <Notice tone="success" title={imported}>
          {off > 0 ? t('alarmSettings.importedOff', {count: off}) : null}
        </Notice>
      )}
      {hasAlarms && (
        <Button
          variant="outline"
          icon="export-variant"
          title={t('alarmSettings.export')}
          loading={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      )}
      <Button
        variant="outline"
        icon="file-import-outline"
        title={t('alarmSettings.import')}
        loading={importing.isPending}
        onPress={() => importing.mutate()}
      />
    </Section>
  );
};

export default Transfer;
