import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {MembershipGate, QueryState, Screen} from '../../components/Common';
import {useSession} from '../../hook/useSessions';
import {psychologistsQuery} from '../../services/sessions';
import BookingForm from './_Partials/BookingForm';

// Books a session, or moves the one named by `sessionId`.
const Book = ({route: {params}}) => {
  const {t} = useTranslation();
  const moving = useSession(params?.sessionId);
  const query = useQuery(psychologistsQuery);
  const title = t(moving ? 'book.moveTitle' : 'book.title');
  return (
    <MembershipGate title={title}>
      {query.data ? (
        <BookingForm title={title} psychologists={query.data} moving={moving} />
      ) : (
        <Screen title={title}>
          <QueryState query={query} />
        </Screen>
      )}
    </MembershipGate>
  );
};

export default Book;
