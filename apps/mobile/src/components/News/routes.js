export const NEWS_ITEM = 'NewsItem';
