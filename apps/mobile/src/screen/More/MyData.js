import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Screen, Section, Text} from '../../components/Common';
import {useMember} from '../../hook/useAccount';
import {
  fetchMyData,
  memberQuery,
  requestDeletion,
  withdrawDeletion,
} from '../../services/account';
import {shareText} from '../../services/device/share';
import {queryClient} from '../../services/queries';
import {confirm} from '../../utils/feedback';
import {formatDateTime} from '../../utils/format';
import {toastProblem} from '../../utils/problems';

const Download = () => {
  const {t} = useTranslation();
  const download = useMutation({
    mutationFn: async () =>
      shareText(JSON.stringify(await fetchMyData(), null, 2), {
        shownName: t('myData.fileName'),
        type: 'application/json',
      }),
    onError: toastProblem,
  });
  return (
    <Section title={t('myData.downloadTitle')}>
      <Text>{t('myData.downloadHint')}</Text>
      <Button
        icon="download"
        title={t('myData.download')}
        loading={download.isPending}
        onPress={() => download.mutate()}
      />
    </Section>
  );
};

const Deletion = () => {
  const {t} = useTranslation();
  const requestedAt = useMember().deletionRequestedAt;
  const change = useMutation({
    mutationFn: (request) => request(),
    onSuccess: () => queryClient.invalidateQueries(memberQuery),
    onError: toastProblem,
  });
  const askToDelete = async () => {
    const agreed = await confirm({
      title: t('myData.confirmTitle'),
      message: t('myData.confirmHint'),
      confirmLabel: t('myData.confirm'),
      danger: true,
    });
    if (agreed) {
      change.mutate(requestDeletion);
    }
  };
  return (
    <Section title={t('myData.deletionTitle')}>
      <Text>{t('myData.deletionHint')}</Text>
      {requestedAt ? (
        <>
          <Notice tone="warning" title={t('myData.requested')}>
            {t('myData.requestedHint', {when: formatDateTime(requestedAt)})}
          </Notice>
          <Button
            variant="outline"
            title={t('myData.withdraw')}
            loading={change.isPending}
            onPress={() => change.mutate(withdrawDeletion)}
          />
        </>
      ) : (
        <Button
          variant="dangerText"
          icon="account-remove-outline"
          title={t('myData.request')}
          loading={change.isPending}
          onPress={askToDelete}
        />
      )}
    </Section>
  );
};

const MyData = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('myData.title')}>
      <Download />
      <Deletion />
    </Screen>
  );
};

export default MyData;
