export { AppFrame as default } from '../features/frame';

/** The map lies under any screen that a link opens. */
export const unstable_settings = { anchor: 'index' };
