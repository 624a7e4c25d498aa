export const labs = {
  title: 'Laboratorios',
  lab: 'Laboratorio',
  placeholder: {
    title: 'Ningún laboratorio seleccionado',
    message: 'Elija un laboratorio para ver su catálogo y sus precios.',
  },
  empty: {
    title: 'Aún no hay laboratorios',
    message: 'Introduzca el código de su laboratorio para ver sus precios y enviarle casos.',
  },
  connectLab: 'Conectar un laboratorio',
  connectIntroduction: {
    title: 'Introduzca el código de su laboratorio',
    message: 'Solo hace falta una vez. Después verá sus precios y podrá enviarle casos.',
  },
  connectCode: 'Código de conexión',
  connectCodeHint: 'Pídalo a su laboratorio. Está al principio de su catálogo.',
  connected: 'Laboratorio conectado.',
  connect: 'Conectar',
  address: 'Dirección',
  phone: 'Teléfono',
  licenseNumber: 'Número de licencia',
  callUnavailable: 'Este dispositivo no puede hacer llamadas.',
  pricesIn: currency => `Precios en ${currency}`,
  itemCount: count => (count === 1 ? '1 artículo' : `${count} artículos`),
  showAllItems: count => `Ver los ${count} artículos`,
  noItems: {
    title: 'Aún no hay nada que pedir',
    message: 'Los artículos aparecerán aquí en cuanto el laboratorio los añada.',
  },
};
