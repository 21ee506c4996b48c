import {useHotkeys} from '@mantine/hooks';
import {Navigate, useLocation, useNavigate} from 'react-router';
import {QueryState} from '../../components/QueryState.jsx';
import {useDesk} from '../../desk/context.js';
import {useTakeWork} from '../../desk/useTakeWork.js';
import {CallBackWork} from './CallBackWork.jsx';
import {CallWork} from './CallWork.jsx';
import {ChatWork} from './ChatWork.jsx';
import {NothingOpen} from './NothingOpen.jsx';
import {QueueList} from './QueueList.jsx';
import {WrapUpWork} from './WrapUpWork.jsx';

const VIEWS = {
  chat: ChatWork,
  call: CallWork,
  'call-back': CallBackWork,
  'wrap-up': WrapUpWork,
};

const QueuePage = () => {
  const {queueQuery, items} = useDesk();
  const {pathname} = useLocation();
  const navigate = useNavigate();
  const take = useTakeWork();
  const open = items.find(({path}) => path === pathname);
  const wrapUp = items.find(({type}) => type === 'wrap-up');
  const next = items.find(({waiting, blocked}) => waiting && !blocked);

  const takeNext = () =>
    next &&
    !take.isPending &&
    take.mutate(next, {onSuccess: () => navigate(next.path)});
  const step = (by) =>
    items.length > 0 &&
    navigate(
      items.at(
        (Math.max(items.indexOf(open), by > 0 ? -1 : 0) + by) % items.length,
      ).path,
    );
  useHotkeys(
    [
      ['alt+ArrowDown', () => step(1)],
      ['alt+ArrowUp', () => step(-1)],
      ['alt+Enter', takeNext],
    ],
    [],
  );

  if (!open && wrapUp && pathname.startsWith('/queue/call/')) {
    return <Navigate to={wrapUp.path} replace />;
  }
  const View = VIEWS[open?.type];
  return (
    <QueryState query={queueQuery}>
      {() => (
        <div className="panes">
          <QueueList
            items={items}
            onTakeNext={next && takeNext}
            taking={take.isPending}
          />
          {open ? <View key={open.path} item={open} /> : <NothingOpen />}
        </div>
      )}
    </QueryState>
  );
};

export default QueuePage;
