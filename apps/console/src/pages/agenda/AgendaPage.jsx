import {Route, Routes} from 'react-router';
import {Overview} from './Overview.jsx';
import {SessionPage} from './SessionPage.jsx';

const AgendaPage = () => (
  <Routes>
    <Route path=":memberId/:sessionId" element={<SessionPage />} />
    <Route path="*" element={<Overview />} />
  </Routes>
);

export default AgendaPage;
