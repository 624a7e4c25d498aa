import {CatalogueScreen} from './CatalogueScreen';
import {EditServiceItemScreen} from './EditServiceItemScreen';
import {ServiceItemForm} from './ServiceItemForm';

const roles = ['technician'];

export const catalogueRoutes = [
  {
    name: 'Catalogue',
    path: 'catalogue',
    component: CatalogueScreen,
    roles,
    icon: 'tag-outline',
    getTitle: strings => strings.catalogue.title,
    getPlaceholder: strings => strings.catalogue.placeholder,
  },
  {
    name: 'NewServiceItem',
    path: 'catalogue/new',
    component: ServiceItemForm,
    roles,
    parentTab: 'Catalogue',
    getTitle: strings => strings.catalogue.newItem,
  },
  {
    name: 'EditServiceItem',
    path: 'catalogue/:serviceItemId',
    component: EditServiceItemScreen,
    roles,
    parentTab: 'Catalogue',
    getTitle: strings => strings.catalogue.editItem,
  },
];
