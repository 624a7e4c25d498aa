export const employees = {
  title: 'Empleados',
  employee: 'Empleado',
  placeholder: {
    title: 'Ningún empleado seleccionado',
    message: 'Elija un empleado para ver sus casos.',
  },
  empty: {
    title: 'Aún no hay empleados',
    message: 'Invite a su equipo. Solo verá los casos que le asigne, y nunca los precios.',
  },
  team: 'Su equipo',
  invite: 'Invitar a un empleado',
  inviteCodes: 'Códigos de invitación sin usar',
  newInviteCode: 'Nuevo código de invitación',
  expires: time => `Caduca: ${time}`,
  inviteInstructions: joinLabel =>
    `Sirve una vez, para una persona. Debe elegir «${joinLabel}» en la pantalla de inicio de sesión.`,
  invitation: ({labName, joinLabel, code, date}) =>
    `Únase a ${labName} en Cuspline. Elija «${joinLabel}» e introduzca ${code}. El código caduca el ${date}.`,
  revoke: 'Revocar',
  revokeTitle: code => `¿Revocar ${code}?`,
  revokeMessage: 'Nadie podrá unirse a su laboratorio con este código.',
  openCases: 'Casos abiertos',
  closedCases: 'Casos cerrados',
  noCases: {
    title: 'Sin casos asignados',
    message: 'Asigne un caso desde la bandeja de entrada y aparecerá aquí.',
  },
  openInbox: 'Abrir la bandeja de entrada',
  removeEmployee: 'Quitar empleado',
  remove: 'Quitar',
  removeTitle: name => `¿Quitar a ${name}?`,
  removeMessage: 'Perderá el acceso a su laboratorio de inmediato. Su nombre seguirá en el historial de sus casos.',
  unassignWarning: count =>
    count === 1 ? 'Su caso abierto quedará sin asignar.' : `Sus ${count} casos abiertos quedarán sin asignar.`,
};
