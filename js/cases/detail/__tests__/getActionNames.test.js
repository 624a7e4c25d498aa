import {getActionNames} from '../actions/getActionNames';

it.each([
  ['dentist', 'sent', ['cancel']],
  ['dentist', 'accepted', []],
  ['dentist', 'delayed', []],
  ['dentist', 'completed', ['remake']],
  ['dentist', 'cancelled', ['copy']],
  ['technician', 'sent', ['decline', 'accept']],
  ['technician', 'accepted', ['delay', 'complete']],
  ['technician', 'delayed', ['delay', 'complete']],
  ['technician', 'completed', []],
  ['technician', 'cancelled', []],
  ['employee', 'sent', ['accept']],
  ['employee', 'accepted', ['delay', 'complete']],
])('offers a %s on a %s case %j', (role, status, expectedNames) => {
  expect(getActionNames(role, {status, declineReason: null})).toEqual(expectedNames);
});

it.each([
  ['dentist', 'sent', ['cancel', 'changeLab']],
  ['dentist', 'cancelled', ['copy']],
  ['technician', 'sent', ['accept']],
])('offers a %s on a declined, %s case %j', (role, status, expectedNames) => {
  expect(getActionNames(role, {status, declineReason: 'No capacity'})).toEqual(expectedNames);
});

it.each(['accepted', 'delayed'])('offers the dentist a copy of a case that a closed lab left %s', status => {
  expect(getActionNames('dentist', {status, declineReason: null}, {deletedAt: 1})).toEqual(['copy']);
});
