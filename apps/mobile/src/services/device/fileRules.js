import {Problem} from '@telehealth/rules/problems';

// The one folder that outlives a sign-out.
export const ALARMS_FOLDER = 'alarms';

const OUR_SERVER_HEADER = 'x-server-time';

export const refuseStorage = () => {
  throw new Problem('storage_failed');
};

export const refuseNetwork = () => {
  throw new Problem('network_unavailable');
};

// A captive portal's page must never be kept as the member's file.
export const checkDownload = ({ok, headerNames, refusal}) => {
  if (!headerNames.some((name) => name.toLowerCase() === OUR_SERVER_HEADER)) {
    refuseNetwork();
  }
  if (!ok) {
    const answer = JSON.parse(refusal);
    throw new Problem(answer.code, answer);
  }
};
