export const EMERGENCY_NUMBERS = {samu: '192', cvv: '188'};
