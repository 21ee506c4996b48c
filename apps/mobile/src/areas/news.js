import LatestNews from '../components/News/LatestNews';
import NewsRow from '../components/News/NewsRow';
import {ROUTES} from '../variables/routes';

export default {
  routes: [
    {name: ROUTES.NEWS, load: () => require('../screen/News').default},
    {name: ROUTES.NEWS_ITEM, load: () => require('../screen/NewsItem').default},
  ],
  homeSections: [LatestNews],
  moreRows: [NewsRow],
};
