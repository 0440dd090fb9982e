import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';

import { pressControl } from '../support/userActions';
import { fillRequiredFields, renderSubmit } from './composeActions';

async function selectStart(isoTime) {
  const app = await renderSubmit();
  await fillRequiredFields();
  await pressControl('Event', 'radio');
  await pressControl('Starts');
  const { onValueChange } = screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => onValueChange({}, new Date(isoTime)));
  return app;
}

test('sets the start from the sheet, and proposes an end one hour later', async () => {
  const { api } = await selectStart('2099-06-15T19:30:42Z');
  await pressControl('Done');
  await pressControl('Ends');
  await pressControl('Done');
  await pressControl('Publish');
  expect(api.getRequests('POST /posts')[0].body).toMatchObject({
    eventStart: '2099-06-15T19:30:00.000Z',
    eventEnd: '2099-06-15T20:30:00.000Z',
  });
});

test('sets no start if the sheet is closed', async () => {
  await selectStart('2099-06-15T19:30:00Z');
  await pressControl('Close');
  await pressControl('Publish');
  expect(screen.getByText('Choose when the event starts')).toBeOnTheScreen();
});
