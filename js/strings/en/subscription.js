export const subscription = {
  planEnded: 'Your plan has ended: view only.',
  labPlanEnded: 'Your lab’s plan has ended: view only. Ask the owner to renew it.',
  renew: 'Renew',
};
