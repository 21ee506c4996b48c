export const NEW_DOCUMENT = 'NewDocument';
export const DOCUMENT = 'Document';
