import {buildOwner, buildSubscription} from '../buildOwner.mjs';

export const LAPSED_DAY_COUNT = 3;

const LAPSED_PLAN = buildSubscription('cuspline.monthly', -LAPSED_DAY_COUNT);
const FIRST_PLAN = buildSubscription('cuspline.monthly', 30);

export const ADA = buildOwner(
  {userId: 'ada', email: 'ada@harbour.example', role: 'dentist', displayName: 'Dr Ada Okafor'},
  {
    id: 'harbour',
    name: 'Harbour Dental',
    address: '18 Pier Road, Sausalito, CA 94965',
    phone: '(415) 555-0142',
    licenseNumber: 'DDS 58214',
  },
);
export const TOMAS = buildOwner(
  {userId: 'tomas', email: 'tomas@elm.example', role: 'dentist', displayName: 'Dr Tomas Berg'},
  {
    id: 'elm',
    name: 'Elm Dental',
    address: '402 Elm Street, San Rafael, CA 94901',
    phone: '(415) 555-0177',
    licenseNumber: 'DDS 61930',
  },
);
export const LEILA = buildOwner(
  {userId: 'leila', email: 'leila@bayview.example', role: 'dentist', displayName: 'Dr Leila Farouk'},
  {
    id: 'bayview',
    name: 'Bayview Family Dentistry',
    address: '77 Shore Avenue, Alameda, CA 94501',
    phone: '(510) 555-0119',
    licenseNumber: 'DDS 49377',
  },
);
export const LAPSED_DENTIST = buildOwner(
  {
    userId: 'marco',
    email: 'lapsed@dentist.example',
    role: 'dentist',
    displayName: 'Dr Marco Bellini',
    subscription: LAPSED_PLAN,
  },
  {
    id: 'orchard',
    name: 'Orchard Dental',
    address: '9 Orchard Lane, Napa, CA 94558',
    phone: '(707) 555-0163',
    licenseNumber: 'DDS 52806',
  },
);
const NEW_DENTIST = buildOwner(
  {
    userId: 'nora',
    email: 'new@dentist.example',
    role: 'dentist',
    displayName: 'Dr Nora Quinn',
    subscription: FIRST_PLAN,
  },
  {id: 'willow', name: 'Willow Dental'},
);
const UNSUBSCRIBED_DENTIST = buildOwner(
  {
    userId: 'owen',
    email: 'unsubscribed@dentist.example',
    role: 'dentist',
    displayName: 'Dr Owen Park',
    subscription: null,
  },
  {id: 'parkside', name: 'Parkside Dental'},
);

export const KENJI = buildOwner(
  {
    userId: 'kenji',
    email: 'kenji@northlight.example',
    role: 'technician',
    displayName: 'Kenji Mori',
    reportConfig: {employeeVisible: true, sections: ['onTimeRate', 'turnaround', 'statusCounts']},
  },
  {
    id: 'northlight',
    name: 'Northlight Lab',
    connectCode: 'K7NW4RTH',
    address: '250 Foundry Street, Oakland, CA 94607',
    phone: '(510) 555-0128',
    licenseNumber: 'CDL 20417',
  },
);
export const CAMILLE = buildOwner(
  {userId: 'camille', email: 'camille@atelier.example', role: 'technician', displayName: 'Camille Roux'},
  {
    id: 'atelier',
    name: 'Atelier Ceramics',
    connectCode: 'C3RA8MXS',
    address: '31 Kiln Court, Berkeley, CA 94710',
    phone: '(510) 555-0185',
    licenseNumber: 'CDL 18852',
  },
);
export const LAPSED_LAB_OWNER = buildOwner(
  {
    userId: 'greta',
    email: 'lapsed@lab.example',
    role: 'technician',
    displayName: 'Greta Holm',
    subscription: LAPSED_PLAN,
  },
  {
    id: 'summit',
    name: 'Summit Dental Studio',
    connectCode: 'S5UM2MTD',
    address: '640 Ridge Way, Santa Rosa, CA 95401',
    phone: '(707) 555-0134',
    licenseNumber: 'CDL 17093',
  },
);
const NEW_LAB_OWNER = buildOwner(
  {userId: 'ravi', email: 'new@lab.example', role: 'technician', displayName: 'Ravi Menon', subscription: FIRST_PLAN},
  {id: 'keystone', name: 'Keystone Dental Lab', connectCode: 'KEY6ST9N'},
);

function buildEmployee(userId, displayName) {
  return {
    userId,
    email: `${userId}@northlight.example`,
    role: 'employee',
    displayName,
    organization: KENJI.organization,
  };
}

export const INES = buildEmployee('ines', 'Ines Duarte');
export const THEO = buildEmployee('theo', 'Theo Baptiste');
const SAM = buildEmployee('sam', 'Sam Reyes');
const REMOVED_EMPLOYEE = {
  ...buildEmployee('removed', 'Dana Whitlock'),
  organization: {id: null, createdAt: KENJI.organization.createdAt},
};

export const MEMBERS = [
  ADA,
  TOMAS,
  LEILA,
  LAPSED_DENTIST,
  NEW_DENTIST,
  UNSUBSCRIBED_DENTIST,
  KENJI,
  CAMILLE,
  LAPSED_LAB_OWNER,
  NEW_LAB_OWNER,
  INES,
  THEO,
  SAM,
  REMOVED_EMPLOYEE,
];
