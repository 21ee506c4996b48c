import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MessagesContainer} from 'react-native-gifted-chat';
import {SPACE} from '../../../assets/styles/variables';
import {Button, Text} from '../../../components/Common';
import {formatDay} from '../../../utils/format';
import {problemMessage} from '../../../utils/problems';
import Bubble from './Bubble';

const MEMBER = {_id: 'member'};

const styles = StyleSheet.create({
  day: {paddingTop: SPACE.md, paddingBottom: SPACE.xs},
});

const toRow = (message) => ({
  _id: message.id,
  createdAt: message.sentAt,
  user:
    (message.senderRole ?? 'member') === 'member'
      ? MEMBER
      : {_id: message.senderId},
  message,
});

const renderDay = ({createdAt}) => (
  <Text variant="label" center style={styles.day}>
    {formatDay(createdAt)}
  </Text>
);

const renderNothing = () => null;

// gifted-chat's list without its outer component, which would mount a second
// keyboard provider and break keyboard avoidance on other screens.
const MessageList = ({
  listRef,
  chat,
  messages,
  unsent,
  hasEarlier,
  loadingEarlier,
  problem,
}) => {
  const {t} = useTranslation();
  const rows = useMemo(
    () => [...messages, ...unsent].map(toRow).reverse(),
    [messages, unsent],
  );
  const renderMessage = ({currentMessage, previousMessage, position}) => (
    <Bubble
      chat={chat}
      message={currentMessage.message}
      own={position === 'right'}
      opensTurn={currentMessage.user._id !== previousMessage.user?._id}
    />
  );
  const renderLoadEarlier = () => (
    <View>
      <Button
        variant="text"
        title={t('chat.earlier')}
        loading={loadingEarlier}
        onPress={chat.loadEarlier}
      />
      {problem && !loadingEarlier && (
        <Text variant="label" color="danger" center>
          {problemMessage(problem)}
        </Text>
      )}
    </View>
  );
  return (
    <MessagesContainer
      forwardRef={listRef}
      messages={rows}
      user={MEMBER}
      isDayAnimationEnabled={false}
      renderDay={renderDay}
      renderMessage={renderMessage}
      renderTypingIndicator={renderNothing}
      renderLoadEarlier={renderLoadEarlier}
      loadEarlierMessagesProps={{
        isAvailable: hasEarlier,
        isLoading: loadingEarlier,
        isInfiniteScrollEnabled: true,
        onPress: chat.loadEarlier,
      }}
      listProps={{
        'aria-label': t('chat.messages'),
        tabIndex: 0,
        initialNumToRender: 15,
        windowSize: 9,
        // Keeps the place of someone reading back when a message arrives.
        maintainVisibleContentPosition: {
          minIndexForVisible: 0,
          autoscrollToTopThreshold: 100,
        },
      }}
    />
  );
};

export default memo(MessageList);
