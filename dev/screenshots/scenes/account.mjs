import {clickButton, clickRadio, closeSheet, fillField, openScreen, scrollToText, waitForText} from '../steps.mjs';
import {EMAILS} from './emails.mjs';

export function getAccountFlows({account, common, errors, profile}) {
  return [
    {
      scenes: {
        'sign-in': [],
        'sign-in-error': [
          fillField(account.email, EMAILS.dentist),
          fillField(account.password, 'incorrect'),
          clickButton(account.signIn),
          waitForText(errors['wrong-credentials']),
        ],
        'sign-in-reset-sheet': [clickButton(account.forgotPassword)],
        register: [closeSheet, clickButton(account.register)],
        'register-invalid': [clickButton(account.createAccount)],
        'join-lab': [openScreen('/join')],
        'join-lab-invalid': [clickButton(account.join)],
      },
    },
    {
      scenes: {
        'register-lab': [clickButton(account.register), clickRadio(account.roles.technician)],
        'register-currency-sheet': [clickButton(account.currency)],
      },
    },
    {email: EMAILS.removedEmployee, scenes: {'employee-removed': []}},
    {
      email: EMAILS.dentist,
      scenes: {
        'profile-dentist': [openScreen('/profile')],
        'profile-notation-sheet': [clickButton(profile.toothNotation)],
        'profile-language-sheet': [closeSheet, clickButton(profile.language)],
        'profile-account': [closeSheet, scrollToText(profile.deleteAccount)],
        'profile-name': [openScreen('/profile/name')],
        'profile-organization': [openScreen('/profile/organization')],
        'profile-time-zone-sheet': [clickButton(profile.timeZone)],
        'profile-password-invalid': [closeSheet, openScreen('/profile/password'), clickButton(common.save)],
        'profile-delete': [openScreen('/profile/delete')],
        'profile-delete-sheet': [clickButton(profile.deletion.proceed)],
        'paywall-active': [closeSheet, openScreen('/subscription')],
      },
    },
  ];
}
