import {isOffline} from '@telehealth/client/api';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import layout from '../../../assets/styles/partials/layout';
import {makeStyles} from '../../../assets/styles/theme';
import {SPACE} from '../../../assets/styles/variables';
import {EmptyState, QueryState, Screen} from '../../../components/Common';
import OtherHelp from '../../../components/OtherHelp';
import {useChat} from '../../../hook/useChat';
import {credentialsOf} from '../../../utils/people';
import Composer from './Composer';
import MessageList from './MessageList';
import StatusLine from './StatusLine';

const useStyles = makeStyles(({colors}) => ({
  ground: {flex: 1, backgroundColor: colors.surface},
  help: {padding: SPACE.xs},
  blank: {flexGrow: 1},
}));

const Conversation = ({kind, threadId}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const list = useRef(null);
  const isCare = kind === 'care';
  const [chat, state] = useChat(threadId, {keptOffline: isCare});
  const {thread, messages, unsent, loaded, problem} = state;
  // A closed care chat is opened again by the next message.
  const isOver = !isCare && thread?.status === 'closed';
  const owner = thread?.status === 'open' && thread.owner;
  const firstLoad = {
    data: loaded ? messages : undefined,
    error: problem,
    isPaused: isOffline(problem),
    refetch: chat.sync,
  };

  return (
    <Screen
      scroll={false}
      title={owner ? owner.name : t(`chat.${kind}.title`)}
      subtitle={owner ? credentialsOf(owner) : t(`chat.${kind}.subtitle`)}>
      {!isCare && !owner && !isOver && (
        <View style={styles.help}>
          <OtherHelp />
        </View>
      )}
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        style={styles.ground}>
        {messages.length + unsent.length > 0 ? (
          <MessageList
            listRef={list}
            chat={chat}
            messages={messages}
            unsent={unsent}
            hasEarlier={state.hasEarlier}
            loadingEarlier={state.loadingEarlier}
            problem={problem}
          />
        ) : (
          <ScrollView contentContainerStyle={[layout.padded, styles.blank]}>
            <QueryState query={firstLoad}>
              {() => (
                <EmptyState
                  icon="chat-outline"
                  title={t(isOver ? 'chat.noMessages' : `chat.${kind}.empty`)}
                  message={!isOver && t(`chat.${kind}.emptyHint`)}
                />
              )}
            </QueryState>
          </ScrollView>
        )}
        <StatusLine kind={kind} {...state} />
        {!isOver && (
          <Composer
            chat={chat}
            onSent={() => list.current?.scrollToOffset({offset: 0})}
          />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
};

export default Conversation;
