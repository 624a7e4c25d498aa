export const outbox = {
  recovered: 'Ese caso ya se había enviado. Sus cambios se han guardado en un nuevo borrador.',
  otherTab: {
    title: 'Cuspline está abierto en otra pestaña',
    message:
      'Funciona en una sola pestaña a la vez para no enviar nada dos veces. Sus borradores y envíos pendientes se conservan.',
    takeOver: 'Usar esta pestaña',
  },
  unsupportedBrowser: {
    title: 'Cuspline necesita una conexión segura',
    message:
      'Ábralo en una dirección que empiece por https://, con un navegador actualizado que permita los datos de sitios.',
  },
  unreadable: {
    title: 'No se han podido abrir sus envíos pendientes',
    message:
      'Puede que se guardaran con una versión más reciente de Cuspline. Actualice la aplicación y vuelva a intentarlo.',
    skip: 'Continuar sin ellos',
    confirm: 'Continuar',
    confirmTitle: '¿Continuar sin sus envíos pendientes?',
    confirmMessage:
      'Los borradores, fotos y mensajes que no hayan salido de este dispositivo no se enviarán. Todo lo ya enviado está a salvo.',
  },
};
