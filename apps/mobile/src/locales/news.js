export default {
  en: {
    news: {
      title: 'News',
      filter: 'Filter by category',
      category: {
        all: 'All',
        tips: 'Tips',
        questions: 'Questions',
        nutrition: 'Nutrition',
        exercise: 'Exercise',
      },
      author: {
        doctor: 'Doctor',
        nurse: 'Nurse',
        nutritionist: 'Nutritionist',
        physical_educator: 'Physical educator',
      },
      video: 'Video',
      watch: 'Watch the video',
      empty: 'Nothing here yet',
      emptyHint: 'Try another category, or come back later.',
      withdrawn: 'This item is no longer available',
      failed: {
        image: 'The picture could not be loaded. Check your connection.',
        video: 'The video could not be played. Check your connection.',
      },
    },
  },
  pt: {
    news: {
      title: 'Notícias',
      filter: 'Filtrar por categoria',
      category: {
        all: 'Todas',
        tips: 'Dicas',
        questions: 'Dúvidas',
        nutrition: 'Nutrição',
        exercise: 'Exercícios',
      },
      author: {
        doctor: 'Médico(a)',
        nurse: 'Enfermeiro(a)',
        nutritionist: 'Nutricionista',
        physical_educator: 'Educador(a) físico(a)',
      },
      video: 'Vídeo',
      watch: 'Assistir ao vídeo',
      empty: 'Nada por aqui ainda',
      emptyHint: 'Escolha outra categoria ou volte mais tarde.',
      withdrawn: 'Esta notícia não está mais disponível',
      failed: {
        image: 'Não foi possível carregar a imagem. Confira sua conexão.',
        video: 'Não foi possível reproduzir o vídeo. Confira sua conexão.',
      },
    },
  },
};
