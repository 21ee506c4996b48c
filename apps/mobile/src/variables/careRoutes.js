// Routes that only chat, calls and psychology open.
export const CARE_ROUTES = {
  CALL: 'Call',
  CHAT_PHOTO: 'ChatPhoto',
  SESSION_CHAT: 'SessionChat',
  SESSIONS: 'Sessions',
  SESSION: 'Session',
  CONSENT: 'Consent',
  BOOK_SESSION: 'BookSession',
  DEVICE_CHECK: 'DeviceCheck',
  SAFETY_PLAN: 'SafetyPlan',
  EMERGENCY_CONTACT: 'EmergencyContact',
};
