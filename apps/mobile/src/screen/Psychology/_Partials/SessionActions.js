import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {SECOND} from '@telehealth/rules/dates';
import {refusalToCancel, refusalToJoin} from '@telehealth/rules/sessions';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import layout from '../../../assets/styles/partials/layout';
import {Button, Text, useWhenActive} from '../../../components/Common';
import {useNow} from '../../../hook/useNow';
import {cancelSession} from '../../../services/sessions';
import {selectCall, selectIsLive} from '../../../store/call';
import {showCall} from '../../../utils/careNavigation';
import {ask, toast} from '../../../utils/feedback';
import {problemMessage, toastProblem} from '../../../utils/problems';
import {describeStart} from '../../../utils/sessions';
import {ROUTES} from '../../../variables/routes';

const styles = StyleSheet.create({share: {flexGrow: 1}});

const askWhatToCancel = (t, {startsAt, seriesId}, tooLate) =>
  ask({
    title: t(tooLate ? 'session.endSeries' : 'session.cancelTitle'),
    message: tooLate
      ? t('session.endSeriesKeepsThis')
      : describeStart({startsAt}),
    cancelLabel: t('session.keep'),
    choices: [
      !tooLate && {label: t('session.cancelThis'), value: 'one'},
      seriesId && {label: t('session.cancelSeries'), value: 'series'},
    ]
      .filter(Boolean)
      .map((choice) => ({...choice, variant: 'danger'})),
  });

// Join and Cancel, which open and close by the server's clock. `full` adds the rest.
const SessionActions = ({session, full}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const whenActive = useWhenActive();
  const now = useNow(SECOND);
  const inItsCall = useSelector(
    (state) =>
      selectIsLive(state) && selectCall(state).sessionId === session.id,
  );
  const noJoin = !inItsCall && refusalToJoin(session, now);
  const noCancel = refusalToCancel(session, now);
  const begun = session.state === 'in_progress';
  const cancel = useMutation({
    mutationFn: (scope) => cancelSession(session.id, scope),
    onSuccess: (_, scope) => toast(t(`session.cancelled.${scope}`)),
    onError: toastProblem,
  });
  const chooseAndCancel = async () => {
    const scope = await askWhatToCancel(t, session, Boolean(noCancel));
    if (scope) {
      cancel.mutate(scope);
    }
  };
  const open = (route) => () =>
    navigation.navigate(route, {sessionId: session.id});
  const reasons = [noJoin, !begun && noCancel].filter(Boolean);

  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Button
          title={t(session.connectedAt ? 'session.rejoin' : 'session.join')}
          disabled={Boolean(noJoin)}
          onPress={inItsCall ? showCall : whenActive(open(ROUTES.DEVICE_CHECK))}
          style={styles.share}
        />
        {!begun && (
          <Button
            variant="outline"
            title={t('common.cancel')}
            disabled={Boolean(noCancel)}
            loading={cancel.isPending}
            onPress={chooseAndCancel}
            style={styles.share}
          />
        )}
      </View>
      {reasons.length > 0 && (
        <Text variant="caption">
          {reasons.map((code) => `${problemMessage({code})}.`).join(' ')}
        </Text>
      )}
      {full && !begun && session.mode === 'booked' && (
        <Button
          variant="outline"
          icon="calendar-edit"
          title={t('book.moveTitle')}
          disabled={Boolean(noCancel)}
          onPress={open(ROUTES.BOOK_SESSION)}
        />
      )}
      {full && session.seriesId && noCancel ? (
        <Button
          variant="dangerText"
          title={t('session.endSeries')}
          onPress={chooseAndCancel}
        />
      ) : null}
    </View>
  );
};

export default SessionActions;
