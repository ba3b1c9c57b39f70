import { screen } from '@testing-library/react-native';

import { createFindVehicleApp, movePhone, openFindVehicle } from '@dev/testing/findVehicle';
import { advanceTime } from '@dev/testing/renderApp';

const MAX_ERROR_DEGREES = 5;

let app;

const getArrow = () => screen.getByRole('img', { name: /^Your vehicle is/ });
const getRotationDegrees = () => parseFloat(getArrow().props.style.transform[0].rotate);

async function turnPhone(headingDegrees, durationMs = 2_000) {
  app.services.phoneLocation.turnTo(headingDegrees);
  await advanceTime(durationMs);
}

beforeEach(async () => {
  app = createFindVehicleApp();
  await openFindVehicle(app);
});

it.each([
  { name: 'is north-up without a compass', from: null, to: null, expectedDegrees: 45 },
  { name: 'turns against the phone', from: 0, to: 90, expectedDegrees: -45 },
  {
    name: 'turns the short way when the heading passes north',
    from: 10,
    to: 350,
    expectedDegrees: 55,
  },
  { name: 'turns the short way when the bike is behind', from: 235, to: 215, expectedDegrees: 190 },
  {
    name: 'returns to north-up when the compass is unreliable',
    from: 90,
    to: null,
    expectedDegrees: 45,
  },
])('$name', async ({ from, to, expectedDegrees }) => {
  await turnPhone(from);
  await turnPhone(to);

  expect(Math.abs(getRotationDegrees() - expectedDegrees)).toBeLessThan(MAX_ERROR_DEGREES);
});

it('stays still while the compass swings by 10 degrees', async () => {
  await turnPhone(90);
  const rotations = new Set();

  for (const headingDegrees of [100, 80, 100, 80, 100, 80]) {
    await turnPhone(headingDegrees, 50);
    rotations.add(getRotationDegrees());
  }

  expect([...rotations]).toEqual([-45]);
});

it('keeps pointing at the bike during the last metres', async () => {
  await turnPhone(45);

  await movePhone(app, 15, 5);

  expect(getArrow()).toHaveAccessibleName('Your vehicle is ahead');
});

it.each([
  { headingDegrees: null, expected: 'Your vehicle is to the north-east' },
  { headingDegrees: 45, expected: 'Your vehicle is ahead' },
  { headingDegrees: 135, expected: 'Your vehicle is to your left' },
])('reads "$expected" at heading $headingDegrees', async ({ headingDegrees, expected }) => {
  await turnPhone(headingDegrees);

  expect(getArrow()).toHaveAccessibleName(expected);
});
