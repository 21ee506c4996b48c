import {Route, Routes} from 'react-router';
import {Overview} from './Overview.jsx';
import {SessionPage} from './SessionPage.jsx';
import './agenda.css';

const AgendaPage = () => (
  <Routes>
    <Route path=":memberId/:sessionId" element={<SessionPage />} />
    <Route path="*" element={<Overview />} />
  </Routes>
);

export default AgendaPage;
