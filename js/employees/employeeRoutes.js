import {EmployeeDetailScreen} from './EmployeeDetailScreen';
import {EmployeesScreen} from './EmployeesScreen';

const roles = ['technician'];

export const employeeRoutes = [
  {
    name: 'Employees',
    path: 'employees',
    component: EmployeesScreen,
    roles,
    icon: 'account-group-outline',
    getTitle: strings => strings.employees.title,
    getPlaceholder: strings => strings.employees.placeholder,
  },
  {
    name: 'EmployeeDetail',
    path: 'employees/:employeeId',
    component: EmployeeDetailScreen,
    roles,
    parentTab: 'Employees',
    getTitle: strings => strings.employees.employee,
  },
];
