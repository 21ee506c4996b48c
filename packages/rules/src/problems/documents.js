export default {
  document_type: [
    415,
    'A document must be a JPEG, PNG or PDF file',
    'O documento deve ser um arquivo JPEG, PNG ou PDF',
  ],
  too_many_documents: [
    409,
    'You have reached the limit of 200 documents. Delete one to add another.',
    'Você chegou ao limite de 200 documentos. Exclua um para adicionar outro.',
  ],
};
