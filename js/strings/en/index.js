import {account} from './account';
import {calendar} from './calendar';
import {caseDetail} from './caseDetail';
import {cases} from './cases';
import {catalogue} from './catalogue';
import {chat} from './chat';
import {common} from './common';
import {employees} from './employees';
import {errors} from './errors';
import {home} from './home';
import {labs} from './labs';
import {notifications} from './notifications';
import {outbox} from './outbox';
import {patients} from './patients';
import {photos} from './photos';
import {prescription} from './prescription';
import {print} from './print';
import {profile} from './profile';
import {reports} from './reports';
import {restorations} from './restorations';
import {revenue} from './revenue';
import {subscription} from './subscription';
import {teeth} from './teeth';
import {validation} from './validation';

export const en = {
  account,
  calendar,
  caseDetail,
  cases,
  catalogue,
  chat,
  common,
  employees,
  errors,
  home,
  labs,
  notifications,
  outbox,
  patients,
  photos,
  prescription,
  print,
  profile,
  reports,
  restorations,
  revenue,
  subscription,
  teeth,
  validation,
};
