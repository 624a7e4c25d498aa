export const employees = {
  title: 'Employees',
  employee: 'Employee',
  placeholder: {
    title: 'No employee selected',
    message: 'Choose an employee to see their cases.',
  },
  empty: {
    title: 'No employees yet',
    message: 'Invite your team. They see only the cases you assign, and never prices.',
  },
  team: 'Your team',
  invite: 'Invite employee',
  inviteCodes: 'Unused invite codes',
  newInviteCode: 'New invite code',
  expires: time => `Expires: ${time}`,
  inviteInstructions: joinLabel => `It works once, for one person. They choose “${joinLabel}” on the sign-in screen.`,
  invitation: ({labName, joinLabel, code, date}) =>
    `Join ${labName} on Cuspline. Choose “${joinLabel}” and enter ${code}. The code expires on ${date}.`,
  revoke: 'Revoke',
  revokeTitle: code => `Revoke ${code}?`,
  revokeMessage: 'Nobody will be able to join your lab with this code.',
  openCases: 'Open cases',
  closedCases: 'Closed cases',
  noCases: {
    title: 'No assigned cases',
    message: 'Assign a case from the inbox and it will be listed here.',
  },
  openInbox: 'Open the inbox',
  removeEmployee: 'Remove employee',
  remove: 'Remove',
  removeTitle: name => `Remove ${name}?`,
  removeMessage: 'They lose access to your lab at once. Their name stays in the history of their cases.',
  unassignWarning: count =>
    count === 1 ? 'Their open case will be unassigned.' : `Their ${count} open cases will be unassigned.`,
};
