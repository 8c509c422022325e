export { DriveByCard } from './DriveByCard';
export { ItemEditorScreen } from './ItemEditorScreen';
export { ItemPins } from './ItemPins';
export { ItemScreen } from './ItemScreen';
export { MarketScreen } from './MarketScreen';
export { MyItemsScreen } from './MyItemsScreen';
export { openItem, useFormatPrice } from './item';
