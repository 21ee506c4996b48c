export const EARTH_RADIUS_KM = 6371.0088;
export const NEARBY_KM = 20;
export const MOST_PHARMACIES = 50;

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;

// Kilometres east and north of `origin`: flat, so only for drawing a town.
export const offsetKm = (origin, {lat, lng}) => ({
  east:
    (lng - origin.lng) * KM_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
  north: (lat - origin.lat) * KM_PER_DEGREE,
});

export const formatDistance = (km, language) => {
  const metres = Math.max(10, Math.round(km * 100) * 10);
  const separator = language.startsWith('pt') ? ',' : '.';
  return metres < 1000
    ? `${metres} m`
    : `${String(Number(km.toFixed(km < 100 ? 1 : 0))).replace('.', separator)} km`;
};
