import 'react-native-svg';

declare module 'react-native-svg' {
  // The icon sources of phosphor-react-native, imported one by one, pass this prop.
  interface SvgProps {
    className?: string;
  }
}
