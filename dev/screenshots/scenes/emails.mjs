/** The seeded logins that the scenes use. */
export const EMAILS = {
  dentist: 'ada@harbour.example',
  newDentist: 'new@dentist.example',
  unsubscribedDentist: 'unsubscribed@dentist.example',
  lapsedDentist: 'lapsed@dentist.example',
  extremeDentist: 'extreme@dentist.example',
  labOwner: 'kenji@northlight.example',
  newLabOwner: 'new@lab.example',
  lapsedLabOwner: 'lapsed@lab.example',
  extremeLabOwner: 'extreme@lab.example',
  employee: 'ines@northlight.example',
  newEmployee: 'sam@northlight.example',
  removedEmployee: 'removed@northlight.example',
  unregistered: 'unregistered@dentist.example',
};
