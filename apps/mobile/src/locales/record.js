export default {
  en: {
    record: {
      title: 'My record',
      hint: 'Contacts, medicines, vaccines and exams',
      confidentiality:
        'Your record and documents are under medical confidentiality. Only you and the health team can read them.',
      sections: 'Sections',
      limited:
        'For your safety, you see only what you started in this app. To see the rest, show a photo ID to a professional on a video call.',
      channels: {
        phone: 'Phone call',
        chat: 'Chat',
        video: 'Video call',
        psychology: 'Psychology',
      },
      pending: 'summary pending',
      summary: 'Summary',
      guidance: 'Guidance',
      safetyNote: 'Shared with the health team, for your safety',
      addendum: 'Added by {{name}}, {{when}}',
      selfReported: 'self-reported',
      edit: 'Edit {{name}}',
      contact: {
        section: 'Contacts',
        empty: 'No contacts yet',
        emptyHint:
          'After a call or chat, the professional’s summary appears here.',
      },
      medicine: {
        section: 'Medicines',
        empty: 'No medicines recorded',
        emptyHint:
          'The health team records the medicines that you tell them you use.',
      },
      vaccine: {
        section: 'Vaccines',
        empty: 'No vaccines recorded',
        emptyHint: 'Add the ones on your vaccination card.',
        add: 'Add a vaccine',
        edit: 'Edit vaccine',
        name: 'Vaccine',
      },
      exam: {
        section: 'Exams',
        empty: 'No exams recorded',
        emptyHint: 'Add the ones you have had, with their results.',
        add: 'Add an exam',
        edit: 'Edit exam',
        name: 'Exam',
      },
    },
    entry: {
      date: 'Date',
      detail: 'Details (optional)',
      notice:
        'The health team will see this marked as self-reported. Only you can change it.',
      saved: 'Saved in your record',
      deleteTitle: 'Delete “{{name}}”?',
      deleted: 'Removed from your record',
    },
    readers: {
      title: 'Who read my record',
      intro:
        'Each time a professional opens your record or documents, it is logged here.',
      empty: 'No one has read your record yet',
      subjects: {
        record: 'Opened your record at {{time}}',
        documents: 'Opened your documents at {{time}}',
        chat: 'Opened your chat at {{time}}',
        psychology: 'Opened your psychology details at {{time}}',
      },
    },
  },
  pt: {
    record: {
      title: 'Meu prontuário',
      hint: 'Atendimentos, remédios, vacinas e exames',
      confidentiality:
        'Seu prontuário e seus documentos têm sigilo médico. Só você e a equipe de saúde podem ler.',
      sections: 'Seções',
      limited:
        'Para sua segurança, você vê só o que começou neste aplicativo. Para ver o resto, mostre um documento com foto a um profissional em uma videochamada.',
      channels: {
        phone: 'Ligação',
        chat: 'Chat',
        video: 'Videochamada',
        psychology: 'Psicologia',
      },
      pending: 'resumo pendente',
      summary: 'Resumo',
      guidance: 'Orientação',
      safetyNote: 'Compartilhado com a equipe de saúde, para sua segurança',
      addendum: 'Adendo de {{name}}, {{when}}',
      selfReported: 'informado por você',
      edit: 'Editar {{name}}',
      contact: {
        section: 'Atendimentos',
        empty: 'Nenhum atendimento ainda',
        emptyHint:
          'Depois de uma ligação ou conversa, o resumo do profissional aparece aqui.',
      },
      medicine: {
        section: 'Remédios',
        empty: 'Nenhum remédio registrado',
        emptyHint:
          'A equipe de saúde registra os remédios que você conta que usa.',
      },
      vaccine: {
        section: 'Vacinas',
        empty: 'Nenhuma vacina registrada',
        emptyHint: 'Inclua as que estão na sua caderneta de vacinação.',
        add: 'Incluir vacina',
        edit: 'Editar vacina',
        name: 'Vacina',
      },
      exam: {
        section: 'Exames',
        empty: 'Nenhum exame registrado',
        emptyHint: 'Inclua os que você já fez, com os resultados.',
        add: 'Incluir exame',
        edit: 'Editar exame',
        name: 'Exame',
      },
    },
    entry: {
      date: 'Data',
      detail: 'Detalhes (opcional)',
      notice:
        'A equipe de saúde verá que foi você quem informou. Só você pode alterar.',
      saved: 'Salvo no seu prontuário',
      deleteTitle: 'Excluir “{{name}}”?',
      deleted: 'Removido do seu prontuário',
    },
    readers: {
      title: 'Quem leu meu prontuário',
      intro:
        'Sempre que um profissional abre seu prontuário ou seus documentos, fica registrado aqui.',
      empty: 'Ninguém leu seu prontuário ainda',
      subjects: {
        record: 'Abriu seu prontuário às {{time}}',
        documents: 'Abriu seus documentos às {{time}}',
        chat: 'Abriu sua conversa às {{time}}',
        psychology: 'Abriu seus dados de psicologia às {{time}}',
      },
    },
  },
};
