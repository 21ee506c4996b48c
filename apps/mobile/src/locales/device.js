export default {
  en: {
    device: {
      browserSettings:
        'In the browser, select the icon beside the address to change what this page may use.',
    },
  },
  pt: {
    device: {
      browserSettings:
        'No navegador, toque no ícone ao lado do endereço para mudar o que esta página pode usar.',
    },
  },
};
