export const chatDraftKey = (threadId) => `chat:${threadId}`;

// By member and channel, so that notes begun in a call are there at its wrap-up.
export const summaryDraftKey = (memberId, channel) =>
  `summary:${memberId}:${channel}`;

export const personalDraftKey = (memberId, item) => `${item}:${memberId}`;
