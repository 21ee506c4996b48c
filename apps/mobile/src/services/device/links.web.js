export const openLink = async (url) => {
  window.open(url, url.startsWith('tel:') ? '_self' : '_blank', 'noopener');
  return true;
};
