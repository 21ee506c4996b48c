import {MINUTE, SECOND} from '@telehealth/rules/dates';

// High accuracy means GPS on Android, which an approximate permission forbids
// and which seldom answers indoors.
const OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15 * SECOND,
  maximumAge: 2 * MINUTE,
};

// Four decimals are about 11 m, which is all that the server needs to learn.
const rounded = (degrees) => Number(degrees.toFixed(4));

// {lat, lng} from a W3C-style geolocation, or null when it has no fix.
export const positionFrom = (geolocation) =>
  new Promise((resolve) =>
    geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          lat: rounded(coords.latitude),
          lng: rounded(coords.longitude),
        }),
      () => resolve(null),
      OPTIONS,
    ),
  );
