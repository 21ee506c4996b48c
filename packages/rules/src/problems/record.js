export default {
  date_in_future: [
    400,
    'This date is in the future',
    'Esta data está no futuro',
  ],
  entry_not_yours: [
    403,
    'Only the person who wrote this entry can change it',
    'Só quem escreveu este registro pode alterá-lo',
  ],
  entry_kind_staff_only: [
    400,
    'You can report vaccines and exams',
    'Você pode informar vacinas e exames',
  ],
};
