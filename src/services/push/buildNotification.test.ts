import { buildAlarmMessage, buildExpiryPayload } from '@dev/testing/push/pushFactories';

import { buildNotification } from './buildNotification';

it.each([
  ['vibration', 'Vibration'],
  ['wireCut', 'Wire cut'],
  ['offline', 'Offline'],
  ['lowVoltage', 'Low voltage'],
])('titles a %s alarm "%s"', (type, title) => {
  expect(buildNotification(buildAlarmMessage('1', { type }))).toMatchObject({
    title,
    subtitle: 'Street Triple',
    isUrgent: true,
  });
});

it.each([
  [{}, '02:17 · 14 Market Street, Eastmoor'],
  [{ address: null }, '02:17 · 52.04043, -0.76021'],
  [{ address: null, lat: 0 }, '02:17 · 0.00000, -0.76021'],
  [{ address: null, lat: null, lng: null }, '02:17 · Position unknown'],
  [{ isLastKnownPosition: true }, '02:17 · Last known position: 14 Market Street, Eastmoor'],
  [{ ts: '2027-01-09T22:50:00Z' }, '9 Jan 2027, 23:50 · 14 Market Street, Eastmoor'],
])('describes an alarm with %j as "%s"', (fields, expectedBody) => {
  expect(buildNotification(buildAlarmMessage('1', fields)).body).toBe(expectedBody);
});

it('gives an expiry reminder the date, which stays true if it arrives late', () => {
  expect(buildNotification({ id: '1', payload: buildExpiryPayload() })).toMatchObject({
    title: 'Service ends soon',
    body: 'Renew by 17 Jan 2027 to keep tracking and alarms.',
    isUrgent: false,
  });
});
