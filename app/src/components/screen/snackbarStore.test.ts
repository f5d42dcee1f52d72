import { showSnackbar, useSnackbarStore } from './snackbarStore';

jest.useFakeTimers();

it('offers an action for 10 s from the latest message, although no view is mounted', () => {
  showSnackbar('Entry saved');
  jest.advanceTimersByTime(3000);
  showSnackbar('Entry deleted', { label: 'Undo', onPress: jest.fn() });
  jest.advanceTimersByTime(9999);
  expect(useSnackbarStore.getState().text).toBe('Entry deleted');
  jest.advanceTimersByTime(1);
  expect(useSnackbarStore.getState()).toMatchObject({ text: null, action: undefined });
});
