import {useTranslation} from 'react-i18next';
import {Elapsed} from '../../components/Elapsed.jsx';
import {MemberPanel} from '../../desk/member/MemberPanel.jsx';
import {MemberPanes} from '../../desk/MemberPanes.jsx';
import {SessionPanel} from '../../desk/session/SessionPanel.jsx';

// The open item, with its member beside it. A session has its own panel, in
// place of `aside`.
export const Work = ({item: {section, type, since, work}, aside, ...props}) => {
  const {t} = useTranslation();
  const {member, memberId, sessionId} = work;
  const call = type === 'call' ? work : null;
  return (
    <MemberPanes
      member={member}
      detail={
        <>
          {t(`queue.clocks.${section}`)} <Elapsed since={since} inherit />
        </>
      }
      side={
        sessionId ? (
          <SessionPanel memberId={memberId} sessionId={sessionId} call={call} />
        ) : (
          <MemberPanel memberId={memberId} call={call}>
            {aside}
          </MemberPanel>
        )
      }
      {...props}
    />
  );
};
