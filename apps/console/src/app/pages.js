import {ACCESS_RULES} from '@telehealth/rules/access';
import {lazy} from 'react';

// `rule` is the access rule of the page's routes; the server is what enforces it.
const PAGES = [
  {
    name: 'queue',
    rule: 'clinical',
    Page: lazy(() => import('../pages/queue/QueuePage.jsx')),
  },
  {
    name: 'agenda',
    rule: 'psychologist',
    Page: lazy(() => import('../pages/agenda/AgendaPage.jsx')),
  },
  {
    name: 'record',
    rule: 'clinical',
    Page: lazy(() => import('../pages/record/RecordPage.jsx')),
  },
  {
    name: 'content',
    rule: 'editor',
    Page: lazy(() => import('../pages/content/ContentPage.jsx')),
  },
  {
    name: 'members',
    rule: 'admin',
    Page: lazy(() => import('../pages/members/MembersPage.jsx')),
  },
  {
    name: 'catalogue',
    rule: 'admin',
    Page: lazy(() => import('../pages/catalogue/CataloguePage.jsx')),
  },
];

export const pagesFor = (role) =>
  PAGES.filter(({rule}) => ACCESS_RULES[rule].roles.includes(role));
