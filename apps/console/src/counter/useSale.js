import {useMutation} from '@tanstack/react-query';
import {discountedPriceCents} from '@telehealth/rules/money';
import {MOST_PACKS} from '@telehealth/rules/sales';
import {useState} from 'react';
import {refetch} from '../services/queryClient.js';
import {api} from './api.js';

// One customer's sale. Its id is fixed, so sending it again never sells twice.
export const useSale = (onRecorded) => {
  const [id] = useState(() => crypto.randomUUID());
  const [lines, setLines] = useState([]);

  const change = (medicineId, changes) =>
    setLines((all) =>
      all.map((line) =>
        line.id === medicineId ? {...line, ...changes} : line,
      ),
    );

  const recording = useMutation({
    mutationFn: (cardNumber) =>
      api.post('/api/counter/sales', {
        id,
        cardNumber,
        items: lines.map((line) => ({
          medicineId: line.id,
          quantity: line.quantity,
          discountedPriceCents: line.discountedPriceCents,
        })),
      }),
    onSuccess: onRecorded,
    onError: ({code, details}) => {
      if (code === 'sale_price_changed') {
        const {medicineId, ...price} = details;
        change(medicineId, {
          ...price,
          discountedPriceCents: discountedPriceCents(price),
        });
      } else if (code === 'sale_item_withdrawn') {
        change(details.medicineId, {withdrawn: true});
      }
    },
    onSettled: () => {
      refetch('sales');
    },
  });
  // The server may have stored it, so it must be sent again exactly as it was.
  const unconfirmed = recording.error?.status >= 500;

  return {
    lines,
    recording,
    unconfirmed,
    locked: unconfirmed || recording.isPending,
    setQuantity: (medicineId, quantity) => change(medicineId, {quantity}),
    remove: (medicineId) => {
      setLines((all) => all.filter((line) => line.id !== medicineId));
      recording.reset();
    },
    add: (medicine) =>
      setLines((all) =>
        all.some((line) => line.id === medicine.id)
          ? all.map((line) =>
              line.id === medicine.id
                ? {...line, quantity: Math.min(line.quantity + 1, MOST_PACKS)}
                : line,
            )
          : [...all, {...medicine, quantity: 1}],
      ),
  };
};
