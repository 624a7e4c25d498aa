import {buildCatalogue} from '../buildCatalogue.mjs';
import {CAMILLE, KENJI, LAPSED_LAB_OWNER} from './members.mjs';

export const NORTHLIGHT_ITEMS = buildCatalogue(KENJI.organization);
export const ATELIER_ITEMS = buildCatalogue(CAMILLE.organization, 1.4);
export const SUMMIT_ITEMS = buildCatalogue(LAPSED_LAB_OWNER.organization, 1.1);

const INACTIVE_ITEM = {
  ...NORTHLIGHT_ITEMS.layeredCrown,
  id: 'northlight-metalCeramicCrown',
  name: 'Metal-ceramic crown',
  material: 'Porcelain on cobalt-chromium',
  active: false,
};

export const SERVICE_ITEMS = [...[NORTHLIGHT_ITEMS, ATELIER_ITEMS, SUMMIT_ITEMS].flatMap(Object.values), INACTIVE_ITEM];
