import {createContext} from 'react';

/** In the wide layout's list pane, the route parameters of the open detail, so that its row can be highlighted. */
export const DetailParamsContext = createContext(undefined);
