import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {RADIUS, SPACE} from '../../../assets/styles/variables';
import {Button, Icon, Text, Touchable} from '../../../components/Common';
import {useAnnouncement} from '../../../hook/useAnnouncement';
import {confirm} from '../../../utils/feedback';
import {formatTime} from '../../../utils/format';
import {openScreen} from '../../../utils/navigation';
import {problemMessage} from '../../../utils/problems';
import {ROUTES} from '../../../variables/routes';
import MessagePicture from './MessagePicture';

const STATE_ICONS = {
  sending: 'clock-outline',
  sent: 'check',
  failed: 'alert-circle-outline',
};

const useStyles = makeStyles(({colors}) => ({
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xs,
  },
  ownRow: {alignItems: 'flex-end'},
  bubble: {
    maxWidth: '85%',
    gap: 2,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs + 2,
    borderRadius: RADIUS.sheet,
    borderBottomLeftRadius: RADIUS.pill,
    backgroundColor: colors.ground,
  },
  own: {
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.pill,
    backgroundColor: colors.brand,
  },
  withPhoto: {width: 240},
  photo: {
    height: 165,
    marginVertical: 3,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  stamp: {justifyContent: 'flex-end', gap: SPACE.xs},
  notSent: {paddingRight: SPACE.sm},
  failure: {justifyContent: 'flex-end', gap: 0},
}));

const Failure = ({chat, message: {id, refusal}}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const reason = refusal ? problemMessage(refusal) : '';
  useAnnouncement(
    `${t('chat.message')}: ${t('chat.state.failed')}. ${reason}`.trim(),
  );
  const discard = async () => {
    const agreed = await confirm({
      title: t('chat.discardTitle'),
      confirmLabel: t('chat.discard'),
      danger: true,
    });
    return agreed && chat.discard(id);
  };
  return (
    <>
      {reason ? (
        <Text role="alert" variant="label" color="danger">
          {reason}
        </Text>
      ) : null}
      <View style={[layout.wrap, styles.failure]}>
        <Text variant="label" color="danger" style={styles.notSent}>
          {t('chat.state.failed')}
        </Text>
        <Button
          variant="text"
          title={t('chat.retry')}
          onPress={() => chat.retry(id)}
        />
        <Button variant="text" title={t('common.delete')} onPress={discard} />
      </View>
    </>
  );
};

// `opensTurn` is true for the first of one person's messages in a row.
const Bubble = ({chat, message, own, opensTurn}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {text, imageUrl, photo, sentAt, state} = message;
  const picture = photo ? {file: photo.file} : imageUrl && {imageUrl};
  const softInk = own ? 'onBrand' : 'muted';
  return (
    <View testID="message" style={[styles.row, own && styles.ownRow]}>
      <View
        style={[styles.bubble, own && styles.own, picture && styles.withPhoto]}>
        {!own && opensTurn && (
          <Text variant="label" color="accent">
            {`${message.senderName} · ${t(`roles.${message.senderRole}`)}`}
          </Text>
        )}
        {picture ? (
          <Touchable
            aria-label={t('chat.openPhoto')}
            onPress={() => openScreen(ROUTES.CHAT_PHOTO, picture)}>
            <MessagePicture {...picture} style={styles.photo} />
          </Touchable>
        ) : null}
        {text ? (
          <Text selectable variant="large" color={own ? 'onBrand' : 'text'}>
            {text}
          </Text>
        ) : null}
        <View style={[layout.row, styles.stamp]}>
          <Text variant="caption" color={softInk}>
            {formatTime(sentAt)}
          </Text>
          {own && (
            <View accessible role="img" aria-label={t(`chat.state.${state}`)}>
              <Icon name={STATE_ICONS[state]} color={softInk} size={16} />
            </View>
          )}
        </View>
      </View>
      {state === 'failed' && <Failure chat={chat} message={message} />}
    </View>
  );
};

export default memo(Bubble);
