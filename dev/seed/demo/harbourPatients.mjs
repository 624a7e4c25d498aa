import {buildPatient} from './planParts.mjs';

export const HARBOUR_PATIENTS = {
  maria: buildPatient('Maria Santos', 1968, 'P-1042'),
  liam: buildPatient('Liam Novak', 1991, 'P-1187'),
  chloe: buildPatient('Chloé Martin', 1983, 'P-0934'),
  sam: buildPatient('Sam Whitford', 1975, 'P-0718'),
  priya: buildPatient('Priya Nair', 1988, 'P-1203'),
  erik: buildPatient('Erik Lund', 1979, 'P-0655'),
  mateo: buildPatient('Mateo Muñoz', new Date().getFullYear() - 7, 'P-1311'),
  walter: buildPatient("Walter O'Brien", 1944, 'P-0102'),
  alexandra: buildPatient('Alexandra Wilhelmina Featherstonehaugh-Montgomery de la Cruz', 1957, 'P-0467'),
  yuki: buildPatient('Yuki Tanaka', 1995, 'P-1256'),
  amara: buildPatient('Amara Diallo', 1986, 'P-1290'),
  linh: buildPatient('Nguyễn Thị Linh', 1999, 'P-1324'),
};
