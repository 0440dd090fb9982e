import { NativeModules } from 'react-native';

// Jest applies this to every test. The library requires its Android modules when it loads.
for (const name of ['DatePicker', 'TimePicker', 'MaterialDatePicker', 'MaterialTimePicker']) {
  NativeModules[`RNC${name}`] = { open: jest.fn() };
}

module.exports = jest.requireActual('@react-native-community/datetimepicker');
