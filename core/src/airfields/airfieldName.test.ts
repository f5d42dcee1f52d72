import { getShortAirfieldName } from './airfieldName';

it.each([
  ['Augsburg Airport', 'Augsburg'],
  ['Jesenwang airfield', 'Jesenwang'],
  ['Denver International Airport', 'Denver'],
  ['Lechfeld Air Base', 'Lechfeld Air Base'],
  ['Dallas Love Field', 'Dallas Love Field'],
  ['Airport', 'Airport'],
])('shortens "%s" to "%s"', (name, expected) => {
  expect(getShortAirfieldName(name)).toBe(expected);
});
