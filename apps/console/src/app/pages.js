import {ACCESS_RULES} from '@telehealth/rules/access';
import {lazy} from 'react';

// `rule` is the access rule of the page's routes; the server is what enforces it.
const PAGES = [
  {
    name: 'queue',
    rule: 'clinical',
    load: () => import('../pages/queue/QueuePage.jsx'),
  },
  {
    name: 'agenda',
    rule: 'psychologist',
    load: () => import('../pages/agenda/AgendaPage.jsx'),
  },
  {
    name: 'record',
    rule: 'clinical',
    load: () => import('../pages/record/RecordPage.jsx'),
  },
  {
    name: 'content',
    rule: 'editor',
    load: () => import('../pages/content/ContentPage.jsx'),
  },
  {
    name: 'members',
    rule: 'admin',
    load: () => import('../pages/members/MembersPage.jsx'),
  },
  {
    name: 'catalogue',
    rule: 'admin',
    load: () => import('../pages/catalogue/CataloguePage.jsx'),
  },
].map((page) => ({...page, Page: lazy(page.load)}));

export const pagesFor = (role) =>
  PAGES.filter(({rule}) => ACCESS_RULES[rule].roles.includes(role));
