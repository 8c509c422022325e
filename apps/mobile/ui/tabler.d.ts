/**
 * Icons are imported one by one, since Metro would bundle all 6,000 through the package's index.
 * The package's own types for these paths point at files that it does not ship.
 */
declare module '@tabler/icons-react-native/Icon*' {
  const Icon: import('./Icon').IconShape;
  export default Icon;
}
