export const notifications = {
  title: 'Notificaciones',
  unread: 'Sin leer',
  unreadCount: count => `${count} sin leer`,
  markAllRead: 'Marcar todo como leído',
  empty: {
    title: 'Aún no hay notificaciones',
    message: 'Cuando algo cambie en uno de sus casos, lo verá aquí.',
  },
  titles: {
    sent: practiceName => `Nuevo caso de ${practiceName}`,
    cancelled: practiceName => `${practiceName} canceló un caso`,
    amended: dentistName => `${dentistName} modificó una prescripción`,
    accepted: labName => `${labName} aceptó su caso`,
    completed: labName => `${labName} terminó su caso`,
    amendmentAcknowledged: labName => `${labName} confirmó su modificación`,
    delayed: (labName, date) => `${labName} retrasó su caso al ${date}`,
    declined: labName => `${labName} no puede aceptar su caso`,
    priceChanged: total => `El total cambió a ${total}`,
    assigned: ownerName => `${ownerName} le asignó un caso`,
    accountDeleted: organizationName => `${organizationName} cerró su cuenta`,
  },
  priceChangedDetail: estimate =>
    `Su estimación era de ${estimate}. Los precios del laboratorio cambiaron antes de que llegara el caso.`,
  accountDeletedDetail: 'Póngase en contacto directamente para tratar este caso.',
};
