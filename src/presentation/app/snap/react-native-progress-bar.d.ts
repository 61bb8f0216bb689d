// The package documents this entry point, which leaves out react-native-svg, but its typings omit it.
declare module 'react-native-progress/Bar' {
  export { Bar as default } from 'react-native-progress';
}
