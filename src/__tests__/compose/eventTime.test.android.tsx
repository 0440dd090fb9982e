import { screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

import { pressControl } from '../support/userActions';
import { fillRequiredFields, renderSubmit } from './composeActions';

const pickedDateMs = Date.parse('2099-06-15T09:00:00Z');

async function publishEvent(timeDialogResult) {
  NativeModules.RNCDatePicker.open.mockResolvedValue({
    action: 'dateSetAction',
    timestamp: pickedDateMs,
  });
  NativeModules.RNCTimePicker.open.mockResolvedValue(timeDialogResult);
  const { api } = await renderSubmit();
  await fillRequiredFields();
  await pressControl('Event', 'radio');
  await pressControl('Starts');
  await pressControl('Publish');
  return api.getRequests('POST /posts');
}

test('asks for the date, then for the time on that date', async () => {
  const eventStart = '2099-06-15T19:30:00.000Z';
  const requests = await publishEvent({
    action: 'timeSetAction',
    timestamp: Date.parse(eventStart),
  });
  expect(NativeModules.RNCTimePicker.open.mock.lastCall).toMatchObject([{ value: pickedDateMs }]);
  expect(requests).toMatchObject([{ body: { eventStart } }]);
});

test('sets no start if the time dialog is cancelled', async () => {
  expect(await publishEvent({ action: 'dismissedAction' })).toEqual([]);
  expect(screen.getByText('Choose when the event starts')).toBeOnTheScreen();
});
