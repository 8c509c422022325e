import { keysOf } from '../symbol';

export const ITEM_CATEGORY_LABELS = {
  furniture: 'Furniture',
  electronics: 'Electronics',
  vehicles: 'Cars and parts',
  home_garden: 'Home and garden',
  tools: 'Tools',
  sports: 'Sports and bikes',
  clothing: 'Clothing',
  kids: 'Kids',
  books_music: 'Books and music',
  other: 'Other',
} as const;

export type ItemCategory = keyof typeof ITEM_CATEGORY_LABELS;
export const ITEM_CATEGORIES = keysOf(ITEM_CATEGORY_LABELS);
