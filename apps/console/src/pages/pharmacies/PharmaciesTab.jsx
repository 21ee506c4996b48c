export const PharmaciesTab = () => null;
