export const labs = {
  title: 'Labs',
  lab: 'Lab',
  placeholder: {
    title: 'No lab selected',
    message: 'Choose a lab to see its catalogue and prices.',
  },
  empty: {
    title: 'No labs yet',
    message: 'Connect with your lab’s code to see its prices and send it cases.',
  },
  connectLab: 'Connect a lab',
  connectIntroduction: {
    title: 'Enter your lab’s code',
    message: 'You only do this once. You will then see its prices and can send it cases.',
  },
  connectCode: 'Connect code',
  connectCodeHint: 'Ask your lab for it. It is at the top of their catalogue.',
  connected: 'Lab connected.',
  connect: 'Connect',
  address: 'Address',
  phone: 'Phone',
  licenseNumber: 'Licence number',
  callUnavailable: 'This device cannot make calls.',
  pricesIn: currency => `Prices in ${currency}`,
  itemCount: count => (count === 1 ? '1 item' : `${count} items`),
  showAllItems: count => `See all ${count} items`,
  noItems: {
    title: 'Nothing to order yet',
    message: 'Items appear here as soon as the lab adds them.',
  },
};
