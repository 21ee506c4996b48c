import {keepPreviousData} from '@tanstack/react-query';
import {api} from '../../services/api.js';
import {refetch} from '../../services/queryClient.js';

const MEDICINES = '/api/admin/medicines';
const DISCOUNTS = '/api/admin/discounts';

export const CATALOGUE_KEY = 'medicines';
export const PAGE_SIZE = 25;

export const refreshCatalogue = () => refetch(CATALOGUE_KEY);

export const catalogueQuery = ({q, show, page}) => ({
  queryKey: [CATALOGUE_KEY, q, show, page],
  queryFn: () =>
    api.get(MEDICINES, {
      q,
      status: show || 'all',
      offset: (page - 1) * PAGE_SIZE,
      limit: PAGE_SIZE,
    }),
  placeholderData: keepPreviousData,
});

export const addMedicine = (medicine) => api.post(MEDICINES, medicine);
export const editMedicine = (id, edits) =>
  api.patch(`${MEDICINES}/${id}`, edits);

export const discountGroupsQuery = (by, q) => ({
  queryKey: ['discountGroups', by, q],
  queryFn: () => api.get(`${DISCOUNTS}/groups`, {by, q}),
});
export const discountPreviewQuery = (discount) => ({
  queryKey: ['discountPreview', discount],
  queryFn: () => api.post(`${DISCOUNTS}/preview`, discount),
  gcTime: 0,
});
export const applyDiscount = (discount) => api.post(DISCOUNTS, discount);
