import { screen } from '@testing-library/react-native';

import {
  chooseOption,
  createAppWithTrack,
  MORNING_TRIP,
  openHistoryTrack,
  TRACK_ROUTE,
} from '@dev/testing/historyTrack';
import { fillField, pressButton, setAppState } from '@dev/testing/renderApp';

let app;

const getLastQuery = () => app.api.getRequests(TRACK_ROUTE).at(-1).query;

async function enterRange(start, end) {
  await pressButton('Choose a period');
  await fillField('Start', start);
  await fillField('End', end);
}

beforeEach(async () => {
  app = createAppWithTrack([MORNING_TRIP]);
  await openHistoryTrack(app);
});

it.each([
  ['Today', '2027-01-09T23:00:00.000Z', '2027-01-10T23:00:00.000Z'],
  ['Yesterday', '2027-01-08T23:00:00.000Z', '2027-01-09T23:00:00.000Z'],
  ['Last 7 days', '2027-01-03T23:00:00.000Z', '2027-01-10T23:00:00.000Z'],
])('requests %s in the phone’s time zone', async (preset, from, to) => {
  await chooseOption(preset);
  expect(getLastQuery()).toEqual({ from, to });
});

it('moves Today forward when the app returns after midnight', async () => {
  await setAppState('background');
  jest.setSystemTime(Date.parse('2027-01-11T07:00:00Z'));
  await setAppState('active');
  expect(getLastQuery().from).toBe('2027-01-10T23:00:00.000Z');
});

it('requests a custom range', async () => {
  await enterRange('2027-01-02 07:00', '2027-01-09 07:00');
  await pressButton('Show track');
  expect(getLastQuery()).toEqual({
    from: '2027-01-02T06:00:00.000Z',
    to: '2027-01-09T06:00:00.000Z',
  });
});

it('names a custom range in place of a preset', async () => {
  await enterRange('2027-01-08 07:00', '2027-01-08 18:30');
  await pressButton('Show track');
  expect(screen.getByText('8 Jan, 07:00 – 18:30')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Today' })).not.toBeChecked();
});

it.each([
  ['2027-01-01 07:00', 'Choose a period of 7 days or less.'],
  ['2027-01-10 07:00', 'The end must be after the start.'],
])('rejects a range from %s to 9 January with %p', async (start, expectedMessage) => {
  await enterRange(start, '2027-01-09 07:00');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Show track' })).toBeDisabled();
});

it('keeps the period on Cancel', async () => {
  await enterRange('2027-01-08 07:00', '2027-01-08 18:30');
  await pressButton('Cancel');
  expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
});
