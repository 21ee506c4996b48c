let offset = 0;

export const noteServerTime = (serverTime) => {
  offset = serverTime - Date.now();
};

// The phone's clock, corrected by the server's latest answer.
export const serverNow = () => Date.now() + offset;
