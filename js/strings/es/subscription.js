export const subscription = {
  planEnded: 'Su plan ha terminado: solo lectura.',
  labPlanEnded: 'El plan del laboratorio ha terminado: solo lectura. Pida al responsable que lo renueve.',
  renew: 'Renovar',
};
