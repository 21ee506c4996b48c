import {DAY, MINUTE} from '@telehealth/rules/dates';

// Fictional things, in the shape that the server answers with.
export const MEDICINE = {
  id: 'losartan',
  name: 'Losartana Potássica',
  activeIngredient: 'Losartana',
  presentation: '50 MG COM REV CT BL AL PLAS INC X 30',
  laboratory: 'Ipê',
  barcodes: [],
  maxPriceCents: 5000,
  discountPct: 30,
  discountedPriceCents: 3500,
  priceListDate: '2027-01-01',
  active: true,
};

export const DOCUMENT = {
  id: '1',
  kind: 'prescription',
  title: 'Document 1',
  issuedOn: '2026-12-01',
  createdAt: '2026-12-01T12:00:00.000Z',
  mime: 'application/pdf',
};

export const NEWS_ITEM = {
  id: '1',
  title: 'Item 1',
  category: 'tips',
  body: '<b>Drink</b> water',
  authorRole: 'physical_educator',
  mediaType: 'none',
  publishedAt: '2027-01-05T15:00:00.000Z',
};

export const SESSION = {
  id: 's1',
  mode: 'booked',
  state: 'confirmed',
  startsAt: new Date(Date.now() + DAY).toISOString(),
  endsAt: new Date(Date.now() + DAY + 50 * MINUTE).toISOString(),
  psychologistId: 'helena',
  psychologist: {
    id: 'helena',
    name: 'Helena Duarte',
    role: 'psychologist',
    registryNumber: 'CRP 06/3',
    sessionMinutes: 50,
  },
};
